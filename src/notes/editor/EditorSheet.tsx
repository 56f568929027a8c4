import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import { space } from '../../theme';

interface EditorSheetProps extends ComponentProps<typeof Sheet> {
  /** Shown at the end of the title's row. */
  trailing?: ReactNode;
}

/** A sheet whose title is its `label`, above content that scrolls. */
export default function EditorSheet({
  trailing,
  children,
  ...sheetProps
}: EditorSheetProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Sheet {...sheetProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: bottom + space.md }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {sheetProps.label}
            </AppText>
            {trailing}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: 20 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
