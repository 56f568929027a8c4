import { useCallback, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MONO_CHARACTER_WIDTH_RATIO, typography } from '../../theme';
import type { ModeViewProps } from '../document/viewProps';
import DocumentList from '../list/DocumentList';
import type { DocumentPosition } from '../position/positionStore';
import { useRowTarget } from '../position/useRowTarget';
import {
  findSourcePosition,
  getSourceRow,
  type SourceIndex,
  type SourceRow,
} from './sourceIndex';
import { findSourceRegions, getRowLanguage } from './sourceRegions';
import SourceRowView from './SourceRowView';

/** The fences of the text after this length are found after the first paint. */
const FIRST_SCAN_LENGTH = 100_000;

interface SourceViewProps extends ModeViewProps {
  relPath: string;
  sourceIndex: SourceIndex;
}

export default function SourceView({
  relPath,
  sourceIndex,
  controls,
  positionStore,
  textScale,
  layoutKey,
  footer,
}: SourceViewProps) {
  const { fontScale } = useWindowDimensions();
  const { text, rowLines } = sourceIndex;
  const scannedText = useDeferredValue(text, text.slice(0, FIRST_SCAN_LENGTH));
  const regions = useMemo(() => findSourceRegions(scannedText), [scannedText]);
  const lastLine = rowLines[rowLines.length - 1] ?? 1;
  const digitWidth =
    MONO_CHARACTER_WIDTH_RATIO *
    typography.code.fontSize *
    textScale *
    fontScale;
  const numberWidth =
    Math.ceil(Math.max(2, String(lastLine).length) * digitWidth) + 1;

  const findRow = useCallback(
    (position: DocumentPosition) => findSourcePosition(sourceIndex, position),
    [sourceIndex],
  );
  // The first render follows the indexing of `text`, which for a long one is a whole task.
  const canMountAtOnce = text.length <= FIRST_SCAN_LENGTH;
  const target = useRowTarget(
    positionStore,
    findRow,
    layoutKey,
    canMountAtOnce,
  );
  const getRow = useCallback(
    (rowIndex: number) => getSourceRow(sourceIndex, rowIndex),
    [sourceIndex],
  );
  const renderRow = useCallback(
    (row: SourceRow) => (
      <SourceRowView
        row={row}
        relPath={relPath}
        language={getRowLanguage(regions, row)}
        isLastLine={row.line === lastLine}
        numberWidth={numberWidth}
        textScale={textScale}
        controls={controls}
      />
    ),
    [relPath, regions, lastLine, numberWidth, textScale, controls],
  );

  return (
    target && (
      <DocumentList
        accessibilityLabel="Source text"
        rowCount={rowLines.length}
        getRow={getRow}
        renderRow={renderRow}
        footer={footer}
        target={target}
        onTopRowChange={({ line, offset, isContinuation }) =>
          positionStore.setState({
            position: isContinuation ? { line, offset } : { line },
          })
        }
        onProgressChange={progress => positionStore.setState({ progress })}
      />
    )
  );
}
