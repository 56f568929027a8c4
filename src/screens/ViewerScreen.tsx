import Header from '../components/Header';
import Screen from '../components/Screen';
import FilesLoadState from '../folders/FilesLoadState';
import { useFolder } from '../folders/useFolders';
import { useFolderTree } from '../folders/useFolderTree';
import type { ScreenProps } from '../navigation/routes';
import { getBaseName } from '../utils/paths';
import { useViewerNavigation } from '../viewer/navigation/useViewerNavigation';
import Viewer from '../viewer/Viewer';

export default function ViewerScreen(props: ScreenProps<'Viewer'>) {
  const { folderId, relPath, reattachNoteId } = props.route.params;
  const navigation = useViewerNavigation(props);
  const folder = useFolder(folderId);
  const tree = useFolderTree(folderId);

  if (!folder || !tree) {
    return (
      <Screen>
        <Header title={getBaseName(relPath)} onBack={navigation.goBack} />
        <FilesLoadState folderId={folderId} label="Opening document" />
      </Screen>
    );
  }
  return (
    <Viewer
      folder={folder}
      tree={tree}
      navigation={navigation}
      reattachNoteId={reattachNoteId}
    />
  );
}
