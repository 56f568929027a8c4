import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import {
  createStyleHook,
  fonts,
  layout,
  radius,
  space,
  useTheme,
} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible label, also shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces the search icon, for example with a Back button. */
  leading?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export default function SearchField({
  label,
  leading,
  ...inputProps
}: SearchFieldProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {leading ?? (
        <View style={styles.icon}>
          <Icon name="search" color="onSurfaceVariant" size={20} />
        </View>
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label="Clear"
          size={20}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    icon: { paddingHorizontal: space.md },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: layout.touchTarget,
      padding: 0,
      paddingEnd: space.md,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.onSurface,
    },
  }),
);
