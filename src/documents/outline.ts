import { getVisibleText } from './getVisibleText';
import { decodeUrlComponent } from './links/urls';
import type { DocumentTree, OutlineEntry } from './types';

/** Lists the headings that have text, of the slices parsed so far. */
export function getOutline(document: DocumentTree): OutlineEntry[] {
  return document.headings
    .map(heading => ({
      key: heading.key,
      level: heading.level,
      text: getVisibleText(heading).trim(),
      id: heading.id,
      line: heading.startLine,
    }))
    .filter(entry => entry.text !== '');
}

/** Removes what differs between the slugs of GitHub, MkDocs and VitePress. */
function foldId(id: string): string {
  return id
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~]|[\u0300-\u036f]/g, '');
}

/** Returns the line of the anchor `fragment`, which has no `#`, or null. */
export function findAnchorLine(
  { anchorLines }: DocumentTree,
  fragment: string,
): number | null {
  const id = decodeUrlComponent(fragment).replace(/^user-content-/, '');
  const exactLine = anchorLines.get(fragment) ?? anchorLines.get(id);
  if (exactLine !== undefined) {
    return exactLine;
  }
  const foldedId = foldId(id);
  const match = [...anchorLines].find(
    ([candidate]) => foldId(candidate) === foldedId,
  );
  if (match && foldedId !== '') {
    return match[1];
  }
  // HTML defines both of these as the top of the page.
  return id === '' || foldedId === 'top' ? 1 : null;
}
