import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import { MODE_SEGMENTS } from '../../settings/modeSegments';
import type { ViewMode } from '../../settings/settings';
import { layout as layoutTokens, space } from '../../theme';
import { getBaseName, getDirectoryPath } from '../../utils/paths';
import type { DocumentView } from '../document/useDocumentView';
import type { ViewerLayout } from '../useViewerLayout';
import ActionButtons, {
  type ActionName,
  type ViewerActions,
} from './ActionButtons';
import ReadingProgress from './ReadingProgress';

const MODE_ICON_SEGMENTS = [
  { ...MODE_SEGMENTS[0], icon: 'book' },
  { ...MODE_SEGMENTS[1], icon: 'code' },
] as const;

/** Below this width, at the default font scale, the toggle's labels leave too little for the title. */
const LABELLED_TOGGLE_WIDTH = 340;

/** From this width, the header also fits previous and next. */
const FULL_HEADER_WIDTH = 700;

/** A wide screen has no toolbar, so the header takes its actions. */
function listHeaderActions(layout: ViewerLayout): ActionName[] {
  const names: ActionName[] = [];
  if (!layout.isWide) {
    return names;
  }
  if (layout.documentPaneWidth >= FULL_HEADER_WIDTH) {
    names.push('openPrevious', 'openNext');
  }
  if (!layout.hasOutlinePane) {
    names.push('showOutline');
  }
  return [...names, 'openFind', 'showNotes'];
}

/** A title that is the file name is not repeated in the subtitle. */
function getSubtitle(title: string, relPath: string, folderName: string) {
  return title === getBaseName(relPath)
    ? getDirectoryPath(relPath) || folderName
    : relPath;
}

interface ViewerHeaderProps {
  view: DocumentView;
  folderName: string;
  layout: ViewerLayout;
  actions: ViewerActions;
  onBack: () => void;
}

export default function ViewerHeader({
  view,
  folderName,
  layout,
  actions,
  onBack,
}: ViewerHeaderProps) {
  // While the text loads, a blank keeps the file name from flashing before the title.
  const title =
    view.title ?? (view.error ? getBaseName(view.relPath) : '\u00A0');
  const { fontScale } = useWindowDimensions();
  const actionNames = listHeaderActions(layout);
  const freeWidth =
    layout.documentPaneWidth - actionNames.length * layoutTokens.touchTarget;
  const hasLabels = freeWidth >= LABELLED_TOGGLE_WIDTH * fontScale;
  const leading = (
    <>
      {!layout.hasTreePane && (
        <IconButton icon="back" label="Back" onPress={onBack} />
      )}
      {layout.isWide && (
        <IconButton
          icon="panel"
          label={layout.hasTreePane ? 'Hide files' : 'Show files'}
          onPress={layout.toggleTree}
        />
      )}
    </>
  );
  return (
    <>
      <Header
        title={title}
        subtitle={getSubtitle(title, view.relPath, folderName)}
        leading={leading}
      >
        <ActionButtons names={actionNames} actions={actions} />
        {!view.error && !view.isSourceOnly && (
          <View style={styles.toggle}>
            <SegmentedControl<ViewMode>
              label="View mode"
              segments={hasLabels ? MODE_SEGMENTS : MODE_ICON_SEGMENTS}
              value={view.mode}
              onChange={view.setMode}
            />
          </View>
        )}
      </Header>
      <ReadingProgress positionStore={view.positionStore} />
    </>
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: space.sm } });
