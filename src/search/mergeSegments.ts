import type { SqlDatabase } from '../services/sql';
import { createTimeSlicer } from '../utils/timeSlicer';

/** The FTS5 pages that one step writes. Searches run between the steps. */
const STEP_PAGE_COUNT = 500;

async function countChanges(database: SqlDatabase): Promise<number> {
  const [row] = await database.execute<{ changeCount: number }>(
    'SELECT total_changes() AS changeCount',
  );
  return row?.changeCount ?? 0;
}

/**
 * Merges the segments of `trigrams` into one, which a query can skip through.
 * This is the incremental form of `optimize` from the FTS5 documentation: a
 * negative page count starts the merge, and a step that did work has at least
 * two changes.
 */
export async function mergeSegments(database: SqlDatabase): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let pageCount = -STEP_PAGE_COUNT;
  let previousChangeCount;
  let changeCount = await countChanges(database);
  do {
    await database.execute(
      "INSERT INTO trigrams (trigrams, rank) VALUES ('merge', ?)",
      [pageCount],
    );
    await yieldIfDue();
    pageCount = STEP_PAGE_COUNT;
    previousChangeCount = changeCount;
    changeCount = await countChanges(database);
  } while (changeCount - previousChangeCount >= 2);
}
