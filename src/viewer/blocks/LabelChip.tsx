import { StyleSheet, View } from 'react-native';
import type { CalloutTone } from '../../documents/components/models';
import { radius, space, useTheme } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { getBadgeColors } from '../inline/toneAppearances';

interface LabelChipProps {
  label: string;
  tone?: CalloutTone | null;
}

export default function LabelChip({ label, tone = null }: LabelChipProps) {
  const { colors } = useTheme();
  const { color, fill } = getBadgeColors(tone);
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <DocumentText variant="chip" color={color}>
        {label}
      </DocumentText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
