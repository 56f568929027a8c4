import { StyleSheet, View } from 'react-native';
import type { Graphic } from '../services/sandbox';
import { useTheme } from '../theme';
import GraphicView from './GraphicView';
import { limitScale } from './limitScale';

interface FittedGraphicProps {
  graphic: Graphic;
  /** The scale at which it is drawn when the column is wide enough. */
  maxScale: number;
}

/** Shrinks a graphic to the width of its parent, with no measuring pass. */
export default function FittedGraphic({
  graphic,
  maxScale,
}: FittedGraphicProps) {
  const { colors } = useTheme();
  const maxWidth = graphic.width * limitScale(graphic, maxScale);
  const aspectRatio = graphic.width / graphic.height;
  return (
    <View style={[styles.column, { maxWidth }]}>
      <View style={{ aspectRatio }}>
        <View style={StyleSheet.absoluteFill}>
          <GraphicView graphic={graphic} color={colors.onSurface} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%' },
});
