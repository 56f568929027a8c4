import { formatISO } from 'date-fns/formatISO';
import type { Note } from '../../database/entities';
import type { ReportFile } from '../../services';
import { mapInSlices } from '../../utils/mapInSlices';
import { formatLineRange } from '../lineRange';
import { encodeEdgeWhitespace, escapeLines, escapeName } from './escapeText';

export const HEADING_PREFIX = '# Review notes';

/** Separates the start of a long passage from its end. No escaped line equals it. */
export const OMISSION_LINE = '[…]';

export const FLAGS = {
  stale: ' (stale)',
  resolved: ' (resolved)',
  /** Tells the reader, and the importer, to trust the lines rather than a search. */
  repeated: ' (repeated quote)',
};

/** Keeps a file name within 255 bytes at four bytes a character. */
const MAX_FILE_NAME_PART_LENGTH = 48;

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function formatHeading(folderName: string, date: Date): string {
  return `${HEADING_PREFIX} – ${escapeName(folderName)} – ${formatDate(date)}`;
}

/** Returns the three Markdown blocks of a note. */
export function formatEntry(
  note: Note,
): [location: string, quote: string, body: string] {
  const location = [
    `${escapeName(note.relPath)}:${formatLineRange(note)}`,
    note.status === 'stale' ? FLAGS.stale : '',
    note.resolvedAt === null ? '' : FLAGS.resolved,
    note.initialMatchCount > 1 ? FLAGS.repeated : '',
  ];
  const quoteLines = escapeLines(note.quote);
  if (note.quoteSuffix !== null) {
    quoteLines.push(OMISSION_LINE, ...escapeLines(note.quoteSuffix));
  }
  return [
    location.join(''),
    quoteLines.map(line => (line === '' ? '>' : `> ${line}`)).join('\n'),
    encodeEdgeWhitespace(escapeLines(note.body).join('\n')),
  ];
}

function createFileName(folderName: string, date: Date): string {
  const namePart = Array.from(folderName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'))
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .join('');
  return `review-notes-${namePart}-${formatDate(date)}.md`.replace(/-+/g, '-');
}

export async function formatReport(
  folderName: string,
  date: Date,
  notes: Note[],
): Promise<ReportFile> {
  const entries = await mapInSlices(notes, formatEntry);
  const blocks = [formatHeading(folderName, date), ...entries.flat()];
  return {
    fileName: createFileName(folderName, date),
    text: `${blocks.join('\n\n')}\n`,
  };
}
