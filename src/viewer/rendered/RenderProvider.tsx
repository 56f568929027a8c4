import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  MatchContext,
  NotesContext,
  RenderContext,
  SelectionContext,
  type RenderEnvironment,
} from '../rows/RenderContext';

interface RenderProviderProps {
  /** Must be memoised: a new value re-renders every mounted row. */
  environment: RenderEnvironment;
  children: ReactNode;
}

/** Provides the contexts that the rows read, and keeps them current. */
export default function RenderProvider({
  environment,
  children,
}: RenderProviderProps) {
  const { selection, notes, match } = useStore(environment.marks);
  // A link or footnote definition in a later slice can change the inline content.
  const definitionRevision = useStore(
    environment.rowStore,
    ({ document }) => document.origin.definitions.revision,
  );
  const revisedEnvironment = useMemo(
    () => ({ ...environment, definitionRevision }),
    [environment, definitionRevision],
  );
  return (
    <RenderContext value={revisedEnvironment}>
      <SelectionContext value={selection}>
        <NotesContext value={notes}>
          <MatchContext value={match}>{children}</MatchContext>
        </NotesContext>
      </SelectionContext>
    </RenderContext>
  );
}
