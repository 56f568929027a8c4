import { createStore } from 'zustand';
import { DocumentParser } from '../../documents/DocumentParser';
import type { PartialMap } from '../../documents/partials/types';
import type { DocumentTree, ParseOptions } from '../../documents/types';
import { skipLines } from '../../utils/lines';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import {
  createRowStore,
  setPartials,
  updateRows,
  type RowStore,
} from '../rows/rowStore';

/** The rows that follow a position must exist too, or it cannot scroll to the top. */
const LOOKAHEAD_LINE_COUNT = 100;

/** Leaves the rest of a frame for building and rendering the rows. */
const TASK_BUDGET_MS = 8;

/** A slice within these first lines can add or rebuild rows of the first screen. */
const TOP_LINE_COUNT = 500;

// A slice never divides a line. If the first lines are longer than this, their
// slice is a task of its own and not part of the first render.
const FIRST_LINE_COUNT = 20;
const MAX_FIRST_LINES_LENGTH = 200_000;

interface ParseStatus {
  parsedLineCount: number;
  isComplete: boolean;
  /** Null until the partials have loaded, which follows the last slice. */
  partials: PartialMap | null;
}

let sessionCount = 0;

/** The parse of one version of a document's text, in short tasks. */
export class ParseSession {
  readonly id = ++sessionCount;
  readonly document: DocumentTree;
  readonly rowStore: RowStore;
  readonly status = createStore<ParseStatus>(() => ({
    parsedLineCount: 0,
    isComplete: false,
    partials: null,
  }));
  private readonly parser: DocumentParser;

  /** Parses only the first slice, so that the first render has rows to show. */
  constructor(text: string, options: ParseOptions) {
    this.parser = new DocumentParser(text, options);
    this.document = this.parser.document;
    if (skipLines(text, 0, FIRST_LINE_COUNT) <= MAX_FIRST_LINES_LENGTH) {
      this.parser.parseNextSlice();
    }
    this.rowStore = createRowStore(this.document);
    this.publishProgress();
  }

  /** Parses the rest, from the next task on. A later call resumes after an abort. */
  async parseSlices(signal: AbortSignal): Promise<void> {
    await yieldToEventLoop();
    while (!this.document.isComplete && !signal.aborted) {
      const deadline = Date.now() + TASK_BUDGET_MS;
      let changedLine = Infinity;
      do {
        changedLine = Math.min(changedLine, this.parser.parseNextSlice());
      } while (!this.document.isComplete && Date.now() < deadline);
      if (changedLine <= TOP_LINE_COUNT && Date.now() >= deadline) {
        // The budget is used, and updating the rows can render the screen again.
        await yieldToEventLoop();
      }
      updateRows(this.rowStore, changedLine);
      this.publishProgress();
      await yieldToEventLoop();
    }
  }

  setPartials(partials: PartialMap): void {
    setPartials(this.rowStore, partials);
    this.status.setState({ partials });
  }

  /** Resolves when `predicate` holds, or when nothing more will load. */
  waitUntil(predicate: () => boolean): Promise<void> {
    return new Promise(resolve => {
      const checkStatus = () => {
        if (this.status.getState().partials !== null || predicate()) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.status.subscribe(checkStatus);
      checkStatus();
    });
  }

  waitForLine(line: number): Promise<void> {
    return this.waitUntil(() => {
      const { parsedLineCount, isComplete } = this.status.getState();
      const requiredLine = line === 1 ? line : line + LOOKAHEAD_LINE_COUNT;
      return isComplete || parsedLineCount >= requiredLine;
    });
  }

  waitForPartials(): Promise<void> {
    return this.waitUntil(() => false);
  }

  private publishProgress(): void {
    const { parsedLineCount, isComplete } = this.document;
    this.status.setState({ parsedLineCount, isComplete });
  }
}
