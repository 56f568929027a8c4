import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import { createStyleHook, layout, radius, space, useTheme } from '../theme';
import type { ZoomImage } from './GraphicsContext';
import GraphicView from './GraphicView';
import { limitScale, type Size } from './limitScale';
import { useZoomGestures } from './useZoomGestures';
import { createZoomBounds } from './zoomTransform';

interface ZoomCanvasProps {
  content: ZoomImage;
  size: Size;
}

const BUTTON_ZOOM_FACTOR = 1.5;
const CONTROLS_HEIGHT = layout.touchTarget + 2 * space.sm;

export default function ZoomCanvas({ content, size }: ZoomCanvasProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const viewport = { ...size, height: size.height - CONTROLS_HEIGHT };
  const bounds = createZoomBounds(
    content.kind === 'vector' ? content.graphic : content,
    viewport,
  );
  const { gesture, animatedStyle, settledZoom, zoomBy } =
    useZoomGestures(bounds);

  // A transform only stretches a view's pixels. To stay sharp, the content is
  // laid out at the settled zoom and scaled back to the fitted size.
  const resolution = limitScale(bounds.content, settledZoom);
  const layerStyle = {
    width: bounds.content.width * resolution,
    height: bounds.content.height * resolution,
    transform: [{ scale: 1 / resolution }],
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={content.label}
          collapsable={false}
          style={viewport}
        >
          <Animated.View style={[styles.centered, animatedStyle]}>
            <View style={layerStyle}>
              {content.kind === 'vector' ? (
                <GraphicView
                  graphic={content.graphic}
                  color={colors.onSurface}
                />
              ) : (
                <Image source={{ uri: content.uri }} style={styles.bitmap} />
              )}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon="zoomOut"
          label="Zoom out"
          disabled={settledZoom <= 1}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <AppText variant="label" aria-live="polite" style={styles.percentage}>
          {`${Math.round(settledZoom * 100)}%`}
        </AppText>
        <IconButton
          icon="zoomIn"
          label="Zoom in"
          disabled={settledZoom >= bounds.maxZoom}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    centered: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    bitmap: { width: '100%', height: '100%' },
    controls: {
      position: 'absolute',
      bottom: space.sm,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    percentage: { minWidth: 48, textAlign: 'center' },
  }),
);
