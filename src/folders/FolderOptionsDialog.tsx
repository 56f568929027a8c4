import AppText from '../components/AppText';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import SegmentedControl, { type Segment } from '../components/SegmentedControl';
import type { Folder, SortOrder } from '../database/entities';
import { updateFolder } from '../database/folders';
import { useFolderMutation } from './useFolders';
import { useSiteRanks } from './useSiteRanks';

const SORT_SEGMENTS: Segment<SortOrder>[] = [
  { value: 'name', label: 'Name order' },
  { value: 'site', label: 'Site order' },
];

interface FolderOptionsDialogProps {
  folder: Folder;
  onRescan: () => void;
  onRepick: () => void;
  onClose: () => void;
}

export default function FolderOptionsDialog({
  folder,
  onRescan,
  onRepick,
  onClose,
}: FolderOptionsDialogProps) {
  const siteRanks = useSiteRanks(folder.id, true);
  const { mutate: saveSortOrder } = useFolderMutation(
    ({ database }, sortOrder: SortOrder) =>
      updateFolder(database, folder.id, { sortOrder }),
  );
  const lacksSiteOrder = siteRanks?.size === 0 && folder.sortOrder === 'name';

  function runAndClose(action: () => void) {
    action();
    onClose();
  }

  return (
    <Dialog
      title="Folder options"
      onDismiss={onClose}
      actions={
        <>
          <Button
            variant="text"
            icon="refresh"
            label="Rescan"
            onPress={() => runAndClose(onRescan)}
          />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <AppText variant="label">Order</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {lacksSiteOrder
          ? 'Files are in name order. This folder has no navigation file that gives the order of its site.'
          : 'Site order follows the navigation of the published site. Previous and next follow your choice.'}
      </AppText>
      {!lacksSiteOrder && (
        <SegmentedControl
          label="Sort order"
          segments={SORT_SEGMENTS}
          value={folder.sortOrder}
          onChange={saveSortOrder}
        />
      )}
      <AppText variant="label">Location</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        Wrong folder, or a newer copy? Your notes move to the one you choose.
      </AppText>
      <Button
        variant="tonal"
        icon="folderOpen"
        label="Choose folder again"
        onPress={() => runAndClose(onRepick)}
      />
    </Dialog>
  );
}
