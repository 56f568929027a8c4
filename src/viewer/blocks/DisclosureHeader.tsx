import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { getInlineText } from '../../documents/getVisibleText';
import { layout, space } from '../../theme';
import InlineText from '../inline/InlineText';
import { TONE_APPEARANCES } from '../inline/toneAppearances';
import { readInlineSource } from '../rows/inlineSources';
import { hasNote } from '../rows/marks';
import { NotesContext, useRenderEnvironment } from '../rows/RenderContext';
import { setDisclosureOpen } from '../rows/rowStore';
import type { RowOfType } from '../rows/types';
import { BOX_CONTROL_STYLE } from './BoxFrame';
import NoteDot, { appendNoteLabel } from './NoteDot';
import PassageView from './PassageView';
import ToneIcon from './ToneIcon';

interface DisclosureHeaderProps {
  row: RowOfType<'disclosure'>;
}

/** The control of an accordion, a collapsible callout or `<details>`. */
export default function DisclosureHeader({ row }: DisclosureHeaderProps) {
  const { rowStore } = useRenderEnvironment();
  const { nodeKey, title, description, tone, isOpen, range } = row;
  const notes = useContext(NotesContext);
  const containsNote = !isOpen && hasNote(notes, range);
  const label = getInlineText(readInlineSource(title));
  const color = tone ? TONE_APPEARANCES[tone].color : undefined;
  const hasBody = row.nextSharedCount === row.frames.length;
  return (
    <PassageView
      passage={row.passage}
      isFlush
      control={{
        'aria-label': appendNoteLabel(label, containsNote),
        'aria-expanded': isOpen,
        onPress: () => setDisclosureOpen(rowStore, nodeKey, !isOpen),
      }}
      style={[BOX_CONTROL_STYLE, styles.header, hasBody && styles.openHeader]}
    >
      {tone && <ToneIcon tone={tone} />}
      <View style={styles.text}>
        <InlineText source={title} variant="compactTitle" color={color} />
        {description && <InlineText source={description} variant="secondary" />}
      </View>
      {containsNote && <NoteDot />}
      <Icon
        name={isOpen ? 'chevronUp' : 'chevronDown'}
        color={color ?? 'onSurfaceVariant'}
        size={20}
      />
    </PassageView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.touchTarget,
  },
  openHeader: { marginBottom: -space.xs },
  text: { flex: 1 },
});
