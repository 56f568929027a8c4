import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import InlineText from '../inline/InlineText';
import { TONE_APPEARANCES } from '../inline/toneAppearances';
import type { RowOfType } from '../rows/types';
import PassageView from './PassageView';
import ToneIcon from './ToneIcon';

interface CalloutTitleProps {
  row: RowOfType<'calloutTitle'>;
}

export default function CalloutTitle({ row }: CalloutTitleProps) {
  return (
    <PassageView passage={row.passage} style={styles.header}>
      <ToneIcon tone={row.tone} />
      <View style={styles.title}>
        <InlineText
          source={row.title}
          variant="compactTitle"
          color={TONE_APPEARANCES[row.tone].color}
        />
      </View>
    </PassageView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.sm },
  title: { flex: 1 },
});
