import { findAnchorLine } from '../../documents/outline';
import { findBlockPath } from '../../documents/walkBlocks';
import { createMatcher, type MatchTarget } from '../../search/matcher';
import { findLineEnd, skipLines } from '../../utils/lines';
import type { ParseSession } from '../document/ParseSession';
import { hasRenderedMatch } from '../find/blockMatches';
import { listHeadings } from '../outline/listHeadings';
import type { DocumentPosition } from '../position/positionStore';
import type { ViewerLocation } from './useViewerHistory';

/** Resolves to null when neither the document nor its partials define `anchor`. */
async function findAnchorPosition(
  session: ParseSession,
  anchor: string,
): Promise<DocumentPosition | null> {
  const { document, status } = session;
  await session.waitUntil(() => document.anchorLines.has(anchor));
  const line = findAnchorLine(document, anchor);
  if (line !== null) {
    return { line };
  }
  const headings = listHeadings(document, status.getState().partials);
  return headings.find(({ node }) => node.id === anchor)?.position ?? null;
}

function isBlankLine(text: string, line: number): boolean {
  const start = skipLines(text, 0, line - 1);
  return text.slice(start, findLineEnd(text, start)).trim() === '';
}

/** True when Rendered mode does not show `line`, or the `match` on it. */
async function isInMarkupOnly(
  session: ParseSession,
  text: string,
  line: number,
  match: MatchTarget | undefined,
): Promise<boolean> {
  await session.waitForLine(line);
  const blockPath = findBlockPath(session.document.children, line);
  if (match) {
    return !hasRenderedMatch(blockPath, line, createMatcher(match));
  }
  return blockPath.length === 0 && line > 1 && !isBlankLine(text, line);
}

interface OpenDocument {
  text: string;
  /** Null for a document that is too large to render. */
  session: ParseSession | null;
  storedLine: number;
}

interface ResolvedLocation {
  /** Null when the anchor does not exist. */
  position: DocumentPosition | null;
  needsSourceMode: boolean;
}

/** Without a line or an anchor, `resolveLocation` reads neither the text nor its tree. */
export function needsDocument({ line, anchor }: ViewerLocation): boolean {
  return line !== undefined || anchor !== undefined;
}

/** Decides where, and in which mode, the document of `location` opens. */
export async function resolveLocation(
  { line, anchor, match, position }: ViewerLocation,
  { text, session, storedLine }: OpenDocument,
): Promise<ResolvedLocation> {
  if (line !== undefined) {
    return {
      position: { line, hasContext: true },
      needsSourceMode:
        session !== null && (await isInMarkupOnly(session, text, line, match)),
    };
  }
  return {
    position:
      anchor !== undefined && session !== null
        ? await findAnchorPosition(session, anchor)
        : (position ?? { line: storedLine }),
    needsSourceMode: false,
  };
}
