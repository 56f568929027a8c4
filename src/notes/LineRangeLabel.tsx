import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import type { LineRange } from '../database/entities';
import { fonts } from '../theme';
import { formatLineRange } from './lineRange';

interface LineRangeLabelProps {
  range: LineRange;
}

export default function LineRangeLabel({ range }: LineRangeLabelProps) {
  return (
    <AppText variant="code" color="primary" style={styles.label}>
      {formatLineRange(range)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.monoSemibold },
});
