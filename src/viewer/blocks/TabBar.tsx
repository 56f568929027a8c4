import { useRef, type ComponentRef } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useBlockScope } from '../rows/BlockContext';
import { useRenderEnvironment } from '../rows/RenderContext';
import { selectTab } from '../rows/rowStore';
import type { TabGroup } from '../rows/types';
import TabButton from './TabButton';

interface TabBarProps {
  tabs: TabGroup;
}

export default function TabBar({ tabs }: TabBarProps) {
  const { rowStore } = useRenderEnvironment();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { columnWidth } = useBlockScope();
  const { key, model, relPath, selectedIndex } = tabs;

  function scrollToTab({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = Math.max(0, layout.x + (layout.width - columnWidth) / 2);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      key={key}
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
    >
      {model.tabs.map((tab, index) => (
        <TabButton
          key={index}
          tab={tab}
          relPath={relPath}
          isSelected={index === selectedIndex}
          onPress={() => selectTab(rowStore, tabs, index)}
          onLayout={event => index === selectedIndex && scrollToTab(event)}
        />
      ))}
    </ScrollView>
  );
}
