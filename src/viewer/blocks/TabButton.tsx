import { useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Touchable from '../../components/Touchable';
import type { Tab } from '../../documents/components/models';
import { createStyleHook, layout, space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { hasNote } from '../rows/marks';
import { NotesContext } from '../rows/RenderContext';
import NoteDot, { appendNoteLabel } from './NoteDot';

interface TabButtonProps {
  tab: Tab;
  relPath: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout: ViewProps['onLayout'];
}

const TAB_PADDING = 10;

export default function TabButton({
  tab: { label, startLine, endLine },
  relPath,
  isSelected,
  onPress,
  onLayout,
}: TabButtonProps) {
  const styles = useStyles();
  const notes = useContext(NotesContext);
  const containsNote =
    !isSelected && hasNote(notes, { relPath, startLine, endLine });
  return (
    <Touchable
      role="tab"
      aria-label={appendNoteLabel(label, containsNote)}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.tab}
    >
      <DocumentText variant="tab" color={isSelected ? 'primary' : undefined}>
        {label}
      </DocumentText>
      {containsNote && <NoteDot />}
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    tab: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      minWidth: layout.touchTarget,
      minHeight: layout.touchTarget,
      paddingHorizontal: TAB_PADDING,
    },
    indicator: {
      position: 'absolute',
      left: TAB_PADDING,
      right: TAB_PADDING,
      bottom: 0,
      height: 2,
      backgroundColor: colors.primary,
    },
  }),
);
