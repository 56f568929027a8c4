import { useMemo, useState } from 'react';
import type { Note } from '../../database/entities';
import { groupNotesByPath } from '../noteState';

export interface ReportFileChoice {
  relPath: string;
  /** The notes of the file that the switches include. */
  noteCount: number;
  isIncluded: boolean;
}

/** The user's choice of files and statuses, and the notes that it selects. */
export function useReportSelection(notes: Note[]) {
  const [includesStale, setIncludesStale] = useState(true);
  const [includesResolved, setIncludesResolved] = useState(false);
  const [excludedPaths, setExcludedPaths] = useState(new Set<string>());

  const { files, includedNotes } = useMemo(() => {
    const isEligible = (note: Note) =>
      (includesStale || note.status === 'open') &&
      (includesResolved || note.resolvedAt === null);
    return {
      files: [...groupNotesByPath(notes)].map(
        ([relPath, fileNotes]): ReportFileChoice => ({
          relPath,
          noteCount: fileNotes.filter(isEligible).length,
          isIncluded: !excludedPaths.has(relPath),
        }),
      ),
      includedNotes: notes.filter(
        note => isEligible(note) && !excludedPaths.has(note.relPath),
      ),
    };
  }, [notes, includesStale, includesResolved, excludedPaths]);
  const includesAllFiles = files.every(file => file.isIncluded);

  function toggleFile(relPath: string) {
    const paths = new Set(excludedPaths);
    if (!paths.delete(relPath)) {
      paths.add(relPath);
    }
    setExcludedPaths(paths);
  }

  function toggleAllFiles() {
    setExcludedPaths(
      new Set(includesAllFiles ? files.map(file => file.relPath) : []),
    );
  }

  return {
    files,
    includedNotes,
    includedFileCount: files.filter(
      file => file.isIncluded && file.noteCount > 0,
    ).length,
    includesAllFiles,
    includesStale,
    includesResolved,
    setIncludesStale,
    setIncludesResolved,
    toggleFile,
    toggleAllFiles,
  };
}

export type ReportSelection = ReturnType<typeof useReportSelection>;
