import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { MAX_RENDERED_BYTES, MEGABYTE } from '../../directories/readText';
import { useSettings } from '../../settings/useSettings';
import { space } from '../../theme';
import PageFooter from '../navigation/PageFooter';
import type { FolderLinks } from '../navigation/useFolderLinks';
import RenderedView from '../rendered/RenderedView';
import SourceView from '../source/SourceView';
import ReadErrorState from './ReadErrorState';
import type { DocumentView } from './useDocumentView';
import type { PassageControls } from './viewProps';

interface DocumentBodyProps {
  view: DocumentView;
  links: FolderLinks;
  controls: PassageControls;
  width: number;
  /** Must be stable. */
  onOpenDocument: (relPath: string) => void;
  onBack: () => void;
}

/** The document in its current mode, or its loading, empty or error state. */
export default function DocumentBody({
  view,
  links: { folderEnvironment, previous, next },
  controls,
  width,
  onOpenDocument,
  onBack,
}: DocumentBodyProps) {
  const { error, text, session, sourceIndex, positionStore } = view;
  const textScale = useSettings().textScale / 100;
  const { fontScale } = useWindowDimensions();
  const footer = useMemo(
    () => (
      <PageFooter
        previous={previous}
        next={next}
        onOpenDocument={onOpenDocument}
      />
    ),
    [previous, next, onOpenDocument],
  );
  const layoutKey = `${width}:${textScale}:${fontScale}`;
  const viewProps = { controls, positionStore, textScale, layoutKey, footer };

  if (error) {
    return (
      <ReadErrorState
        folderId={folderEnvironment.folder.id}
        error={error}
        onRetry={view.reload}
        onBack={onBack}
      />
    );
  }
  if (text === undefined || !view.isReady) {
    return <LoadingState label="Opening document" />;
  }
  if (!/\S/.test(text)) {
    return (
      <EmptyState
        icon="fileText"
        title="This document is empty"
        message="The file has no text yet."
      />
    );
  }
  if (sourceIndex) {
    return (
      <>
        {view.isSourceOnly && (
          <Banner
            icon="info"
            message={`This file is over ${MAX_RENDERED_BYTES / MEGABYTE} MB, so it opens as source only.`}
            style={styles.banner}
          />
        )}
        <SourceView
          {...viewProps}
          relPath={view.relPath}
          sourceIndex={sourceIndex}
        />
      </>
    );
  }
  return (
    session && (
      <RenderedView
        key={session.id}
        {...viewProps}
        session={session}
        folderEnvironment={folderEnvironment}
        listWidth={width}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { margin: space.sm } });
