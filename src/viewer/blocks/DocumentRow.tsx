import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { ColumnWidthContext } from '../inline/ColumnWidthContext';
import { useLayoutScale } from '../inline/useTextStyle';
import { useRenderEnvironment } from '../rows/RenderContext';
import type { Row } from '../rows/types';
import {
  getColumnWidth,
  layOutFrames,
  MARGIN_END,
  MARGIN_START,
  type FramePart,
} from './frameLayout';
import FrameView from './FrameView';
import { isRowRightToLeft } from './isRowRightToLeft';
import MarginMarkers from './MarginMarkers';
import RowContentView from './RowContentView';

interface DocumentRowProps {
  row: Row;
}

const RIGHT_TO_LEFT_STYLE: ViewStyle = { direction: 'rtl' };

function wrapInFrames(content: ReactNode, parts: FramePart[], row: Row) {
  return parts.reduceRight(
    (children, part) => (
      <FrameView part={part} row={row}>
        {children}
      </FrameView>
    ),
    content,
  );
}

/** One item of the document's list, with its side margins and the gap above it. */
function DocumentRow({ row }: DocumentRowProps) {
  const { rowStore, listWidth } = useRenderEnvironment();
  // A link or footnote definition in a later slice can change the inline content.
  useStore(rowStore, ({ document }) => document.origin.definitions.revision);
  const columnWidth = getColumnWidth(listWidth);
  const { parts, contentWidth } = layOutFrames(
    row,
    columnWidth,
    useLayoutScale(),
  );
  // The gap is inside the frames that continue from the previous row.
  const continuedParts = parts.filter(part => !part.isFirst);
  const openedParts = parts.filter(part => part.isFirst);
  const content = wrapInFrames(
    <View style={{ paddingTop: row.gap }}>
      {wrapInFrames(<RowContentView row={row} />, openedParts, row)}
    </View>,
    continuedParts,
    row,
  );
  return (
    <MarginMarkers
      row={row}
      style={[styles.row, { width: columnWidth + MARGIN_START + MARGIN_END }]}
    >
      <ColumnWidthContext value={contentWidth}>
        {isRowRightToLeft(row) ? (
          <View style={RIGHT_TO_LEFT_STYLE}>{content}</View>
        ) : (
          content
        )}
      </ColumnWidthContext>
    </MarginMarkers>
  );
}

export default memo(DocumentRow);

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    paddingLeft: MARGIN_START,
    paddingRight: MARGIN_END,
  },
});
