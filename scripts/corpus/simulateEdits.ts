import type { Anchor } from '../../src/database/entities';
import { createAnchor } from '../../src/notes/anchoring/createAnchor';
import { reanchorPassage } from '../../src/notes/anchoring/reanchorPassage';
import {
  buildTextIndex,
  getLineSpan,
  type Span,
  type TextIndex,
} from '../../src/notes/anchoring/textIndex';
import { splitIntoWords } from '../../src/notes/editor/passageWords';
import { formatLineRange } from '../../src/notes/lineRange';
import { classifyAnchor } from './classifyAnchor';
import {
  applyEdit,
  createRandomInteger,
  EDIT_KINDS,
  type RandomInteger,
  type Segment,
} from './randomEdits';

interface SimulationResult {
  editCount: number;
  noteCount: number;
  /** The notes whose passage and context the edit did not change. */
  untouchedCount: number;
  untouchedOpenCount: number;
  /** The open notes with the accuracy `equivalent`. */
  equivalentCount: number;
  /** One description for each open note that is on another passage. */
  misplacements: string[];
}

/** Returns 1 to 3 lines, sometimes up to 30, and sometimes a few of their words. */
function pickPassage(
  index: TextIndex,
  startLine: number,
  random: RandomInteger,
): Span | null {
  const lineCount = 1 + random(random(10) === 0 ? 30 : 3);
  const range = { startLine, endLine: startLine + lineCount - 1 };
  const words = splitIntoWords(index.source, {
    ...range,
    ...getLineSpan(index, range),
  });
  const isNarrowed = random(5) === 0;
  const firstIndex = isNarrowed ? random(words.length) : 0;
  const selected = words.slice(
    firstIndex,
    isNarrowed ? firstIndex + 1 + random(6) : undefined,
  );
  const [first] = selected;
  const last = selected.at(-1);
  return first && last ? { start: first.start, end: last.end } : null;
}

function isUntouched(segments: Segment[], anchor: Anchor, span: Span): boolean {
  const start = span.start - anchor.contextBefore.length;
  const end = span.end + anchor.contextAfter.length;
  return segments.some(
    ({ text, origin }) =>
      origin !== null && origin <= start && end <= origin + text.length,
  );
}

async function simulateEdit(
  name: string,
  text: string,
  random: RandomInteger,
  result: SimulationResult,
): Promise<void> {
  const index = await buildTextIndex(text);
  const { lineOffsets } = index;
  const getOffset = (line: number) => lineOffsets[line - 1] ?? text.length;
  const editLine = 1 + random(lineOffsets.length);
  const block = {
    start: getOffset(editLine),
    end: getOffset(editLine + 1 + random(8)),
  };
  const offset = getOffset(1 + random(lineOffsets.length));
  const target =
    offset > block.start && offset < block.end ? block.end : offset;
  const kind = EDIT_KINDS[result.editCount % EDIT_KINDS.length] ?? 'insert';
  const segments = applyEdit(text, kind, block, target);
  const editedIndex = await buildTextIndex(
    segments.map(segment => segment.text).join(''),
  );
  result.editCount += 1;

  // One note is at the edit, where errors are likely, and three are anywhere.
  const noteLines = [
    editLine,
    ...Array.from({ length: 3 }, () => 1 + random(lineOffsets.length)),
  ];
  for (const span of noteLines.flatMap(
    line => pickPassage(index, line, random) ?? [],
  )) {
    const anchor = createAnchor(index, span);
    const outcome = reanchorPassage(editedIndex, anchor);
    const isOpen = outcome.status === 'open';
    result.noteCount += 1;
    if (isUntouched(segments, anchor, span)) {
      result.untouchedCount += 1;
      result.untouchedOpenCount += Number(isOpen);
    }
    const accuracy =
      isOpen &&
      classifyAnchor(
        { original: index, edited: editedIndex, segments },
        span,
        outcome.anchor,
      );
    result.equivalentCount += Number(accuracy === 'equivalent');
    if (accuracy === 'wrong') {
      result.misplacements.push(
        `${name}:${formatLineRange(anchor)} is at ${formatLineRange(outcome.anchor)} after "${kind}" at line ${editLine}`,
      );
    }
  }
}

/**
 * Makes `editCount` seeded edits, each to an unedited document, and compares
 * every re-anchored note with where the edit really put its passage.
 */
export async function simulateEdits(
  documents: { relPath: string; text: string }[],
  editCount: number,
  seed: number,
): Promise<SimulationResult> {
  const random = createRandomInteger(seed);
  const result: SimulationResult = {
    editCount: 0,
    noteCount: 0,
    untouchedCount: 0,
    untouchedOpenCount: 0,
    equivalentCount: 0,
    misplacements: [],
  };
  while (result.editCount < editCount) {
    const document = documents[random(documents.length)];
    if (!document) {
      throw new RangeError('documents must not be empty');
    }
    await simulateEdit(document.relPath, document.text, random, result);
  }
  return result;
}
