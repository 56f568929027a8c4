import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { DIAGRAM_FONT_SIZE } from '../services/sandbox';
import { createStyleHook, radius, space } from '../theme';
import { describeGraphic } from './describeGraphic';
import FittedGraphic from './FittedGraphic';
import { useZoomView } from './GraphicsContext';
import Placeholder from './Placeholder';
import RenderErrorBox from './RenderErrorBox';
import { useDiagram } from './useDiagram';

interface DiagramProps {
  /** The text of a Mermaid fence. */
  source: string;
  /** The size of the document's body text. */
  fontSize: number;
  onLongPress?: () => void;
}

const LABEL_SIZE_RATIO = 0.875;

/** The height of the placeholder, and so the least height of the card. */
const MIN_HEIGHT = 144;

export default function Diagram({
  source,
  fontSize,
  onLongPress,
}: DiagramProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const openZoomView = useZoomView();
  const { result, placeholderRef } = useDiagram(source);

  if (!result) {
    return (
      <Placeholder
        ref={placeholderRef}
        label="Drawing diagram"
        height={MIN_HEIGHT}
      />
    );
  }
  if (result.status === 'failed') {
    return (
      <RenderErrorBox
        title="Diagram could not be rendered"
        message={result.message}
        source={source}
        fontSize={fontSize}
      />
    );
  }

  const [graphic] = result.graphics;
  const labelSize = fontSize * fontScale * LABEL_SIZE_RATIO;
  return (
    <Touchable
      aria-label={describeGraphic('Diagram', graphic)}
      accessibilityHint="Opens it on the full screen"
      onPress={() =>
        openZoomView({ kind: 'diagram', source, label: 'Diagram' })
      }
      onLongPress={onLongPress}
      style={styles.card}
    >
      <FittedGraphic
        graphic={graphic}
        maxScale={labelSize / DIAGRAM_FONT_SIZE}
      />
      <View style={styles.expandIcon}>
        <Icon name="expand" color="onSurfaceVariant" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: {
      minHeight: MIN_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      paddingVertical: space.xl,
      borderRadius: radius.block,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.codeBackground,
    },
    expandIcon: { position: 'absolute', top: 10, right: 10 },
  }),
);
