import ActionButtons, {
  type ActionName,
  type ViewerActions,
} from './ActionButtons';
import BottomBar from './BottomBar';

const ACTION_NAMES: ActionName[] = [
  'toggleTree',
  'showOutline',
  'openFind',
  'showNotes',
  'openPrevious',
  'openNext',
];

interface ViewerToolbarProps {
  actions: ViewerActions;
}

export default function ViewerToolbar({ actions }: ViewerToolbarProps) {
  return (
    <BottomBar label="Document">
      <ActionButtons names={ACTION_NAMES} actions={actions} />
    </BottomBar>
  );
}
