import { readFrontMatter } from './frontMatter';
import { Slicer } from './slices/Slicer';
import { getMarkdown } from './syntax/getMarkdown';
import { TreeBuilder } from './tree/TreeBuilder';
import type { DocumentTree, Origin, ParseOptions } from './types';

/** A phone screen of prose. The slice also takes the next few lines. */
const FIRST_SLICE_LENGTH = 1_000;

const MAX_SLICE_LENGTH = 8_000;

/** The work of a slice follows its tokens, so dense text gets shorter slices. */
const TARGET_TOKEN_COUNT = 600;

/** Parses normalised text into `document`, one slice at a time. */
export class DocumentParser {
  /** Grows in place with each slice. */
  readonly document: DocumentTree;
  private readonly slicer: Slicer;
  private readonly builder: TreeBuilder;
  private sliceLength = FIRST_SLICE_LENGTH;

  constructor(
    text: string,
    { relPath, kind, hasDialects = true, keyPrefix = '' }: ParseOptions,
  ) {
    const frontMatter = readFrontMatter(text);
    const origin: Origin = {
      relPath,
      kind,
      hasDialects,
      definitions: {
        revision: 0,
        links: {},
        footnoteLines: new Map(),
        footnoteReferenceLines: new Map(),
      },
    };
    this.document = {
      origin,
      frontMatter: frontMatter.data,
      frontMatterLineCount: frontMatter.lineCount,
      children: [],
      headings: [],
      anchorLines: new Map(),
      moduleStatements: [],
      parsedLineCount: frontMatter.lineCount,
      isComplete: false,
    };
    this.slicer = new Slicer(
      getMarkdown(hasDialects),
      origin,
      text,
      frontMatter.length,
      frontMatter.lineCount,
    );
    this.builder = new TreeBuilder(this.document, keyPrefix);
  }

  /**
   * Adds about `length` characters to `document`. Returns the first line that
   * changed: every node that ends before it is as it was.
   */
  parseNextSlice(length = this.sliceLength): number {
    const { document, slicer } = this;
    const firstLine = document.parsedLineCount + 1;
    const slice = slicer.readSlice(length);
    const replacedLine = this.builder.addSlice(slice, slicer.isFinished);
    document.parsedLineCount = slice.lineCount;
    document.isComplete = slicer.isFinished;
    this.sliceLength = Math.min(
      MAX_SLICE_LENGTH,
      Math.ceil((length * TARGET_TOKEN_COUNT) / (slice.tokens.length + 1)),
    );
    return Math.min(firstLine, replacedLine);
  }
}
