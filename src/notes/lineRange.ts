import type { LineRange } from '../database/entities';

/** Returns "L10-L12", or "L12" for one line. */
export function formatLineRange({ startLine, endLine }: LineRange): string {
  return startLine === endLine ? `L${startLine}` : `L${startLine}-L${endLine}`;
}

/** Returns "guide.md:12", the form that editors and terminals open. */
export function formatEditorLocation(relPath: string, line: number): string {
  return `${relPath}:${line}`;
}
