import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Overlay from '../components/Overlay';
import { createStyleHook } from '../theme';
import type { ZoomContent } from './GraphicsContext';
import type { Size } from './limitScale';
import { useDiagram } from './useDiagram';
import ZoomCanvas from './ZoomCanvas';

interface ZoomViewProps {
  content: ZoomContent;
  onClose: () => void;
}

interface DiagramCanvasProps {
  label: string;
  source: string;
  size: Size;
}

function DiagramCanvas({ label, source, size }: DiagramCanvasProps) {
  const { result } = useDiagram(source);
  return (
    result?.status === 'rendered' && (
      <ZoomCanvas
        content={{ kind: 'vector', graphic: result.graphics[0], label }}
        size={size}
      />
    )
  );
}

/** A diagram or an image on the full screen. Android's Back button closes it. */
export default function ZoomView({ content, onClose }: ZoomViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<Size | null>(null);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Overlay onDismiss={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.screen, safeAreaPadding]}>
        <Header
          title={content.label}
          leading={<IconButton icon="close" label="Close" onPress={onClose} />}
        />
        <View
          testID="zoom-area"
          style={styles.area}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize({ width: layout.width, height: layout.height })
          }
        >
          {/* The keys fit the content again when the device rotates. */}
          {size &&
            (content.kind === 'diagram' ? (
              <DiagramCanvas key={size.width} {...content} size={size} />
            ) : (
              <ZoomCanvas key={size.width} content={content} size={size} />
            ))}
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.codeBackground },
    area: { flex: 1, overflow: 'hidden' },
  }),
);
