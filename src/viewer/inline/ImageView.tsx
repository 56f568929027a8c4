import { Image, Pressable } from 'react-native';
import { useZoomView } from '../../graphics/GraphicsContext';
import GraphicView from '../../graphics/GraphicView';
import { limitScale } from '../../graphics/limitScale';
import { space, useTheme } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import type { LoadedImage } from './loadImage';
import { usePassageGestures } from './usePassageGestures';

interface ImageViewProps {
  image: LoadedImage;
  label: string;
  href: string | null;
  width: number;
}

/** Rounding the corners of a smaller image, such as a badge, would distort it. */
const MIN_ROUNDED_HEIGHT = 96;

/** A tap follows `href`, or else opens the image on the full screen. */
export default function ImageView({
  image,
  label,
  href,
  width,
}: ImageViewProps) {
  const { colors } = useTheme();
  const openZoomView = useZoomView();
  const { followLink, selectPassage, accessibilityProps } = usePassageGestures(
    useBlockScope().passage,
  );
  const scale = width / Math.max(1, image.width);
  const height = Math.round(image.height * scale);
  const borderRadius = height < MIN_ROUNDED_HEIGHT ? 0 : space.sm;
  return (
    <Pressable
      {...accessibilityProps}
      role={href === null ? 'button' : 'link'}
      aria-label={label}
      accessibilityHint={
        href === null ? 'Opens it on the full screen' : undefined
      }
      onPress={() =>
        href === null ? openZoomView({ ...image, label }) : followLink(href)
      }
      onLongPress={selectPassage}
    >
      {image.kind === 'bitmap' ? (
        <Image
          source={{ uri: image.uri }}
          resizeMode="contain"
          style={{ width, height, borderRadius }}
        />
      ) : (
        <GraphicView
          graphic={image.graphic}
          color={colors.onSurface}
          scale={limitScale(image.graphic, scale)}
        />
      )}
    </Pressable>
  );
}
