import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { createStyleHook, space } from '../../theme';
import { useOutlineList, type OutlineSource } from './useOutlineList';

interface OutlineSheetProps {
  source: OutlineSource;
  onClose: () => void;
}

export default function OutlineSheet({ source, onClose }: OutlineSheetProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const isMotionReduced = useReducedMotion();
  // The sheet holds its list at the top until it has slid in.
  const [isOpen, setIsOpen] = useState(false);
  const { listProps, currentIndex, emptyMessage } = useOutlineList(source, {
    onJump: onClose,
  });

  useEffect(() => {
    if (isOpen && currentIndex > 0) {
      listRef.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.4,
        animated: !isMotionReduced,
      });
    }
  }, [isOpen, currentIndex, isMotionReduced]);

  return (
    <Sheet label="Outline" onOpen={() => setIsOpen(true)} onClose={onClose}>
      <BottomSheetFlatList
        ref={listRef}
        {...listProps}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              On this page
            </AppText>
            <Button variant="text" label="Done" onPress={onClose} />
          </View>
        }
        ListFooterComponent={emptyMessage || undefined}
        stickyHeaderIndices={[0]}
        contentContainerStyle={{
          paddingHorizontal: space.sm,
          paddingBottom: bottom + space.lg,
        }}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: space.md,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
  }),
);
