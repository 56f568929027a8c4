import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Touchable from '../../components/Touchable';
import { PassageContext, usePassageGestures } from '../inline/PassageContext';
import { hasNote, isSelected, type Passage } from '../rows/marks';
import { useMarks } from '../rows/RenderContext';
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
  const tintKind = useMarks(marks => {
    if (isSelected(marks, passage)) {
      return 'selection';
    }
    return hasNote(marks, passage) ? 'note' : null;
  });
  const content = (
    <PassageContext value={passage}>
      {tintKind && (
        <PassageTint passage={passage} kind={tintKind} isFlush={isFlush} />
      )}
      {children}
    </PassageContext>
  );
  return control ? (
    <Touchable
      {...accessibilityProps}
      {...control}
      onLongPress={selectPassage}
      style={style}
    >
      {content}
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
      {content}
    </Pressable>
  );
}
