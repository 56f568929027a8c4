import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useBackHandler } from '../../components/useBackHandler';
import { useServices } from '../../context/ServicesContext';
import type { LineRange } from '../../database/entities';
import { formatLineRange } from '../../notes/lineRange';
import { fonts, space } from '../../theme';
import BottomBar from '../controls/BottomBar';

interface SelectionBarProps {
  range: LineRange;
  confirmLabel: string;
  onConfirm: () => void;
  onCopy: () => void;
  onCopyLocation: () => void;
  /** Must be stable, because Android's Back calls it too. */
  onCancel: () => void;
}

export default function SelectionBar({
  range,
  confirmLabel,
  onConfirm,
  onCopy,
  onCopyLocation,
  onCancel,
}: SelectionBarProps) {
  const { desktop } = useServices();
  useBackHandler(true, onCancel);
  // The keyboard of the find bar would cover this bar.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BottomBar label="Selection">
      <View style={styles.summary}>
        <IconButton icon="close" label="Cancel selection" onPress={onCancel} />
        <View style={styles.texts}>
          <AppText aria-live="polite" style={styles.range}>
            {formatLineRange(range)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {desktop ? 'Click to extend' : 'Tap to extend'}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {desktop && (
          <Button
            variant="text"
            label="Copy path and line"
            onPress={onCopyLocation}
          />
        )}
        <IconButton icon="copy" label="Copy selection" onPress={onCopy} />
        <Button
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.confirmButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
  },
  texts: { flexShrink: 1 },
  range: { fontFamily: fonts.monoSemibold },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    marginStart: 'auto',
    paddingEnd: space.sm,
  },
  confirmButton: { paddingHorizontal: space.lg },
});
