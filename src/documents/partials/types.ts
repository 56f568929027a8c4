import type { BlockNode } from '../types';

export type PartialFailureReason =
  'missing' | 'outside' | 'unreadable' | 'cycle' | 'tooLarge';

export type PartialContent =
  /** The blocks keep the origin and the lines of the file that holds them. */
  | { status: 'loaded'; relPath: string; blocks: BlockNode[] }
  | { status: 'failed'; path: string; reason: PartialFailureReason };

/** The content of each including node, nested ones too, by the node's key. */
export type PartialMap = ReadonlyMap<string, PartialContent>;
