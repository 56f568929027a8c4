import { Pressable, StyleSheet, View } from 'react-native';
import { createStyleHook, layout, radius } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown in place of `label`, which stays the accessible name. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                ]}
              >
                {segment.icon ? (
                  <Icon name={segment.icon} color={color} size={18} />
                ) : (
                  <AppText
                    variant="label"
                    color={color}
                    maxFontSizeMultiplier={layout.maxHeaderFontScale}
                    numberOfLines={1}
                  >
                    {segment.label}
                  </AppText>
                )}
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    group: { flexDirection: 'row', paddingHorizontal: 3 },
    track: {
      position: 'absolute',
      top: 5,
      bottom: 5,
      left: 0,
      right: 0,
      borderRadius: radius.chip,
      backgroundColor: colors.surfaceVariant,
    },
    target: {
      flexGrow: 1,
      minWidth: layout.touchTarget,
      height: layout.touchTarget,
      paddingVertical: 8,
    },
    segment: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: radius.chip - 3,
    },
    pressed: { backgroundColor: colors.pressedOverlay },
    selected: { backgroundColor: colors.selectedSegment },
  }),
);
