import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Touchable from '../../components/Touchable';
import { createStyleHook, layout, radius, space } from '../../theme';
import { MAX_QUOTE_LENGTH } from '../anchoring/createAnchor';
import NoteQuote from '../NoteQuote';
import { selectWord } from './passageWords';
import type { PassageSelection } from './usePassageSelection';

interface PassageFieldProps {
  selection: PassageSelection;
}

/** Shows the selected passage, and lets the user narrow it to some of its words. */
export default function PassageField({ selection }: PassageFieldProps) {
  const { passage, span, words, wordSelection, setWordSelection } = selection;
  const styles = useStyles();
  const [isNarrowing, setIsNarrowing] = useState(false);

  function startNarrowing() {
    Keyboard.dismiss();
    setWordSelection(null);
    setIsNarrowing(true);
  }

  function pressWord(index: number) {
    const nextSelection = selectWord(wordSelection, index);
    setWordSelection(nextSelection);
    setIsNarrowing(nextSelection.last === null);
  }

  if (selection.isBlank) {
    return (
      <Banner
        icon="warning"
        tone="warning"
        message="These lines are empty. Select a passage with some text."
      />
    );
  }
  if (!isNarrowing) {
    const quoteEnd = Math.min(span.end, span.start + MAX_QUOTE_LENGTH);
    return (
      <View>
        <NoteQuote
          quote={passage.text.slice(span.start, quoteEnd)}
          isTruncated={quoteEnd < span.end}
          maxLineCount={4}
        />
        {words.length > 1 && (
          <Button
            variant="text"
            label={wordSelection ? 'Change quote' : 'Narrow quote'}
            onPress={startNarrowing}
            style={styles.narrowButton}
          />
        )}
      </View>
    );
  }
  return (
    <View>
      <View style={styles.instructions}>
        <AppText variant="label" aria-live="polite" style={styles.prompt}>
          {wordSelection ? 'Now tap the last word' : 'Tap the first word'}
        </AppText>
        <Button
          variant="text"
          label={wordSelection ? 'Only this word' : 'Whole passage'}
          onPress={() => setIsNarrowing(false)}
        />
      </View>
      <View style={styles.words}>
        {words.map(({ start, end }, index) => {
          const isSelected = index === wordSelection?.first;
          return (
            <Touchable
              key={start}
              aria-label={passage.text.slice(start, end)}
              aria-selected={isSelected}
              onPress={() => pressWord(index)}
              style={[styles.word, isSelected && styles.selectedWord]}
            >
              <AppText
                color={isSelected ? 'onPrimary' : 'onSurface'}
                numberOfLines={1}
              >
                {passage.text.slice(start, end)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    narrowButton: { alignSelf: 'flex-start', marginStart: 3 },
    instructions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
    },
    prompt: { flexGrow: 1 },
    words: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    word: {
      minWidth: layout.touchTarget - space.xs,
      minHeight: layout.touchTarget - space.xs,
      maxWidth: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      borderRadius: radius.badge,
      backgroundColor: colors.surfaceVariant,
    },
    selectedWord: { backgroundColor: colors.primary },
  }),
);
