import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Touchable from '../../components/Touchable';
import { usePassageGestures } from '../inline/usePassageGestures';
import { hasNote, isSelected, type Passage } from '../rows/marks';
import { NotesContext, SelectionContext } from '../rows/RenderContext';
import PassageTint from './PassageTint';

interface PassageViewProps {
  passage: Passage;
  /** The tint stays within the view, as in a table row or a code line. */
  isFlush?: boolean;
  /** Makes the whole passage one control. */
  control?: Pick<
    PressableProps,
    'role' | 'aria-label' | 'aria-expanded' | 'onPress'
  >;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function useTintKind(passage: Passage) {
  const selection = useContext(SelectionContext);
  const notes = useContext(NotesContext);
  if (isSelected(selection, passage)) {
    return 'selection';
  }
  return hasNote(notes, passage) ? 'note' : null;
}

/** The smallest unit that the reader can select and attach a note to. */
export default function PassageView({
  passage,
  isFlush = false,
  control,
  style,
  children,
}: PassageViewProps) {
  const { selectPassage, extendSelection, accessibilityProps } =
    usePassageGestures(passage);
  const tintKind = useTintKind(passage);
  const tint = tintKind && (
    <PassageTint passage={passage} kind={tintKind} isFlush={isFlush} />
  );
  return control ? (
    <Touchable
      {...accessibilityProps}
      {...control}
      onLongPress={selectPassage}
      style={style}
    >
      {tint}
      {children}
    </Touchable>
  ) : (
    // The text inside has the accessibility action, so that its links stay reachable.
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      onPress={extendSelection}
      onLongPress={selectPassage}
      style={style}
    >
      {tint}
      {children}
    </Pressable>
  );
}
