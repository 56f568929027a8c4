import type {
  BadgeModel,
  CardModel,
  ContentsModel,
  FileTreeEntry,
  LinkModel,
  PlaceholderModel,
  TabsModel,
  CalloutTone,
} from '../../documents/components/models';
import type { PartialFailureReason } from '../../documents/partials/types';
import type {
  Alignment,
  BlockNode,
  CodeNode,
  DiagramNode,
  FootnoteNode,
  HeadingNode,
  InlineNode,
  ListItemNode,
  MathNode,
  ParagraphNode,
  TableNode,
} from '../../documents/types';
import type { TextVariant } from '../inline/textVariants';
import type { FileRange, Passage } from './marks';

/** A block whose inline content is parsed on first use, or parsed content. */
export type InlineSource = ParagraphNode | HeadingNode | InlineNode[];

export type FrameContent =
  | { type: 'listItem'; node: ListItemNode; depth: number; digitCount: number }
  | { type: 'step'; ordinal: number; hasNext: boolean; hostLine: number }
  | { type: 'footnote'; node: FootnoteNode }
  | { type: 'callout'; tone: CalloutTone }
  | { type: 'disclosure'; tone: CalloutTone | null }
  | { type: 'tabs'; node: BlockNode; hostLine: number }
  | { type: 'box' | 'placeholder' | 'quote' | 'indent' | 'entry' };

/** A container around one or more rows. Each of them draws its part of it. */
export type Frame = FrameContent & { key: string };

export interface TabGroup {
  key: string;
  relPath: string;
  model: TabsModel;
  selectedIndex: number;
}

/** The half-open range of a long block's lines, rows or entries in one row. */
export interface Chunk {
  /** Shared by all chunks of one block. */
  blockKey: string;
  startIndex: number;
  endIndex: number;
  isFirst: boolean;
  isLast: boolean;
}

export interface EntryLabel {
  label: string;
  tone?: CalloutTone;
}

export type RowContent =
  | {
      type: 'paragraph' | 'heading' | 'label';
      source: InlineSource;
      variant: TextVariant;
      alignment: Alignment | null;
    }
  | { type: 'code'; node: CodeNode; chunk: Chunk; tabs: TabGroup | null }
  | { type: 'table'; node: TableNode; chunk: Chunk }
  | { type: 'fileTree'; entries: FileTreeEntry[]; chunk: Chunk }
  | { type: 'math'; node: MathNode }
  | { type: 'diagram'; node: DiagramNode }
  | { type: 'calloutTitle'; title: InlineSource; tone: CalloutTone }
  | {
      type: 'disclosure';
      nodeKey: string;
      title: InlineSource;
      description: InlineSource | null;
      tone: CalloutTone | null;
      isOpen: boolean;
      range: FileRange;
    }
  | { type: 'tabs'; tabs: TabGroup }
  | (Pick<CardModel, 'href' | 'icon' | 'imageUrl'> & {
      type: 'card';
      title: InlineSource | null;
      body: InlineSource[];
    })
  | {
      type: 'entry';
      title: InlineSource;
      titleVariant: TextVariant;
      labels: EntryLabel[];
      description: InlineSource | null;
    }
  | { type: 'badge'; model: BadgeModel }
  | { type: 'link'; model: LinkModel }
  | { type: 'contents'; model: ContentsModel }
  | { type: 'placeholder'; model: PlaceholderModel }
  | { type: 'include'; path: string; status: PartialFailureReason | 'loading' }
  | { type: 'cardList' }
  | { type: 'divider' };

interface RowLayout {
  key: string;
  passage: Passage;
  isInPartial: boolean;
  /** The index of the top-level block, or -1 for the front matter. */
  blockIndex: number;
  /** From the outermost to the innermost. */
  frames: readonly Frame[];
  /** The number of outer frames that also hold the previous row. */
  previousSharedCount: number;
  /** The number of outer frames that also hold the next row. */
  nextSharedCount: number;
  /** The space above the row, in dp. */
  gap: number;
  /** A note that starts from here to `passage.endLine` has its marker on this row. */
  markerStartLine: number;
  /** `passage.endLine`, or the end of the closed content that follows the row. */
  coveredEndLine: number;
}

/** One item of the virtualised list. */
export type Row = RowContent & RowLayout;

export type RowOfType<Type extends Row['type']> = Row & { type: Type };
