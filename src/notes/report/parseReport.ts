import type { LineRange } from '../../database/entities';
import { mapInSlices } from '../../utils/mapInSlices';
import { normalizeText } from '../../utils/normalizeText';
import { MAX_QUOTE_LENGTH, MAX_SUFFIX_LENGTH } from '../anchoring/createAnchor';
import { isValidBody } from '../noteBody';
import { unescapeText } from './escapeText';
import { FLAGS, HEADING_PREFIX, OMISSION_LINE } from './formatReport';

export interface ReportEntry extends LineRange {
  relPath: string;
  quote: string;
  quoteSuffix: string | null;
  body: string;
  isStale: boolean;
  isResolved: boolean;
  isQuoteRepeated: boolean;
}

export class ReportFormatError extends Error {
  /** The first line of the malformed entry, or null if the text is no report. */
  readonly line: number | null;

  constructor(line: number | null) {
    super(
      line === null
        ? `text does not start with "${HEADING_PREFIX}"`
        : `Malformed report entry at line ${line}`,
    );
    this.name = 'ReportFormatError';
    this.line = line;
  }
}

const RANGE_AND_FLAGS = /^:L(\d{1,9})(?:-L(\d{1,9}))?((?: \([a-z ]+\))*)\s*$/;

/** An entry before its quote and body are parsed. */
interface EntrySource extends LineRange {
  reportLine: number;
  escapedPath: string;
  flags: string;
  lines: string[];
}

function isEscaped(line: string, offset: number): boolean {
  let backslashCount = 0;
  while (line[offset - backslashCount - 1] === '\\') {
    backslashCount += 1;
  }
  return backslashCount % 2 === 1;
}

function parseLocation(line: string, reportLine: number): EntrySource | null {
  const offset = line.lastIndexOf(':L');
  const match = offset > 0 && RANGE_AND_FLAGS.exec(line.slice(offset));
  if (!match || isEscaped(line, offset)) {
    return null;
  }
  const [, startLine, endLine = startLine, flags = ''] = match;
  return {
    reportLine,
    escapedPath: line.slice(0, offset),
    startLine: Number(startLine),
    endLine: Number(endLine),
    flags,
    lines: [],
  };
}

function parseQuote(
  lines: string[],
): Pick<ReportEntry, 'quote' | 'quoteSuffix'> {
  const [quote = '', quoteSuffix = null] = lines
    .map(line => line.replace(/^> ?/, ''))
    .join('\n')
    .split(`\n${OMISSION_LINE}\n`)
    .map(unescapeText);
  return { quote, quoteSuffix };
}

function hasText(text: string, maxLength: number): boolean {
  return text.trim() !== '' && text.length <= maxLength;
}

function isValidEntry(entry: ReportEntry): boolean {
  const { startLine, endLine, relPath, quote, quoteSuffix, body } = entry;
  return (
    startLine >= 1 &&
    endLine >= startLine &&
    hasText(quote, MAX_QUOTE_LENGTH) &&
    (quoteSuffix === null || hasText(quoteSuffix, MAX_SUFFIX_LENGTH)) &&
    !`${relPath}${quote}${quoteSuffix}`.includes('\0') &&
    isValidBody(body)
  );
}

function parseEntry(source: EntrySource): ReportEntry {
  const lines = source.lines.join('\n').trim().split('\n');
  const bodyIndex = lines.findIndex(line => !line.startsWith('>'));
  const bodyLines = lines.slice(bodyIndex);
  const entry = {
    relPath: unescapeText(source.escapedPath),
    startLine: source.startLine,
    endLine: source.endLine,
    ...parseQuote(lines.slice(0, bodyIndex)),
    body: unescapeText(bodyLines.join('\n').trim()),
    isStale: source.flags.includes(FLAGS.stale),
    isResolved: source.flags.includes(FLAGS.resolved),
    isQuoteRepeated: source.flags.includes(FLAGS.repeated),
  };
  // A blockquote in the body belongs to an entry whose location is damaged.
  if (!isValidEntry(entry) || bodyLines.some(line => line.startsWith('>'))) {
    throw new ReportFormatError(source.reportLine);
  }
  return entry;
}

/** The inverse of `formatReport`. Rejects with `ReportFormatError`. */
export async function parseReport(text: string): Promise<ReportEntry[]> {
  const report = normalizeText(text);
  if (!report.trimStart().startsWith(HEADING_PREFIX)) {
    throw new ReportFormatError(null);
  }
  const sources: EntrySource[] = [];
  report.split('\n').forEach((line, index) => {
    const source = parseLocation(line, index + 1);
    if (source) {
      sources.push(source);
    } else if (sources.length === 0 && line.startsWith('>')) {
      throw new ReportFormatError(index + 1);
    } else {
      sources[sources.length - 1]?.lines.push(line);
    }
  });
  return await mapInSlices(sources, parseEntry);
}
