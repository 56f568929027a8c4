import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import DocumentRow from '../blocks/DocumentRow';
import type { ParseSession } from '../document/ParseSession';
import type { ModeViewProps } from '../document/viewProps';
import DocumentList from '../list/DocumentList';
import type { DocumentPosition } from '../position/positionStore';
import { useRowTarget } from '../position/useRowTarget';
import type { RenderEnvironment } from '../rows/RenderContext';
import type { Row } from '../rows/types';
import RenderProvider from './RenderProvider';
import { getRowPosition, revealPosition } from './rowPositions';

export type FolderEnvironment = Pick<
  RenderEnvironment,
  'folder' | 'documents' | 'resolveImage' | 'onLinkPress'
>;

interface RenderedViewProps extends ModeViewProps {
  session: ParseSession;
  /** Must be memoised: a new value re-renders every mounted row. */
  folderEnvironment: FolderEnvironment;
  listWidth: number;
}

const getRowType = (row: Row) => row.type;

export default function RenderedView({
  session,
  folderEnvironment,
  listWidth,
  controls,
  positionStore,
  textScale,
  layoutKey,
  footer,
}: RenderedViewProps) {
  const { rowStore } = session;
  const rows = useStore(rowStore, state => state.rows);
  const isComplete = useStore(session.status, status => status.isComplete);
  // Partials insert rows, which moves the row of the position.
  const partialCount = useStore(
    session.status,
    status => status.partials?.size ?? 0,
  );
  const findRow = useCallback(
    (position: DocumentPosition) => revealPosition(session, position),
    [session],
  );
  const target = useRowTarget(
    positionStore,
    findRow,
    `${layoutKey}:${partialCount}`,
  );
  const getRow = useCallback((rowIndex: number) => rows[rowIndex], [rows]);
  const lastRow = isComplete ? rows.at(-1) : undefined;
  const renderRow = useCallback(
    (row: Row) => <DocumentRow row={row} isLast={row === lastRow} />,
    [lastRow],
  );
  const environment = useMemo(
    () => ({
      ...folderEnvironment,
      ...controls,
      rowStore,
      textScale,
      listWidth,
    }),
    [folderEnvironment, controls, rowStore, textScale, listWidth],
  );

  if (isComplete && rows.length === 0) {
    return (
      <EmptyState
        icon="fileCode"
        title="Nothing to display"
        message="This file holds only front matter, imports or comments. Switch to Source to read them."
      />
    );
  }
  if (target === null || rows.length === 0) {
    return <LoadingState label="Opening document" />;
  }
  return (
    <RenderProvider environment={environment}>
      <DocumentList
        accessibilityLabel="Rendered document"
        rowCount={rows.length}
        getRow={getRow}
        getRowType={getRowType}
        renderRow={renderRow}
        footer={isComplete ? footer : null}
        target={target}
        onTopRowChange={(row, rowFraction) =>
          positionStore.setState({ position: getRowPosition(row, rowFraction) })
        }
        onProgressChange={progress => positionStore.setState({ progress })}
      />
    </RenderProvider>
  );
}
