import type { RenderResult } from '../services/sandbox';

/** Keeps the most recently used results, up to a total size in characters. */
export class ResultCache {
  /** Ordered from the least to the most recently used. */
  private readonly entries = new Map<
    string,
    { result: RenderResult; size: number }
  >();
  private totalSize = 0;

  constructor(
    private readonly maxTotalSize: number,
    /** A result that is on screen stays, even above the bound. */
    private readonly isInUse: (key: string) => boolean,
  ) {}

  get(key: string): RenderResult | undefined {
    return this.entries.get(key)?.result;
  }

  markUsed(key: string): void {
    const entry = this.entries.get(key);
    if (entry) {
      this.entries.delete(key);
      this.entries.set(key, entry);
    }
  }

  set(key: string, result: RenderResult, resultSize: number): void {
    this.delete(key);
    const size = key.length + resultSize;
    this.entries.set(key, { result, size });
    this.totalSize += size;
    for (const oldKey of this.entries.keys()) {
      if (this.totalSize <= this.maxTotalSize) {
        break;
      }
      if (!this.isInUse(oldKey)) {
        this.delete(oldKey);
      }
    }
  }

  delete(key: string): void {
    this.totalSize -= this.entries.get(key)?.size ?? 0;
    this.entries.delete(key);
  }
}
