import { useState, type ComponentProps, type Ref } from 'react';
import {
  Keyboard,
  StyleSheet,
  View,
  type TextInputInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SearchField from '../components/SearchField';
import { filterDocuments } from '../search/filterDocuments';
import { space } from '../theme';
import TreeList from './TreeList';

interface TreePanelProps extends Omit<
  ComponentProps<typeof TreeList>,
  'query' | 'contentContainerStyle'
> {
  inputRef?: Ref<TextInputInstance>;
}

/** "Go to file" above the tree. It opens scrolled to `currentRelPath`. */
export default function TreePanel({
  inputRef,
  onOpenDocument,
  ...listProps
}: TreePanelProps) {
  const [query, setQuery] = useState('');
  const { bottom } = useSafeAreaInsets();
  const margin = listProps.hasCard ? space.lg : space.sm;

  function openDocument(relPath: string) {
    Keyboard.dismiss();
    onOpenDocument(relPath);
  }

  function openBestMatch() {
    const [bestMatch] =
      query.trim() === ''
        ? []
        : filterDocuments(listProps.tree.documents, query);
    if (bestMatch) {
      setQuery('');
      openDocument(bestMatch.relPath);
    }
  }

  return (
    <View style={styles.panel}>
      <View style={styles.field}>
        <SearchField
          ref={inputRef}
          label="Go to file"
          value={query}
          onChangeText={setQuery}
          enterKeyHint="go"
          onSubmitEditing={openBestMatch}
        />
      </View>
      <TreeList
        {...listProps}
        query={query}
        onOpenDocument={openDocument}
        contentContainerStyle={{
          paddingHorizontal: margin,
          paddingBottom: bottom + space.lg,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  field: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
