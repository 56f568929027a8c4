import { useEffect, useRef } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInputInstance,
} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { useBackHandler } from '../../components/useBackHandler';
import { MAX_QUERY_LENGTH } from '../../search/matcher';
import { createStyleHook, space } from '../../theme';
import { formatNumber } from '../../utils/formatCount';
import { MAX_MATCH_COUNT } from './types';
import type { FindInPage } from './useFindInPage';

interface FindBarProps {
  find: FindInPage;
  onSearchFolder: (query: string) => void;
}

function formatStatus({ query, result }: FindInPage): string {
  if (result === null) {
    return query ? 'Searching…' : '';
  }
  const { length } = result.matches;
  const hasMore = !result.isComplete || length === MAX_MATCH_COUNT;
  const total = formatNumber(length) + (hasMore ? '+' : '');
  return length === 0
    ? 'No matches'
    : `${formatNumber(result.currentIndex + 1)} of ${total}`;
}

/** The keyboard could cover a match near the end of the document. */
function stepWithoutKeyboard(showMatch: () => void): void {
  Keyboard.dismiss();
  showMatch();
}

export default function FindBar({ find, onSearchFolder }: FindBarProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const { focusCount } = find;
  const query = find.query ?? '';

  // When a search result opened the bar, Back returns to the results at once.
  useBackHandler(focusCount > 0, find.closeFind);
  useEffect(() => {
    if (focusCount > 0) {
      inputRef.current?.focus();
    }
  }, [focusCount]);

  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.queryGroup]}>
        <View style={styles.field}>
          <SearchField
            ref={inputRef}
            label="Find on this page"
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            selectTextOnFocus
            submitBehavior="submit"
            onChangeText={find.setQuery}
            onSubmitEditing={find.showNextMatch}
          />
        </View>
        <Button variant="text" label="Done" onPress={find.closeFind} />
      </View>
      <View style={styles.group}>
        <AppText
          variant="label"
          color="onSurfaceVariant"
          aria-live="polite"
          style={styles.status}
        >
          {formatStatus(find)}
        </AppText>
        <Button
          variant="text"
          label="Search folder"
          onPress={() => onSearchFolder(query)}
          style={styles.folderButton}
        />
        <IconButton
          icon="chevronUp"
          label="Previous match"
          disabled={!find.hasPreviousMatch}
          onPress={() => stepWithoutKeyboard(find.showPreviousMatch)}
        />
        <IconButton
          icon="chevronDown"
          label="Next match"
          disabled={!find.hasNextMatch}
          onPress={() => stepWithoutKeyboard(find.showNextMatch)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingStart: space.md,
      paddingEnd: space.xs,
      paddingTop: space.xs,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant,
    },
    group: {
      flexDirection: 'row',
      alignItems: 'center',
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 320,
    },
    queryGroup: { gap: space.xs, paddingVertical: space.xs },
    field: { flex: 1 },
    status: { flex: 1, minWidth: 72, marginStart: space.md },
    folderButton: { flexShrink: 1 },
  }),
);
