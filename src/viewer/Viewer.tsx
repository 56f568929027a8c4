import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackgroundContent from '../components/BackgroundContent';
import { useLatestCallback } from '../components/useLatestCallback';
import type { Folder } from '../database/entities';
import type { FolderTree } from '../folders/useFolderTree';
import NoteEditor from '../notes/editor/NoteEditor';
import { useSettings } from '../settings/useSettings';
import { createStyleHook } from '../theme';
import DocumentPane from './document/DocumentPane';
import { useFolderLinks } from './navigation/useFolderLinks';
import type { ViewerNavigation } from './navigation/useViewerNavigation';
import OutlineSheet from './outline/OutlineSheet';
import type { OutlineSource } from './outline/useOutlineList';
import Drawer from './panels/Drawer';
import FilesPanel from './panels/FilesPanel';
import { useNoteActions } from './selection/useNoteActions';
import { TREE_PANE_WIDTH, useViewerLayout } from './useViewerLayout';

interface ViewerProps {
  folder: Folder;
  tree: FolderTree;
  navigation: ViewerNavigation;
  reattachNoteId: string | undefined;
}

/** Holds what outlives one document: the panes, the chosen mode and the sheets. */
export default function Viewer({
  folder,
  tree,
  navigation,
  reattachNoteId,
}: ViewerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useViewerLayout();
  const links = useFolderLinks(folder, tree, navigation);
  const noteActions = useNoteActions(reattachNoteId);
  const [preferredMode, setPreferredMode] = useState(useSettings().defaultMode);
  const [outlineSource, setOutlineSource] = useState<OutlineSource | null>(
    null,
  );
  const { relPath } = navigation.location;
  const hasSheet =
    outlineSource !== null || noteActions.editorProps.request !== null;

  const openFromTree = useLatestCallback((selectedRelPath: string) => {
    layout.setIsDrawerOpen(false);
    navigation.openDocument(selectedRelPath);
  });
  const panelProps = {
    folder,
    tree,
    currentRelPath: relPath,
    onOpenDocument: openFromTree,
    shouldFocusField: layout.shouldFocusFileField,
    onFieldFocused: layout.onFileFieldFocused,
  };
  const treePaneInsets = {
    width: insets.left + TREE_PANE_WIDTH,
    paddingTop: insets.top,
    paddingLeft: insets.left,
  };
  const documentPaneInsets = {
    paddingTop: insets.top,
    paddingLeft: layout.hasTreePane ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={styles.screen}>
      <Drawer
        isOpen={layout.isDrawerOpen}
        isEnabled={!layout.isWide}
        onOpenChange={layout.setIsDrawerOpen}
        panel={<FilesPanel {...panelProps} />}
      >
        <BackgroundContent isCovered={hasSheet} style={styles.panes}>
          {layout.hasTreePane && (
            <View style={[styles.treePane, treePaneInsets]}>
              <FilesPanel {...panelProps} onBack={navigation.goBack} />
            </View>
          )}
          <View style={[styles.documentPane, documentPaneInsets]}>
            <DocumentPane
              key={relPath}
              navigation={navigation}
              links={links}
              layout={layout}
              noteActions={noteActions}
              hasSheet={hasSheet}
              preferredMode={preferredMode}
              onModeChange={setPreferredMode}
              onShowOutline={setOutlineSource}
            />
          </View>
        </BackgroundContent>
      </Drawer>
      {outlineSource && (
        <OutlineSheet
          source={outlineSource}
          onClose={() => setOutlineSource(null)}
        />
      )}
      <NoteEditor folderId={folder.id} {...noteActions.editorProps} />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
    panes: { flexDirection: 'row' },
    treePane: { backgroundColor: colors.background },
    documentPane: { flex: 1 },
  }),
);
