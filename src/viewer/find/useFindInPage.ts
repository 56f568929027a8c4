import { useEffect, useMemo, useState } from 'react';
import { useLatestCallback } from '../../components/useLatestCallback';
import {
  createMatcher,
  createMatchTarget,
  type Matcher,
  type MatchTarget,
} from '../../search/matcher';
import type { DocumentView } from '../document/useDocumentView';
import { jumpToPosition } from '../position/positionStore';
import type { MarkStore } from '../rows/marks';
import { findRenderedMatches } from './renderedMatches';
import { findSourceMatches } from './sourceMatches';
import type { PageMatch } from './types';

const DEBOUNCE_MS = 120;

interface FindResult {
  matcher: Matcher;
  matches: PageMatch[];
  currentIndex: number;
  /** False while the search of a long document continues. */
  isComplete: boolean;
}

export type FindInPage = ReturnType<typeof useFindInPage>;

/** `initialTarget` is the query of the search result that opened the document. */
export function useFindInPage(
  { relPath, isReady, session, sourceIndex, positionStore }: DocumentView,
  marks: MarkStore,
  initialTarget: MatchTarget | undefined,
) {
  const [target, setTarget] = useState(initialTarget ?? null);
  /** Increases each time the user asks to find, which focuses the field. */
  const [focusCount, setFocusCount] = useState(0);
  const [lastResult, setResult] = useState<FindResult | null>(null);
  const matcher = useMemo(
    () => (target?.query ? createMatcher(target) : null),
    [target],
  );
  const result = matcher && lastResult;

  function showMatch(nextResult: FindResult) {
    const match = nextResult.matches[nextResult.currentIndex];
    setResult(nextResult);
    if (match) {
      jumpToPosition(positionStore, { ...match.position, hasContext: true });
    }
  }

  const showNearestMatch = useLatestCallback(
    (usedMatcher: Matcher, matches: PageMatch[], isComplete: boolean) => {
      const { line } = positionStore.getState().position;
      // The final matches of a search start with the same objects as its early ones.
      const extendsResult =
        lastResult?.isComplete === false &&
        lastResult.matches[0] === matches[0];
      const index = extendsResult
        ? lastResult.currentIndex
        : matches.findIndex(match => match.position.line >= line);
      const nextResult = {
        matcher: usedMatcher,
        matches,
        currentIndex: Math.max(0, index),
        isComplete,
      };
      // A change of mode or text keeps the position, and so does a search
      // result that the user has already scrolled away from.
      const isNewQuery = usedMatcher !== lastResult?.matcher;
      const isOnLine = matches[index]?.position.line === line;
      if (isNewQuery && (target !== initialTarget || isOnLine)) {
        showMatch(nextResult);
      } else {
        setResult(nextResult);
      }
    },
  );

  useEffect(() => {
    if (matcher === null || !isReady) {
      return;
    }
    const controller = new AbortController();
    const runSearch = async () => {
      const matches = sourceIndex
        ? findSourceMatches(sourceIndex, matcher)
        : session &&
          (await findRenderedMatches(session, matcher, {
            signal: controller.signal,
            getReadingLine: () => positionStore.getState().position.line,
            onEarlyMatches: earlyMatches =>
              showNearestMatch(matcher, earlyMatches, false),
          }));
      if (matches && !controller.signal.aborted) {
        showNearestMatch(matcher, matches, true);
      }
    };
    const timer = setTimeout(() => void runSearch(), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [matcher, isReady, session, sourceIndex, positionStore, showNearestMatch]);

  useEffect(() => {
    const match =
      result?.matcher === matcher
        ? result?.matches[result.currentIndex]
        : undefined;
    const current = match && {
      ...(match.position.partial ?? { relPath, line: match.position.line }),
      index: match.index,
      offset: match.position.offset,
      blockKey: match.position.block?.key,
    };
    marks.setState({ match: matcher && { matcher, current: current ?? null } });
    return () => marks.setState({ match: null });
  }, [marks, relPath, matcher, result]);

  /** Wraps around only when the first and the last match are both known. */
  function canMove(step: number): boolean {
    return result?.isComplete
      ? result.matches.length > 0
      : result?.matches[result.currentIndex + step] !== undefined;
  }

  function moveCurrentMatch(step: number) {
    if (result && canMove(step)) {
      const { length } = result.matches;
      const currentIndex = (result.currentIndex + step + length) % length;
      showMatch({ ...result, currentIndex });
    }
  }

  return {
    /** Null while the find bar is closed. */
    query: target?.query ?? null,
    focusCount,
    /** Null until the first search has a result. */
    result,
    setQuery: (query: string) => setTarget(createMatchTarget(query)),
    openFind: () => {
      setTarget(target ?? createMatchTarget(''));
      setFocusCount(focusCount + 1);
    },
    closeFind: useLatestCallback(() => {
      setTarget(null);
      setResult(null);
      setFocusCount(0);
    }),
    hasNextMatch: canMove(1),
    hasPreviousMatch: canMove(-1),
    showNextMatch: () => moveCurrentMatch(1),
    showPreviousMatch: () => moveCurrentMatch(-1),
  };
}
