import { findFrontMatter } from '../../documents/frontMatter';
import { findFirstIndex } from '../../utils/findFirstIndex';
import { findLineEnd } from '../../utils/lines';
import type { SourceRow } from './sourceIndex';

/** A half-open range of offsets in a language other than Markdown. */
export interface SourceRegion {
  language: string;
  start: number;
  end: number;
}

interface FenceLine {
  start: number;
  end: number;
  marker: string;
  info: string;
}

const FENCE_PATTERN = /^[\s>]*(`{3,}|~{3,})([^`]*)$/;

/** Uses `indexOf`, which is far faster on Hermes than a multiline pattern. */
function findFenceLines(text: string): FenceLine[] {
  const findMarker = (marker: string, start: number) => {
    const offset = text.indexOf(marker, start);
    return offset === -1 ? Infinity : offset;
  };
  const fenceLines: FenceLine[] = [];
  let backtickOffset = findMarker('```', 0);
  let tildeOffset = findMarker('~~~', 0);
  while (Math.min(backtickOffset, tildeOffset) < Infinity) {
    const offset = Math.min(backtickOffset, tildeOffset);
    const start = text.lastIndexOf('\n', offset) + 1;
    const end = findLineEnd(text, offset);
    const [, marker, info = ''] =
      FENCE_PATTERN.exec(text.slice(start, Math.min(end, start + 200))) ?? [];
    if (marker !== undefined) {
      fenceLines.push({ start, end, marker, info: info.trim() });
    }
    if (backtickOffset < end) {
      backtickOffset = findMarker('```', end);
    }
    if (tildeOffset < end) {
      tildeOffset = findMarker('~~~', end);
    }
  }
  return fenceLines;
}

/** Finds the front matter and the code fences, well enough for syntax colour. */
export function findSourceRegions(text: string): SourceRegion[] {
  const frontMatterEnd = findFrontMatter(text)?.length ?? 0;
  const regions: SourceRegion[] = [
    { language: 'yaml', start: 0, end: frontMatterEnd },
  ];
  let opening: FenceLine | null = null;
  for (const fence of findFenceLines(text)) {
    if (opening === null) {
      opening = fence.start >= frontMatterEnd ? fence : null;
    } else if (fence.marker.startsWith(opening.marker) && fence.info === '') {
      const language = /^[\w+#-]*/.exec(opening.info)?.[0] ?? '';
      regions.push({ language, start: opening.end, end: fence.start });
      opening = null;
    }
  }
  return regions;
}

/** Returns the language in which to colour one row on its own. */
export function getRowLanguage(
  regions: SourceRegion[],
  { offset, text }: SourceRow,
): string {
  const region = regions[findFirstIndex(regions, ({ end }) => end > offset)];
  if (region && region.start <= offset) {
    return region.language;
  }
  if (/^(import|export) /.test(text)) {
    return 'javascript';
  }
  return /^\s*<[\w/!]/.test(text) ? 'xml' : 'markdown';
}
