import { useMemo, useState } from 'react';
import type { SourcePassage } from '../types';
import {
  getPassageRange,
  getSelectedRange,
  splitIntoWords,
  type WordSelection,
} from './passageWords';

/** The part of `passage` that the note will quote: all of it, until narrowed. */
export function usePassageSelection(passage: SourcePassage | undefined) {
  const [wordSelection, setWordSelection] = useState<WordSelection | null>(
    null,
  );
  const wholePassage = useMemo(() => {
    if (!passage) {
      return undefined;
    }
    const range = getPassageRange(passage);
    const words = splitIntoWords(passage.text, range);
    const isBlank = passage.text.slice(range.start, range.end).trim() === '';
    return { passage, range, words, isBlank };
  }, [passage]);
  return (
    wholePassage && {
      passage: wholePassage.passage,
      words: wholePassage.words,
      isBlank: wholePassage.isBlank,
      span:
        getSelectedRange(wholePassage.words, wordSelection) ??
        wholePassage.range,
      wordSelection,
      setWordSelection,
    }
  );
}

export type PassageSelection = NonNullable<
  ReturnType<typeof usePassageSelection>
>;
