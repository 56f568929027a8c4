import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Passage } from '../rows/marks';
import { useMarks, useRenderEnvironment } from '../rows/RenderContext';
import type { Row } from '../rows/types';
import { MarkerContext, type ViewHandle } from './MarkerContext';
import {
  groupMarkers,
  isAfterRow,
  startsInRow,
  type PassageOffset,
} from './markerLayout';
import NoteMarker from './NoteMarker';

interface MarginMarkersProps {
  row: Row;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A view around a row's content, with the markers of the notes that start in it. */
export default function MarginMarkers({
  row,
  style,
  children,
}: MarginMarkersProps) {
  const { onMarkerPress, rowStore } = useRenderEnvironment();
  // The path of the open file when this is its last row.
  const endedPath = useStore(rowStore, ({ document, rows }) =>
    document.isComplete && rows[rows.length - 1] === row
      ? document.origin.relPath
      : null,
  );
  const containerRef = useRef<ViewHandle>(null);
  const [layout, setLayout] = useState({
    rowKey: row.key,
    offsets: [] as PassageOffset[],
  });
  const notes = useMarks(
    useShallow(marks =>
      marks.notes.filter(
        note =>
          startsInRow(row, note) ||
          (note.relPath === endedPath && isAfterRow(row, note)),
      ),
    ),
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
      {groupMarkers(notes, offsets, row.gap).map(group => (
        <NoteMarker
          key={group.notes[0]?.id}
          {...group}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}
