import type { IconName } from '../../components/Icon';
import IconButton from '../../components/IconButton';

const BUTTONS = {
  toggleTree: { icon: 'panel', label: 'Show files' },
  showOutline: { icon: 'outline', label: 'Outline' },
  openFind: { icon: 'search', label: 'Find in page' },
  showNotes: { icon: 'note', label: 'Notes' },
  openPrevious: { icon: 'chevronLeft', label: 'Previous document' },
  openNext: { icon: 'chevronRight', label: 'Next document' },
} satisfies Record<string, { icon: IconName; label: string }>;

export type ActionName = keyof typeof BUTTONS;

/** A null action is unavailable for the open document. */
export type ViewerActions = Record<ActionName, (() => void) | null>;

interface ActionButtonsProps {
  names: readonly ActionName[];
  actions: ViewerActions;
}

export default function ActionButtons({ names, actions }: ActionButtonsProps) {
  return names.map(name => (
    <IconButton
      key={name}
      {...BUTTONS[name]}
      color="onSurfaceVariant"
      disabled={actions[name] === null}
      onPress={() => actions[name]?.()}
    />
  ));
}
