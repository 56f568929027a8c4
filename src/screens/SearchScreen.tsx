import { useCallback, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import FilesLoadState from '../folders/FilesLoadState';
import { useFolderTree } from '../folders/useFolderTree';
import type { ScreenProps } from '../navigation/routes';
import { createMatchTarget, MIN_QUERY_LENGTH } from '../search/matcher';
import CoverageNotices from '../search/ui/CoverageNotices';
import type { OpenResult } from '../search/ui/ResultList';
import SearchForm from '../search/ui/SearchForm';
import SearchResultsView from '../search/ui/SearchResultsView';

export default function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>) {
  const { folderId, query = '' } = route.params;
  const tree = useFolderTree(folderId);
  const insets = useSafeAreaInsets();
  const [target, setTarget] = useState(createMatchTarget(query));
  const openResult: OpenResult = useCallback(
    ({ relPath, line }, match) => {
      Keyboard.dismiss();
      navigation.navigate('Viewer', { folderId, relPath, line, match });
    },
    [navigation, folderId],
  );
  const isQueryValid = target.query.length >= MIN_QUERY_LENGTH;

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.content}
      >
        <SearchForm
          target={target}
          onChange={changes =>
            setTarget(current => ({ ...current, ...changes }))
          }
          onBack={() => navigation.goBack()}
        />
        {tree ? (
          <CoverageNotices folderId={folderId} documents={tree.documents} />
        ) : (
          <FilesLoadState folderId={folderId} label="Loading files" />
        )}
        {tree && isQueryValid && (
          <SearchResultsView
            folderId={folderId}
            tree={tree}
            target={target}
            onOpenResult={openResult}
          />
        )}
        {tree && !isQueryValid && (
          <EmptyState
            icon="search"
            title="Search every document"
            message={`Type at least ${MIN_QUERY_LENGTH} characters. Search covers the text, code and markup of each file.`}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
