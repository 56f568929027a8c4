import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import { fonts } from '../theme';
import { formatLineRange } from './lineRange';
import type { LineRange } from './types';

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
