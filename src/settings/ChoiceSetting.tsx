import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import SegmentedControl from '../components/SegmentedControl';
import { space } from '../theme';

export default function ChoiceSetting<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.container}>
      <AppText>{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, padding: space.lg, paddingBottom: space.md },
});
