import { useRef, useState } from 'react';
import { RefreshControl, View, type TextInputInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import AccessLostState from '../folders/AccessLostState';
import EmptyFolderState from '../folders/EmptyFolderState';
import FolderOptionsDialog from '../folders/FolderOptionsDialog';
import ScanNotices from '../folders/ScanNotices';
import SyncProgress from '../folders/SyncProgress';
import {
  useFolder,
  useRepickFolder,
  useSyncStatus,
} from '../folders/useFolders';
import { useFolderSession } from '../folders/useFolderSession';
import { useFolderTree } from '../folders/useFolderTree';
import type { ScreenProps } from '../navigation/routes';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { useTheme } from '../theme';
import TreePanel from '../tree/TreePanel';
import { formatCount } from '../utils/formatCount';

export default function FolderBrowserScreen({
  navigation,
  route,
}: ScreenProps<'FolderBrowser'>) {
  const { folderId } = route.params;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const folder = useFolder(folderId);
  const tree = useFolderTree(folderId);
  const rescan = useFolderSession(folderId);
  const repickFolder = useRepickFolder(folderId);
  const phase = useSyncStatus(folderId, status => status.phase);
  const fileFieldRef = useRef<TextInputInstance>(null);
  const [isPulled, setIsPulled] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  if (isPulled && phase !== 'scanning') {
    setIsPulled(false);
  }

  const goBack = () => navigation.goBack();
  const openSearch = () => navigation.navigate('Search', { folderId });
  const openNotes = () => navigation.navigate('Notes', { folderId });

  useShortcuts({
    goToFile: () => fileFieldRef.current?.focus(),
    search: openSearch,
    find: openSearch,
  });

  function rescanFromPull() {
    rescan();
    setIsPulled(true);
  }

  if (folder?.scanError === 'ACCESS_LOST') {
    return (
      <Screen>
        <Header title={folder.name} onBack={goBack}>
          <IconButton icon="note" label="Notes" onPress={openNotes} />
        </Header>
        <AccessLostState folderId={folderId}>
          <Button variant="text" label="Retry" onPress={rescan} />
        </AccessLostState>
      </Screen>
    );
  }

  return (
    <Screen>
      <Header
        title={folder?.name ?? ''}
        subtitle={
          folder?.fileCount ? formatCount(folder.fileCount, 'file') : undefined
        }
        onBack={goBack}
      >
        <IconButton icon="search" label="Search" onPress={openSearch} />
        <IconButton icon="note" label="Notes" onPress={openNotes} />
        <IconButton
          icon="more"
          label="Folder options"
          onPress={() => setAreOptionsOpen(true)}
        />
      </Header>
      {tree && tree.documents.length > 0 ? (
        <>
          <ScanNotices folderId={folderId} onRetry={rescan} />
          <TreePanel
            hasCard
            inputRef={fileFieldRef}
            folderId={folderId}
            tree={tree}
            onOpenDocument={relPath =>
              navigation.navigate('Viewer', { folderId, relPath })
            }
            refreshControl={
              <RefreshControl
                refreshing={isPulled}
                onRefresh={rescanFromPull}
                tintColor={colors.primary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
              />
            }
          />
        </>
      ) : (
        <EmptyFolderState folderId={folderId} onRescan={rescan} />
      )}
      {/* Below the tree, so that rows do not move under the finger when it ends. */}
      {phase !== 'idle' && (
        <View style={{ paddingBottom: bottom }}>
          <SyncProgress folderId={folderId} />
        </View>
      )}
      {folder && areOptionsOpen && (
        <FolderOptionsDialog
          folder={folder}
          onRescan={rescan}
          onRepick={repickFolder}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
