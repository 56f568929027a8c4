import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRenderEnvironment } from '../rows/RenderContext';
import type { Chunk } from '../rows/types';

interface SyncedScrollViewProps {
  chunk: Chunk;
  children: ReactNode;
}

/** Scrolls horizontally, at one offset for all chunks of a block. */
export default function SyncedScrollView({
  chunk: { blockKey, isLast },
  children,
}: SyncedScrollViewProps) {
  const { scrollOffsets } = useRenderEnvironment().rowStore.getState();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetRef = useRef(0);
  // A view that follows another must not publish its own, lagging offset.
  const isFollowingRef = useRef(false);

  useEffect(() => {
    function applyOffset(offsets: Record<string, number>) {
      const offset = offsets[blockKey] ?? 0;
      if (offset !== offsetRef.current) {
        offsetRef.current = offset;
        isFollowingRef.current = true;
        scrollViewRef.current?.scrollTo({ x: offset, animated: false });
      }
    }
    applyOffset(scrollOffsets.getState());
    return scrollOffsets.subscribe(applyOffset);
  }, [scrollOffsets, blockKey]);

  const stopFollowing = () => {
    isFollowingRef.current = false;
  };
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={isLast}
      scrollEventThrottle={16}
      onTouchStart={stopFollowing}
      onPointerMove={stopFollowing}
      onScroll={({ nativeEvent }) => {
        if (!isFollowingRef.current) {
          offsetRef.current = nativeEvent.contentOffset.x;
          scrollOffsets.setState({ [blockKey]: offsetRef.current });
        }
      }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexDirection: 'column' },
});
