import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { ViewMode } from '../../settings/settings';
import { useShortcuts } from '../../shortcuts/useShortcuts';
import type { ViewerActions } from '../controls/ActionButtons';
import ViewerHeader from '../controls/ViewerHeader';
import ViewerToolbar from '../controls/ViewerToolbar';
import FindBar from '../find/FindBar';
import { useFindInPage } from '../find/useFindInPage';
import type { FolderLinks } from '../navigation/useFolderLinks';
import type { ViewerNavigation } from '../navigation/useViewerNavigation';
import OutlinePane from '../outline/OutlinePane';
import type { OutlineSource } from '../outline/useOutlineList';
import ReattachBanner from '../selection/ReattachBanner';
import SelectionBar from '../selection/SelectionBar';
import type { NoteActions } from '../selection/useNoteActions';
import { usePassageActions } from '../selection/usePassageActions';
import NoteStepper from '../stepper/NoteStepper';
import { OUTLINE_PANE_WIDTH, type ViewerLayout } from '../useViewerLayout';
import DocumentBody from './DocumentBody';
import { useDocumentView } from './useDocumentView';
import { usePartialTexts } from './usePartialTexts';

interface DocumentPaneProps {
  navigation: ViewerNavigation;
  links: FolderLinks;
  layout: ViewerLayout;
  noteActions: NoteActions;
  /** True while a sheet covers the pane. It turns the shortcuts off. */
  hasSheet: boolean;
  preferredMode: ViewMode;
  onModeChange: (mode: ViewMode) => void;
  onShowOutline: (source: OutlineSource) => void;
}

/** One open document with its header and bars. Its `key` must be the document's path. */
export default function DocumentPane({
  navigation,
  links,
  layout,
  noteActions,
  hasSheet,
  preferredMode,
  onModeChange,
  onShowOutline,
}: DocumentPaneProps) {
  const { desktop } = useServices();
  const { location, openDocument, goBack } = navigation;
  const { folderEnvironment, previous, next } = links;
  const { folder } = folderEnvironment;
  const view = useDocumentView(
    folder.id,
    location,
    preferredMode,
    onModeChange,
  );
  const { session, positionStore, mode } = view;
  const partialTexts = usePartialTexts(folder.id, session, links.lookup);
  const passageActions = usePassageActions(
    folderEnvironment,
    view,
    partialTexts,
    noteActions,
  );
  const find = useFindInPage(view, noteActions.marks, location.match);
  const { selection, isReattaching } = noteActions;

  const isReadable = view.isReady && view.error === null;
  const outlineSource =
    isReadable && session ? { session, positionStore } : null;
  const outlinePaneSource = layout.hasOutlinePane ? outlineSource : null;
  const actions: ViewerActions = {
    toggleTree: layout.toggleTree,
    showOutline: outlineSource && (() => onShowOutline(outlineSource)),
    openFind: isReadable ? find.openFind : null,
    showNotes: navigation.showNotes,
    openPrevious: previous ? () => openDocument(previous.relPath) : null,
    openNext: next ? () => openDocument(next.relPath) : null,
  };
  const shortcuts = {
    goToFile: layout.goToFile,
    search: navigation.searchFolder,
    find: find.openFind,
    addNote: passageActions.addNote,
    copyLocation: passageActions.copyLocation,
    toggleMode: () => view.setMode(mode === 'source' ? 'rendered' : 'source'),
  };
  useShortcuts(hasSheet ? {} : shortcuts);

  return (
    <View style={styles.fill}>
      <ViewerHeader
        view={view}
        folderName={folder.name}
        layout={layout}
        actions={actions}
        onBack={goBack}
      />
      {isReadable && find.query !== null && (
        <FindBar find={find} onSearchFolder={navigation.searchFolder} />
      )}
      {isReattaching && (
        <ReattachBanner onCancel={noteActions.cancelReattach} />
      )}
      <View style={styles.columns}>
        <View style={styles.fill}>
          <DocumentBody
            view={view}
            links={links}
            controls={passageActions.controls}
            width={
              layout.documentPaneWidth -
              (outlinePaneSource ? OUTLINE_PANE_WIDTH : 0)
            }
            onOpenDocument={openDocument}
            onBack={goBack}
          />
        </View>
        {outlinePaneSource && <OutlinePane source={outlinePaneSource} />}
      </View>
      {desktop && (
        <NoteStepper
          folderEnvironment={folderEnvironment}
          navigation={navigation}
          positionStore={positionStore}
          hasShortcuts={!hasSheet}
          onEdit={note => noteActions.openEditorForNotes([note])}
        />
      )}
      {selection.range ? (
        <SelectionBar
          range={selection.range}
          confirmLabel={isReattaching ? 'Attach note' : 'Add note'}
          onConfirm={passageActions.addNote}
          onCopy={passageActions.copySelection}
          onCopyLocation={passageActions.copyLocation}
          onCancel={selection.clearSelection}
        />
      ) : (
        !layout.isWide && <ViewerToolbar actions={actions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
});
