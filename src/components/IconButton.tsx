import { StyleSheet } from 'react-native';
import { layout, radius, type ColorRole } from '../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  size,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
