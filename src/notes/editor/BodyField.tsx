import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import AppText from '../../components/AppText';
import { createStyleHook, fonts, radius, space, useTheme } from '../../theme';
import { formatCount, formatNumber } from '../../utils/formatCount';
import { getBodyLength, MAX_BODY_LENGTH } from '../noteBody';

/** The library types its ref as the component, but passes the instance. */
type InputRef = ComponentRef<typeof BottomSheetTextInput> & TextInputInstance;

interface BodyFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** The input takes the focus when this becomes true. */
  shouldFocus: boolean;
}

/** Has no `maxLength`, which would silently cut pasted text. */
export default function BodyField({
  shouldFocus,
  ...inputProps
}: BodyFieldProps) {
  const inputRef = useRef<InputRef>(null);
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const bodyLength = getBodyLength(inputProps.value);
  const excessLength = bodyLength - MAX_BODY_LENGTH;
  const isTooLong = excessLength > 0;
  return (
    <View style={styles.field}>
      <BottomSheetTextInput
        {...inputProps}
        ref={inputRef}
        multiline
        disableFullscreenUI
        aria-label="Note"
        placeholder="Write a note"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={styles.input}
      />
      <View style={styles.footer}>
        <AppText
          variant="caption"
          color="error"
          aria-live="polite"
          style={styles.error}
        >
          {isTooLong && `Too long by ${formatCount(excessLength, 'character')}`}
        </AppText>
        <AppText
          variant="caption"
          color={isTooLong ? 'error' : 'onSurfaceVariant'}
        >
          {`${formatNumber(bodyLength)} / ${formatNumber(MAX_BODY_LENGTH)}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      minHeight: 112,
      maxHeight: 180,
      padding: 14,
      // iOS ignores `padding` at the top of a multiline input.
      paddingTop: 14,
      borderRadius: radius.block,
      backgroundColor: colors.surfaceVariant,
      color: colors.onSurface,
      fontFamily: fonts.regular,
      fontSize: 16,
      textAlignVertical: 'top',
    },
    footer: {
      flexDirection: 'row',
      gap: space.sm,
      paddingHorizontal: space.xs,
    },
    error: { flex: 1 },
  }),
);
