import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export default function Badge({ label, tone, icon }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} color={content} size={13} />}
      <AppText variant="label" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
