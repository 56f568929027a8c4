import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import Touchable from '../components/Touchable';
import { layout } from '../theme';
import FittedGraphic from './FittedGraphic';
import { useZoomView } from './GraphicsContext';
import Placeholder from './Placeholder';
import { useRenderResult } from './useRenderResult';

interface SvgImageProps {
  /** The text of the SVG file. */
  xml: string;
  label: string;
  /** Replaces the image's own width. The column limits both. */
  width?: number;
  onLongPress?: () => void;
}

const PLACEHOLDER_HEIGHT = 144;

export default function SvgImage({
  xml,
  label,
  width,
  onLongPress,
}: SvgImageProps) {
  const openZoomView = useZoomView();
  const { result, placeholderRef } = useRenderResult(
    useMemo(() => ({ kind: 'image', source: xml }), [xml]),
  );

  if (!result) {
    return (
      <Placeholder
        ref={placeholderRef}
        label={label}
        height={Math.min(width ?? Infinity, PLACEHOLDER_HEIGHT)}
      />
    );
  }
  if (result.status === 'failed') {
    return (
      <Banner
        icon="imageOff"
        message={`“${label}” could not be shown. ${result.message}`}
      />
    );
  }

  const [graphic] = result.graphics;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens it on the full screen"
      onPress={() => openZoomView({ kind: 'vector', graphic, label })}
      onLongPress={onLongPress}
      style={styles.button}
    >
      <FittedGraphic
        graphic={graphic}
        maxScale={width === undefined ? 1 : width / graphic.width}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
