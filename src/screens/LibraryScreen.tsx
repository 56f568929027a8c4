import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import FloatingButton from '../components/FloatingButton';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import { useListPadding } from '../components/useListPadding';
import {
  PICKER_LOCK_TIMEOUT_MS,
  useExclusiveMutate,
} from '../context/useExclusiveMutate';
import type { RecentDocument } from '../database/readingPositions';
import { pickFolder } from '../folders/folderActions';
import { sumNoteCounts } from '../folders/sumNoteCounts';
import {
  useFolderMutation,
  useFolders,
  useNoteCounts,
} from '../folders/useFolders';
import { useRecentDocument } from '../folders/useReadingPosition';
import ContinueReadingCard from '../library/ContinueReadingCard';
import FolderCard from '../library/FolderCard';
import { useRemoveFolder } from '../library/useRemoveFolder';
import type { ScreenProps } from '../navigation/routes';

export default function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { data, isError, refetch } = useFolders();
  // After a failed refresh, the previous list may hold a removed folder.
  const folders = isError ? undefined : data;
  const { data: recentDocument, isPending: isRecentPending } =
    useRecentDocument();
  const { data: noteCounts } = useNoteCounts();
  const startPicking = useExclusiveMutate(
    useFolderMutation(pickFolder).mutate,
    PICKER_LOCK_TIMEOUT_MS,
  );
  const removeFolder = useRemoveFolder();
  const listPadding = useListPadding({ hasFloatingButton: true });
  const [now, setNow] = useState(Date.now);
  useFocusEffect(useCallback(() => setNow(Date.now()), []));

  function openFolder(folderId: string | null) {
    if (folderId !== null) {
      navigation.navigate('FolderBrowser', { folderId });
    }
  }

  function openPicker() {
    startPicking(undefined, openFolder);
  }

  function continueReading({ folderId, relPath }: RecentDocument) {
    openFolder(folderId);
    navigation.navigate('Viewer', { folderId, relPath });
  }

  return (
    <Screen>
      <Header title="Library" isLarge>
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      {isError && (
        <EmptyState
          icon="database"
          tone="error"
          title="Your folders could not be loaded"
          message="They are still saved on this device. Try again."
        >
          <Button label="Retry" onPress={() => void refetch()} />
        </EmptyState>
      )}
      {folders?.length === 0 && (
        <EmptyState
          icon="folderOpen"
          title="No folders yet"
          message="Open a folder of Markdown or MDX. It stays on your device and reads offline."
        >
          <Button icon="folderAdd" label="Open folder" onPress={openPicker} />
        </EmptyState>
      )}
      {folders && folders.length > 0 && !isRecentPending && (
        <>
          <ScrollView contentContainerStyle={listPadding}>
            {recentDocument && (
              <>
                <SectionLabel>Continue reading</SectionLabel>
                <ContinueReadingCard
                  document={recentDocument}
                  onPress={() => continueReading(recentDocument)}
                />
              </>
            )}
            <SectionLabel>Folders</SectionLabel>
            {folders.map(folder => (
              <FolderCard
                key={folder.id}
                folder={folder}
                noteCount={sumNoteCounts(noteCounts, folder.id).unresolvedCount}
                now={now}
                onOpen={() => openFolder(folder.id)}
                onRemove={() => removeFolder(folder)}
              />
            ))}
          </ScrollView>
          <FloatingButton
            icon="folderAdd"
            label="Open folder"
            onPress={openPicker}
          />
        </>
      )}
    </Screen>
  );
}
