import {
  createElement,
  memo,
  type ElementType,
  type ReactElement,
} from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Image,
  Line,
  LinearGradient,
  Mask,
  Path,
  Pattern,
  Polygon,
  Polyline,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import type { Graphic, SvgNode, SvgTag } from '../services/sandbox';

interface GraphicViewProps {
  graphic: Graphic;
  /** The colour of the parts that have none of their own. */
  color: string;
  /** In dp for each unit. Without it, the graphic fills its parent. */
  scale?: number;
  /** The margin around the graphic, in its units, for parts that reach outside. */
  overhang?: number;
}

const COMPONENTS_BY_TAG: Record<SvgTag, ElementType> = {
  circle: Circle,
  clipPath: ClipPath,
  defs: Defs,
  ellipse: Ellipse,
  g: G,
  image: Image,
  line: Line,
  linearGradient: LinearGradient,
  mask: Mask,
  path: Path,
  pattern: Pattern,
  polygon: Polygon,
  polyline: Polyline,
  radialGradient: RadialGradient,
  rect: Rect,
  stop: Stop,
  text: Text,
};

function createSvgElement(node: SvgNode, index: number): ReactElement {
  return createElement(
    COMPONENTS_BY_TAG[node.tag],
    { ...node.props, key: index },
    node.text ?? node.children?.map(createSvgElement),
  );
}

function getViewport({ graphic, scale, overhang = 0 }: GraphicViewProps) {
  if (scale === undefined) {
    const viewBox = `0 0 ${graphic.width} ${graphic.height}`;
    return { width: '100%', height: '100%', viewBox };
  }
  // The native view truncates its size to whole dp.
  const width = Math.ceil((graphic.width + 2 * overhang) * scale);
  const height = Math.ceil((graphic.height + 2 * overhang) * scale);
  const viewBox = `${-overhang} ${-overhang} ${width / scale} ${height / scale}`;
  return { width, height, viewBox };
}

function GraphicView(props: GraphicViewProps) {
  const { graphic, color } = props;
  return (
    <Svg {...getViewport(props)} color={color} pointerEvents="none" aria-hidden>
      {graphic.nodes.map(createSvgElement)}
    </Svg>
  );
}

export default memo(GraphicView);
