import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { isOverlapping, type NoteMark, type Passage } from '../rows/marks';
import { useMarks, useRenderEnvironment } from '../rows/RenderContext';
import type { Row } from '../rows/types';
import { MarkerContext, type ViewHandle } from './MarkerContext';
import NoteMarker from './NoteMarker';

interface MarginMarkersProps {
  row: Row;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface PassageOffset {
  passage: Passage;
  top: number;
}

function hasMarker({ passage, markerStartLine }: Row, note: NoteMark): boolean {
  return (
    markerStartLine <= note.startLine &&
    note.startLine <= passage.endLine &&
    note.relPath === passage.relPath
  );
}

/** Groups the notes by the offset of the first passage that each overlaps. */
function groupByOffset(
  notes: NoteMark[],
  offsets: PassageOffset[],
  defaultTop: number,
): [top: number, notes: NoteMark[]][] {
  const notesByTop = new Map<number, NoteMark[]>();
  for (const note of notes) {
    const tops = offsets
      .filter(({ passage }) => isOverlapping(passage, note))
      .map(offset => offset.top);
    const top = tops.length > 0 ? Math.min(...tops) : defaultTop;
    notesByTop.set(top, [...(notesByTop.get(top) ?? []), note]);
  }
  return [...notesByTop];
}

/** A view around a row's content, with the markers of the notes that start in it. */
export default function MarginMarkers({
  row,
  style,
  children,
}: MarginMarkersProps) {
  const { onMarkerPress } = useRenderEnvironment();
  const containerRef = useRef<ViewHandle>(null);
  const [layout, setLayout] = useState({
    rowKey: row.key,
    offsets: [] as PassageOffset[],
  });
  const notes = useMarks(
    useShallow(marks => marks.notes.filter(note => hasMarker(row, note))),
  );

  const measurePassage = useCallback(
    (passage: Passage, view: ViewHandle) => {
      if (!containerRef.current) {
        return;
      }
      view.measureLayout(containerRef.current, (_left, top) =>
        setLayout(({ rowKey, offsets }) => ({
          rowKey: row.key,
          offsets: [
            ...offsets.filter(
              offset =>
                rowKey === row.key &&
                offset.passage.startLine !== passage.startLine,
            ),
            { passage, top },
          ],
        })),
      );
    },
    [row.key],
  );

  const offsets = layout.rowKey === row.key ? layout.offsets : [];
  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <MarkerContext value={measurePassage}>{children}</MarkerContext>
      {groupByOffset(notes, offsets, row.gap).map(([top, group]) => (
        <NoteMarker
          key={group[0]?.id}
          notes={group}
          top={top}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}
