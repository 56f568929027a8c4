import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { getInlineText } from '../../documents/getVisibleText';
import type { Alignment, InlineNode } from '../../documents/types';
import type { Matcher } from '../../search/matcher';
import { space, useTheme, type ColorRole } from '../../theme';
import { splitAtMatches } from '../highlight/splitAtMatches';
import { useBlockScope } from '../rows/BlockContext';
import { readInlineSource } from '../rows/inlineSources';
import type { InlineSource } from '../rows/types';
import BlockImage from './BlockImage';
import FormulaText from './FormulaText';
import { isRightToLeft } from './isRightToLeft';
import { listLeaves } from './listLeaves';
import { usePassageGestures } from './usePassageGestures';
import { renderInlineNodes } from './renderInlineNodes';
import { splitAtImages } from './splitAtImages';
import { getHeadingLevel, type TextVariant } from './textVariants';
import { useMatch } from './useMatch';
import { useTextStyle } from './useTextStyle';

interface InlineTextProps {
  source: InlineSource;
  variant: TextVariant;
  color?: ColorRole;
  alignment?: Alignment | null;
  isHeading?: boolean;
  /** The passage has no other text, so the current match's index refers to this one. */
  isWholePassage?: boolean;
}

const JUSTIFICATIONS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
} as const;

function splitLeaves(
  leaves: InlineNode[],
  matcher: Matcher,
  currentIndex: number | 'all' | null,
) {
  const texts = leaves.map(leaf => getInlineText([leaf]));
  const segments = splitAtMatches(texts, matcher, currentIndex);
  return new Map(leaves.map((leaf, index) => [leaf, segments[index] ?? []]));
}

/** Returns the index of the current match in `source`, or 'all' when only its passage is known. */
function getCurrentMatch(
  { currentIndex, currentBlockKey }: ReturnType<typeof useMatch>,
  source: InlineSource,
  isWholePassage: boolean,
): number | 'all' | null {
  const blockKey = Array.isArray(source) ? '' : source.key;
  if (currentBlockKey !== undefined && blockKey !== '') {
    return blockKey === currentBlockKey ? currentIndex : null;
  }
  return isWholePassage || currentIndex === null ? currentIndex : 'all';
}

/** Inline Markdown, with its images, formulas and matches. */
export default function InlineText({
  source,
  variant,
  color,
  alignment,
  isHeading = false,
  isWholePassage = false,
}: InlineTextProps) {
  const { colors } = useTheme();
  const base = useTextStyle(variant, color);
  const { passage } = useBlockScope();
  const { accessibilityProps } = usePassageGestures(passage);
  const match = useMatch(passage);
  const { matcher } = match;
  const nodes = readInlineSource(source);
  const leaves = listLeaves(nodes);
  const current = getCurrentMatch(match, source, isWholePassage);
  const segmentsByNode = matcher && splitLeaves(leaves, matcher, current);

  function renderText(textNodes: InlineNode[], key?: number) {
    const formulaSources = (
      textNodes === nodes ? leaves : listLeaves(textNodes)
    )
      .filter(leaf => leaf.type === 'inlineMath')
      .map(leaf => leaf.content);
    const isReversed = isRightToLeft(textNodes);
    const textProps: TextProps = {
      ...accessibilityProps,
      ...(isHeading && {
        role: 'heading',
        'aria-level': getHeadingLevel(variant),
      }),
      style: [
        base,
        isReversed && styles.rightToLeft,
        alignment && { textAlign: alignment },
      ],
      children: renderInlineNodes(textNodes, { base, colors, segmentsByNode }),
    };
    return formulaSources.length > 0 ? (
      <FormulaText
        key={key}
        {...textProps}
        formulaSources={formulaSources}
        base={base}
      />
    ) : (
      <Text key={key} {...textProps} />
    );
  }

  if (isHeading || !leaves.some(leaf => leaf.type === 'image')) {
    return renderText(nodes);
  }
  const justifyContent = JUSTIFICATIONS[alignment ?? 'left'];
  return (
    <View style={styles.runs}>
      {splitAtImages(nodes).map((run, index) =>
        run.type === 'text' ? (
          renderText(run.nodes, index)
        ) : (
          <View key={index} style={[styles.images, { justifyContent }]}>
            {run.images.map(image => (
              <BlockImage
                key={image.node.key}
                {...image}
                isBadge={run.images.length > 1 && image.href !== null}
              />
            ))}
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl' },
  runs: { gap: space.sm },
  images: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
});
