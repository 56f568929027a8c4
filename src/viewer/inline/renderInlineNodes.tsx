import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { AstRenderer, type RenderRules } from 'react-native-markdown-display';
import { getInlineText } from '../../documents/getVisibleText';
import type {
  InlineNode,
  StyledNode,
  TextStyleName,
} from '../../documents/types';
import InlineFormula from '../../graphics/InlineFormula';
import type { Palette } from '../../theme';
import MatchedText from '../highlight/MatchedText';
import type { TextSegment } from '../highlight/splitAtMatches';
import InlineComponent from './InlineComponent';
import InlineImage from './InlineImage';
import InlineLink from './InlineLink';
import { getCodeStyle, getSpanStyle, SMALL_SIZE_RATIO } from './inlineStyles';
import type { ScaledTextStyle } from './useTextStyle';

/** What the rules know about the `<Text>` that holds their output. */
interface InlineRoot {
  base: ScaledTextStyle;
  colors: Palette;
  /** The text of each leaf node, split at the matches. Null without a query. */
  segmentsByNode: ReadonlyMap<InlineNode, TextSegment[]> | null;
}

/** From the parent outwards. */
type Ancestors = [...InlineNode[], InlineRoot & { type: 'root' }];

type InlineRules = {
  [Node in InlineNode as Node['type']]: (
    node: Node,
    children: ReactNode[],
    ancestors: Ancestors,
  ) => ReactNode;
};

/** A longer subscript or superscript stays on the baseline, where it can wrap. */
const MAX_SHIFTED_LENGTH = 12;
const BASELINE_SHIFTS: Partial<Record<TextStyleName, number>> = {
  subscript: 0.25,
  superscript: -0.3,
};

function getRoot(ancestors: Ancestors): InlineRoot {
  return ancestors[ancestors.length - 1] as InlineRoot;
}

function listStyleNames(nodes: readonly Ancestors[number][]): TextStyleName[] {
  return nodes.flatMap(node => (node.type === 'styled' ? node.style : []));
}

function findLinkUrl(ancestors: Ancestors): string | null {
  return ancestors.find(node => node.type === 'link')?.url ?? null;
}

function renderLeafText(node: InlineNode, ancestors: Ancestors): ReactNode {
  const segments = getRoot(ancestors).segmentsByNode?.get(node);
  return segments ? (
    <MatchedText key={node.key} segments={segments} />
  ) : (
    getInlineText([node])
  );
}

function renderCode(node: InlineNode, _: unknown, ancestors: Ancestors) {
  const { base, colors } = getRoot(ancestors);
  const style = getCodeStyle(base, listStyleNames(ancestors), colors);
  return (
    <Text key={node.key} style={style}>
      {renderLeafText(node, ancestors)}
    </Text>
  );
}

function renderStyled(
  node: StyledNode,
  children: ReactNode[],
  ancestors: Ancestors,
) {
  const { base, colors } = getRoot(ancestors);
  const styleNames = listStyleNames([node, ...ancestors]);
  const style = getSpanStyle(node.style, base, styleNames, colors);
  const shift = BASELINE_SHIFTS[node.style];
  if (!shift || getInlineText(node.children).length > MAX_SHIFTED_LENGTH) {
    return (
      <Text key={node.key} style={style}>
        {children}
      </Text>
    );
  }
  // Nested text has no vertical alignment, but a nested view can be moved.
  const transform = [{ translateY: shift * base.fontSize }];
  return (
    <View key={node.key} style={{ transform }}>
      <Text style={[base, style, { lineHeight: base.fontSize }]}>
        {children}
      </Text>
    </View>
  );
}

const INLINE_RULES: InlineRules = {
  text: (node, _, ancestors) => renderLeafText(node, ancestors),
  lineBreak: () => '\n',
  inlineCode: renderCode,
  expression: renderCode,
  styled: renderStyled,
  link: (node, children) => (
    <InlineLink key={node.key} href={node.url}>
      {children}
    </InlineLink>
  ),
  footnoteReference: ({ key, label, number }, _, ancestors) => (
    <InlineLink
      key={key}
      href={`#fn-${encodeURIComponent(label)}`}
      label={`Footnote ${number}`}
      style={{
        fontSize: getRoot(ancestors).base.fontSize * SMALL_SIZE_RATIO,
        textDecorationLine: 'none',
      }}
    >
      [{number}]
    </InlineLink>
  ),
  inlineMath: ({ key, content }, _, ancestors) => {
    const { fontSize, color } = getRoot(ancestors).base;
    return (
      <InlineFormula
        key={key}
        source={content}
        fontSize={fontSize}
        color={color}
      />
    );
  },
  image: (node, _, ancestors) => (
    <InlineImage
      key={node.key}
      node={node}
      href={findLinkUrl(ancestors)}
      base={getRoot(ancestors).base}
    />
  ),
  inlineComponent: (node, children, ancestors) => (
    <InlineComponent key={node.key} node={node} base={getRoot(ancestors).base}>
      {children}
    </InlineComponent>
  ),
};

// The library types its rules for its own tree. It passes ours through unchanged.
const renderer = new AstRenderer(
  {
    ...(INLINE_RULES as unknown as RenderRules),
    root: (_, children) => children,
  },
  {},
);

/** Returns the content of a `<Text>` that has the style `root.base`. */
export function renderInlineNodes(
  nodes: readonly InlineNode[],
  root: InlineRoot,
): ReactNode {
  const [node] = nodes;
  // Most headings and many paragraphs are one run of plain text.
  if (nodes.length === 1 && node?.type === 'text' && !root.segmentsByNode) {
    return getInlineText(nodes);
  }
  return renderer.renderNode({ ...root, type: 'root', children: nodes }, []);
}
