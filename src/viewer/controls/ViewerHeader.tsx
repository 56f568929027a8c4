import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Header from '../../components/Header';
import SegmentedControl from '../../components/SegmentedControl';
import { space } from '../../theme';
import type { ViewMode } from '../document/useDocumentView';

const MODE_SEGMENTS = [
  { value: 'rendered', label: 'Rendered' },
  { value: 'source', label: 'Source' },
] as const;

interface ViewerHeaderProps {
  title: string;
  subtitle: string | undefined;
  /** Null hides the toggle, for a document that has at most one mode. */
  mode: ViewMode | null;
  onModeChange: (mode: ViewMode) => void;
  leading: ReactNode;
  children: ReactNode;
}

export default function ViewerHeader({
  title,
  subtitle,
  mode,
  onModeChange,
  leading,
  children,
}: ViewerHeaderProps) {
  return (
    <Header title={title} subtitle={subtitle} leading={leading}>
      {children}
      {mode && (
        <View style={styles.toggle}>
          <SegmentedControl
            label="View mode"
            segments={MODE_SEGMENTS}
            value={mode}
            onChange={onModeChange}
          />
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({ toggle: { marginEnd: space.sm } });
