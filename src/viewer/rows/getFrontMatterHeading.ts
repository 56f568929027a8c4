import type { DocumentTree } from '../../documents/types';

function hasOwnTitle({
  children,
  headings,
  frontMatter,
}: DocumentTree): boolean {
  const [heading] = headings;
  return (
    heading?.level === 1 &&
    (heading.startLine <= (children[0]?.endLine ?? 0) ||
      heading.content === frontMatter.title)
  );
}

/** Returns the front-matter title, unless the page starts with its own title. */
export function getFrontMatterHeading(document: DocumentTree): string | null {
  const { title } = document.frontMatter;
  const isText = typeof title === 'string' || typeof title === 'number';
  return isText && !hasOwnTitle(document) ? String(title) : null;
}
