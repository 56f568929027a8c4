import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sheet from '../../components/Sheet';
import { space } from '../../theme';
import { useOutlineList, type OutlineSource } from './useOutlineList';

/** The number of headings that show above the current one. */
const CONTEXT_ROW_COUNT = 3;

interface OutlineSheetProps {
  source: OutlineSource;
  onClose: () => void;
}

export default function OutlineSheet({ source, onClose }: OutlineSheetProps) {
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { listProps, currentIndex, rowHeight } = useOutlineList(source, {
    onJump: onClose,
  });
  // FlatList leaves the rows above an index that it cannot scroll to blank.
  const maxIndex = listProps.data.length - Math.ceil(height / rowHeight);
  const [initialIndex] = useState(
    Math.max(0, Math.min(currentIndex - CONTEXT_ROW_COUNT, maxIndex)),
  );
  return (
    <Sheet label="Outline" onClose={onClose}>
      <BottomSheetFlatList
        {...listProps}
        initialScrollIndex={initialIndex}
        contentContainerStyle={{
          paddingHorizontal: space.md,
          paddingBottom: bottom + space.lg,
        }}
      />
    </Sheet>
  );
}
