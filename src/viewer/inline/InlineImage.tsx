import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import type { ImageNode } from '../../documents/types';
import { createStyleHook, fonts } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import ImageView from './ImageView';
import { BASELINE_SHIFT_RATIO } from './InlineIcon';
import { SMALL_SIZE_RATIO } from './inlineStyles';
import { usePassageGestures } from './usePassageGestures';
import { useImage } from './useImage';
import type { ScaledTextStyle } from './useTextStyle';

interface InlineImageProps {
  node: ImageNode;
  href: string | null;
  base: ScaledTextStyle;
}

/** The height in font sizes that fits the line height of every text variant. */
const HEIGHT_RATIO = 1.2;

/** An image within a line of text, such as a badge, at the height of that line. */
export default function InlineImage({ node, href, base }: InlineImageProps) {
  const styles = useStyles();
  const { columnWidth, passage } = useBlockScope();
  const state = useImage(node);
  const { selectPassage } = usePassageGestures(passage);
  const label = node.alt || 'Image';
  const height = base.fontSize * PixelRatio.getFontScale() * HEIGHT_RATIO;
  const transform = [{ translateY: height * BASELINE_SHIFT_RATIO }];

  switch (state.status) {
    case 'hidden':
      return null;
    case 'loading':
      return <View style={{ width: height, height }} />;
    case 'notice':
      return (
        <Text
          role={state.onPress && 'button'}
          onPress={state.onPress}
          onLongPress={selectPassage}
          style={[
            styles.notice,
            { fontSize: base.fontSize * SMALL_SIZE_RATIO },
          ]}
        >
          {`\u00a0${label} · `}
          <Text style={state.onPress && styles.action}>{state.message}</Text>
          {'\u00a0'}
        </Text>
      );
    case 'loaded': {
      const { image } = state;
      const width = Math.min(
        columnWidth,
        (height * image.width) / image.height,
      );
      return (
        <View style={{ transform }}>
          <ImageView image={image} label={label} href={href} width={width} />
        </View>
      );
    }
  }
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    notice: {
      fontFamily: fonts.medium,
      fontStyle: 'normal',
      textDecorationLine: 'none',
      color: colors.onSurfaceVariant,
      backgroundColor: colors.surfaceVariant,
    },
    action: { color: colors.primary },
  }),
);
