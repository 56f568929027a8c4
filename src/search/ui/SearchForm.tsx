import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { space } from '../../theme';
import { MAX_QUERY_LENGTH, type MatchTarget } from '../matcher';

interface SearchFormProps {
  target: MatchTarget;
  onChange: (changes: Partial<MatchTarget>) => void;
  onBack: () => void;
}

export default function SearchForm({
  target: { query, isCaseSensitive, isWholeWord },
  onChange,
  onBack,
}: SearchFormProps) {
  return (
    <View style={styles.form}>
      <SearchField
        label="Search this folder"
        value={query}
        onChangeText={text => onChange({ query: text })}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={query === ''}
        leading={<IconButton icon="back" label="Back" onPress={onBack} />}
      />
      <View style={styles.options}>
        <Chip
          icon="caseSensitive"
          label="Case"
          isSelected={isCaseSensitive}
          onPress={() => onChange({ isCaseSensitive: !isCaseSensitive })}
        />
        <Chip
          icon="wholeWord"
          label="Match whole word"
          isSelected={isWholeWord}
          onPress={() => onChange({ isWholeWord: !isWholeWord })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
