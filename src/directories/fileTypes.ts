import type { DocumentKind } from '../database/entities';

export function getDocumentKind(fileName: string): DocumentKind | null {
  if (/\.mdx$/i.test(fileName)) {
    return 'mdx';
  }
  return /\.(md|markdown)$/i.test(fileName) ? 'md' : null;
}

export function isImageFile(fileName: string): boolean {
  return /\.(png|jpe?g|gif|webp|avif|bmp|ico|svg)$/i.test(fileName);
}

/** True for the document that introduces its directory. */
export function isIndexDocument(fileName: string): boolean {
  return /^(readme|_?index)\.[a-z]+$/i.test(fileName);
}
