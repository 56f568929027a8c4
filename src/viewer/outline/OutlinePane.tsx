import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import SectionLabel from '../../components/SectionLabel';
import { useListPadding } from '../../components/useListPadding';
import { space } from '../../theme';
import { OUTLINE_PANE_WIDTH } from '../useViewerLayout';
import type { OutlineEntry } from './listHeadings';
import { useOutlineList, type OutlineSource } from './useOutlineList';

interface OutlinePaneProps {
  source: OutlineSource;
}

/** The outline beside the document. It follows the current heading. */
export default function OutlinePane({ source }: OutlinePaneProps) {
  const listRef = useRef<FlatList<OutlineEntry>>(null);
  const { listProps, currentIndex, emptyMessage } = useOutlineList(source, {
    isCompact: true,
  });
  const hasHeadings = listProps.data.length > 0;
  const { paddingBottom } = useListPadding();
  // Centring a row needs the list's height.
  const [listHeight, setListHeight] = useState(0);

  useEffect(() => {
    if (listHeight > 0 && hasHeadings) {
      listRef.current?.scrollToIndex({
        index: currentIndex,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [currentIndex, hasHeadings, listHeight]);

  return (
    <View role="navigation" aria-label="Outline" style={styles.pane}>
      <View style={styles.label}>
        <SectionLabel>On this page</SectionLabel>
      </View>
      {emptyMessage}
      <FlatList
        ref={listRef}
        {...listProps}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { width: OUTLINE_PANE_WIDTH, paddingEnd: space.lg },
  label: { paddingStart: space.xs, paddingTop: space.sm },
});
