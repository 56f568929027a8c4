import { useStore } from 'zustand';
import { getOutline } from '../../documents/outline';
import { useRenderEnvironment } from '../rows/RenderContext';
import type { RowOfType } from '../rows/types';
import LinkList from './LinkList';

interface ContentsListProps {
  row: RowOfType<'contents'>;
}

export default function ContentsList({ row }: ContentsListProps) {
  const { rowStore } = useRenderEnvironment();
  const { document } = rowStore.getState();
  // The tree grows in place, so this re-renders the list when it is complete.
  useStore(rowStore, state => state.document.isComplete);
  const { minLevel, maxLevel } = row.model;
  const entries = getOutline(document).filter(
    ({ level }) => minLevel <= level && level <= maxLevel,
  );
  const topLevel = entries.reduce(
    (level, entry) => Math.min(level, entry.level),
    maxLevel,
  );
  return (
    <LinkList
      passage={{ ...row.passage, relPath: document.origin.relPath }}
      emptyMessage="This page has no headings to list."
      links={entries.map(({ text, id, level }) => ({
        label: text,
        href: `#${encodeURIComponent(id)}`,
        depth: level - topLevel,
      }))}
    />
  );
}
