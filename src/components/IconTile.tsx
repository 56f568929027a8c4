import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import Icon, { type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconTile({
  icon,
  tone = 'primary',
  size = 48,
}: IconTileProps) {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <Icon name={icon} color={content} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
