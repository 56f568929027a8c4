import type { SearchLine } from '../searchChunks';

export interface FileRow {
  type: 'file';
  key: string;
  /** The file's first result. */
  result: SearchLine;
  matchCount: number;
}

export interface LineRow {
  type: 'line';
  key: string;
  result: SearchLine;
  isLast: boolean;
}

export type ResultRow = FileRow | LineRow;

/** Inserts a file row before the lines of each file. */
export function createResultRows(results: SearchLine[]): ResultRow[] {
  const rows: ResultRow[] = [];
  let fileRow: FileRow | undefined;
  results.forEach((result, index) => {
    const { relPath, line } = result;
    if (fileRow?.key !== relPath) {
      fileRow = { type: 'file', key: relPath, result, matchCount: 0 };
      rows.push(fileRow);
    }
    fileRow.matchCount += 1;
    const isLast = results[index + 1]?.relPath !== relPath;
    rows.push({ type: 'line', key: `${relPath}:${line}`, result, isLast });
  });
  return rows;
}
