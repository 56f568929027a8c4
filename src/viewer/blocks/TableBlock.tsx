import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { BlockNode } from '../../documents/types';
import { createStyleHook, space } from '../../theme';
import { useLayoutScale } from '../inline/useTextStyle';
import { BlockContext, useBlockScope } from '../rows/BlockContext';
import { getInnerPassage } from '../rows/findRow';
import type { Passage } from '../rows/marks';
import { useRenderEnvironment } from '../rows/RenderContext';
import type { RowOfType } from '../rows/types';
import {
  CELL_PADDING,
  getCellWidths,
  getColumnWidths,
  sumWidths,
} from './columnWidths';
import { isRowRightToLeft } from './isRowRightToLeft';
import PassageView from './PassageView';
import { renderCellBlocks } from './renderCellBlocks';
import SyncedScrollView from './SyncedScrollView';
import { useBoxEdges } from './useBoxEdges';
import { useMatchScroll } from './useMatchScroll';

interface TableBlockProps {
  row: RowOfType<'table'>;
}

const BORDER_WIDTH = 1;

function isHeaderCell(cell: BlockNode): boolean {
  return cell.type === 'tableCell' && cell.isHeader;
}

function containsBlock(node: BlockNode, key: string | undefined): boolean {
  return (
    node.key === key || node.children.some(child => containsBlock(child, key))
  );
}

export default function TableBlock({ row }: TableBlockProps) {
  const styles = useStyles();
  const layoutScale = useLayoutScale();
  const scope = useBlockScope();
  const availableWidth = scope.columnWidth - 2 * BORDER_WIDTH;
  const { node, chunk } = row;
  const edges = useBoxEdges(chunk.isFirst, chunk.isLast);
  const columnWidths = useMemo(
    () => getColumnWidths(row.node, availableWidth, layoutScale),
    [row, availableWidth, layoutScale],
  );
  const overflowWidth = sumWidths(columnWidths) - availableWidth;
  const hasHiddenColumns = useStore(
    useRenderEnvironment().rowStore.getState().scrollOffsets,
    offsets => (offsets[chunk.blockKey] ?? 0) < overflowWidth - CELL_PADDING,
  );
  const tableRows = node.children.slice(chunk.startIndex, chunk.endIndex);

  useMatchScroll(row, sumWidths(columnWidths), ({ current }) => {
    const hasMatch = (block: BlockNode) =>
      containsBlock(block, current?.blockKey);
    const tableRow = tableRows.find(hasMatch);
    if (!tableRow) {
      return null;
    }
    const cellWidths = getCellWidths(tableRow, columnWidths);
    const cellIndex = tableRow.children.findIndex(hasMatch);
    return {
      start: sumWidths(cellWidths.slice(0, cellIndex)),
      end: sumWidths(cellWidths.slice(0, cellIndex + 1)),
    };
  });

  function renderCells(tableRow: BlockNode, passage: Passage) {
    const cellWidths = getCellWidths(tableRow, columnWidths);
    return tableRow.children.map((cell, index) => {
      const width = cellWidths[index] ?? 0;
      return (
        <View key={index} role="cell" style={[styles.cell, { width }]}>
          <BlockContext
            value={{ ...scope, passage, columnWidth: width - 2 * CELL_PADDING }}
          >
            {renderCellBlocks(cell.children, {
              variant: isHeaderCell(cell) ? 'headerCell' : 'cell',
              alignment: cell.type === 'tableCell' ? cell.alignment : null,
            })}
          </BlockContext>
        </View>
      );
    });
  }

  function renderRow(tableRow: BlockNode, index: number) {
    const passage = getInnerPassage(row, tableRow.startLine, tableRow.endLine);
    return (
      <PassageView
        key={index}
        passage={passage}
        isFlush
        style={[
          styles.row,
          chunk.startIndex + index > 0 && styles.dividedRow,
          tableRow.children.every(isHeaderCell) && styles.headerRow,
        ]}
      >
        {renderCells(tableRow, passage)}
      </PassageView>
    );
  }

  return (
    <View role="table" style={[edges, styles.table]}>
      <SyncedScrollView chunk={chunk}>
        {tableRows.map(renderRow)}
      </SyncedScrollView>
      {hasHiddenColumns && !isRowRightToLeft(row) && (
        <View style={styles.edgeShadow} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    table: { overflow: 'hidden' },
    edgeShadow: {
      position: 'absolute',
      top: -space.xl,
      bottom: -space.xl,
      right: -space.sm,
      width: space.sm,
      boxShadow: `0 0 14px 0 ${colors.outline}`,
      pointerEvents: 'none',
    },
    row: { flexDirection: 'row' },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
    headerRow: { backgroundColor: colors.surfaceVariant },
    cell: {
      gap: space.xs,
      paddingHorizontal: CELL_PADDING,
      paddingVertical: 9,
    },
  }),
);
