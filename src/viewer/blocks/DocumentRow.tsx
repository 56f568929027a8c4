import { memo, useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useLayoutScale } from '../inline/useTextStyle';
import {
  BlockContext,
  type MarkersHandle,
  type ViewHandle,
} from '../rows/BlockContext';
import { NotesContext, useRenderEnvironment } from '../rows/RenderContext';
import type { Row } from '../rows/types';
import {
  getColumnWidth,
  layOutFrames,
  MARGIN_END,
  MARGIN_START,
  type FramePart,
} from './frameLayout';
import { isRowRightToLeft } from './isRowRightToLeft';
import MarginMarkers from './MarginMarkers';
import { isAfterRow, startsInRow } from './markerLayout';
import { renderFrame } from './renderFrame';
import { renderRowContent } from './renderRowContent';

interface DocumentRowProps {
  row: Row;
  /** The last row also marks the stale notes whose lines are past the end. */
  isLast: boolean;
}

const RIGHT_TO_LEFT_STYLE: ViewStyle = { direction: 'rtl' };

function wrapInFrames(content: ReactNode, parts: FramePart[], row: Row) {
  return parts.reduceRight(
    (children, part) => renderFrame(part, row, children),
    content,
  );
}

/** The gap above a row is inside the frames that continue from the previous row. */
function renderWithInnerGap(row: Row, parts: FramePart[]) {
  const continuedParts = parts.filter(part => !part.isFirst);
  const openedParts = parts.filter(part => part.isFirst);
  return wrapInFrames(
    <View style={{ paddingTop: row.gap }}>
      {wrapInFrames(renderRowContent(row), openedParts, row)}
    </View>,
    continuedParts,
    row,
  );
}

/** One item of the document's list, with its side margins and the gap above it. */
function DocumentRow({ row, isLast }: DocumentRowProps) {
  const { rowStore, listWidth } = useRenderEnvironment();
  const columnWidth = getColumnWidth(listWidth);
  const { parts, contentWidth } = layOutFrames(
    row,
    columnWidth,
    useLayoutScale(),
  );
  const containerRef = useRef<ViewHandle>(null);
  const markersRef = useRef<MarkersHandle>(null);
  const notes = useContext(NotesContext).filter(
    note =>
      startsInRow(row, note) ||
      (isLast &&
        note.relPath === rowStore.getState().document.origin.relPath &&
        isAfterRow(row, note)),
  );
  const continuesFrame = parts.some(part => !part.isFirst);
  const content = continuesFrame
    ? renderWithInnerGap(row, parts)
    : wrapInFrames(renderRowContent(row), parts, row);
  const size = {
    width: columnWidth + MARGIN_START + MARGIN_END,
    paddingTop: continuesFrame ? 0 : row.gap,
  };
  return (
    <View ref={containerRef} collapsable={false} style={[styles.row, size]}>
      <BlockContext
        value={{ passage: row.passage, columnWidth: contentWidth, markersRef }}
      >
        {isRowRightToLeft(row) ? (
          <View style={RIGHT_TO_LEFT_STYLE}>{content}</View>
        ) : (
          content
        )}
      </BlockContext>
      {notes.length > 0 && (
        <MarginMarkers
          key={row.key}
          ref={markersRef}
          containerRef={containerRef}
          notes={notes}
          defaultTop={row.gap}
        />
      )}
    </View>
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
