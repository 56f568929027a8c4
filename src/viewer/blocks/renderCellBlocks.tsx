import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVisibleText } from '../../documents/getVisibleText';
import type { Alignment, BlockNode } from '../../documents/types';
import { space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import InlineText from '../inline/InlineText';
import type { TextVariant } from '../inline/textVariants';
import { createComponentSource } from '../rows/inlineSources';

interface CellTextProps {
  variant: TextVariant;
  alignment: Alignment | null;
}

/** A table cell is too narrow for frames, so its blocks are text. */
export function renderCellBlocks(
  blocks: readonly BlockNode[],
  textProps: CellTextProps,
): ReactNode[] {
  return blocks.map(block => {
    const { key, children } = block;
    switch (block.type) {
      case 'paragraph':
      case 'heading':
        return <InlineText key={key} source={block} {...textProps} />;
      case 'component': {
        const source = createComponentSource(block);
        return <InlineText key={key} source={source} {...textProps} />;
      }
      case 'code':
      case 'math':
      case 'diagram':
        return (
          <DocumentText key={key} variant="code">
            {getVisibleText(block)}
          </DocumentText>
        );
      case 'listItem':
        return (
          <View key={key} style={styles.listItem}>
            <DocumentText variant={textProps.variant}>
              {block.ordinal === null ? '•' : `${block.ordinal}.`}
            </DocumentText>
            <View style={styles.listItemContent}>
              {renderCellBlocks(children, textProps)}
            </View>
          </View>
        );
      default:
        return renderCellBlocks(children, textProps);
    }
  });
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: space.xs },
  listItemContent: { flex: 1 },
});
