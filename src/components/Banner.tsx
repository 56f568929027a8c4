import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, space, useTheme } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  /** A text button. It wraps below the message when the row is narrow. */
  children?: ReactNode;
}

/** At the default font scale, a narrower message moves the button below it. */
const MIN_MESSAGE_WIDTH = 200;

/** A notice that stays in the layout while its condition holds. */
export default function Banner({
  icon,
  message,
  tone = 'neutral',
  style,
  children,
}: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <View
        style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon name={icon} color={content} size={18} />
        <AppText variant="caption" aria-live="polite" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingEnd: space.xs,
    borderRadius: radius.block,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.md,
    padding: space.md,
  },
  message: { flex: 1 },
});
