import { useImperativeHandle, useState, type Ref, type RefObject } from 'react';
import type { MarkersHandle, ViewHandle } from '../rows/BlockContext';
import type { NoteMark } from '../rows/marks';
import { useRenderEnvironment } from '../rows/RenderContext';
import { groupMarkers, type PassageOffset } from './markerLayout';
import NoteMarker from './NoteMarker';

interface MarginMarkersProps {
  ref: Ref<MarkersHandle>;
  /** The row's view, which is the parent of the markers. */
  containerRef: RefObject<ViewHandle | null>;
  notes: readonly NoteMark[];
  /** The offset of a marker whose passage has not been measured. */
  defaultTop: number;
}

/** The markers of the notes that start in one row. */
export default function MarginMarkers({
  ref,
  containerRef,
  notes,
  defaultTop,
}: MarginMarkersProps) {
  const { onMarkerPress } = useRenderEnvironment();
  const [offsets, setOffsets] = useState<PassageOffset[]>([]);

  useImperativeHandle(ref, () => ({
    measurePassage(passage, view) {
      if (containerRef.current) {
        view.measureLayout(containerRef.current, (_left, top) =>
          setOffsets(previousOffsets => [
            ...previousOffsets.filter(
              offset => offset.passage.startLine !== passage.startLine,
            ),
            { passage, top },
          ]),
        );
      }
    },
  }));

  return groupMarkers(notes, offsets, defaultTop).map(group => (
    <NoteMarker key={group.notes[0]?.id} {...group} onPress={onMarkerPress} />
  ));
}
