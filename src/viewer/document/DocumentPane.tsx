import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import type { Folder } from '../../database/entities';
import { space } from '../../theme';
import { getBaseName } from '../../utils/paths';
import ActionButtons, {
  type ActionName,
  type ViewerActions,
} from '../controls/ActionButtons';
import BottomBar from '../controls/BottomBar';
import ReadingProgress from '../controls/ReadingProgress';
import ViewerHeader from '../controls/ViewerHeader';
import FindBar from '../find/FindBar';
import { useFindInPage } from '../find/useFindInPage';
import type { FolderLinks } from '../navigation/useFolderLinks';
import type { ViewerNavigation } from '../navigation/useViewerNavigation';
import OutlinePane from '../outline/OutlinePane';
import type { OutlineSource } from '../outline/useOutlineList';
import SelectionBar from '../selection/SelectionBar';
import type { NoteActions } from '../selection/useNoteActions';
import { usePassageActions } from '../selection/usePassageActions';
import { OUTLINE_PANE_WIDTH, type ViewerLayout } from '../useViewerLayout';
import DocumentBody from './DocumentBody';
import { useDocumentView, type ViewMode } from './useDocumentView';
import { usePartialTexts } from './usePartialTexts';

const TOOLBAR_ACTIONS: ActionName[] = [
  'toggleTree',
  'showOutline',
  'openFind',
  'showNotes',
  'openPrevious',
  'openNext',
];

/** From this width, the header also has room for previous and next. */
const FULL_HEADER_WIDTH = 700;

function listHeaderActions({
  isWide,
  hasOutlinePane,
  documentPaneWidth,
}: ViewerLayout): ActionName[] {
  if (!isWide) {
    return [];
  }
  return [
    ...(documentPaneWidth >= FULL_HEADER_WIDTH
      ? (['openPrevious', 'openNext'] as const)
      : []),
    ...(hasOutlinePane ? [] : (['showOutline'] as const)),
    'openFind',
    'showNotes',
  ];
}

interface DocumentPaneProps {
  folder: Folder;
  navigation: ViewerNavigation;
  links: FolderLinks;
  layout: ViewerLayout;
  noteActions: NoteActions;
  preferredMode: ViewMode;
  onModeChange: (mode: ViewMode) => void;
  onShowOutline: (source: OutlineSource) => void;
}

/** One open document with its header and bars. Its `key` must be the document's path. */
export default function DocumentPane({
  folder,
  navigation,
  links,
  layout,
  noteActions,
  preferredMode,
  onModeChange,
  onShowOutline,
}: DocumentPaneProps) {
  const { location, openDocument, goBack } = navigation;
  const view = useDocumentView(folder.id, location, preferredMode);
  const { relPath, session, positionStore, mode } = view;
  const partialTexts = usePartialTexts(folder.id, session, links.lookup);
  const passageActions = usePassageActions(
    links.folderEnvironment,
    view,
    partialTexts,
    noteActions,
  );
  const find = useFindInPage(view, noteActions.marks, location.match);
  const { selection, isReattaching } = noteActions;
  const { previous, next } = links;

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
  const title = view.title ?? getBaseName(relPath);

  function changeMode(nextMode: ViewMode) {
    view.clearForcedMode();
    onModeChange(nextMode);
  }

  return (
    <View style={styles.fill}>
      <ViewerHeader
        title={title}
        subtitle={title === relPath ? folder.name : relPath}
        mode={view.error || view.isSourceOnly ? null : mode}
        onModeChange={changeMode}
        leading={
          <>
            {!layout.hasTreePane && (
              <IconButton icon="back" label="Back" onPress={goBack} />
            )}
            {layout.isWide && (
              <IconButton
                icon="panel"
                label={layout.hasTreePane ? 'Hide files' : 'Show files'}
                onPress={layout.toggleTree}
              />
            )}
          </>
        }
      >
        <ActionButtons names={listHeaderActions(layout)} actions={actions} />
      </ViewerHeader>
      <ReadingProgress positionStore={positionStore} />
      {isReadable && find.query !== null && (
        <FindBar find={find} onSearchFolder={navigation.searchFolder} />
      )}
      {isReattaching && (
        <Banner
          icon="link"
          tone="note"
          message="Touch and hold the passage that this note belongs to."
          style={styles.banner}
        >
          <Button
            variant="text"
            label="Cancel"
            onPress={noteActions.cancelReattach}
          />
        </Banner>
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
      {selection.range ? (
        <SelectionBar
          range={selection.range}
          hint={
            mode === 'source' ? 'Tap a line to extend' : 'Tap text to extend'
          }
          confirmLabel={isReattaching ? 'Attach note' : 'Add note'}
          onConfirm={passageActions.addNote}
          onCopy={passageActions.copySelection}
          onCancel={selection.clearSelection}
        />
      ) : (
        !layout.isWide && (
          <BottomBar label="Document">
            <ActionButtons names={TOOLBAR_ACTIONS} actions={actions} />
          </BottomBar>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  banner: { margin: space.sm },
});
