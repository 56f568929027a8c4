import type {
  BlockNode,
  CodeNode,
  ComponentNode,
  DiagramNode,
  InlineComponentNode,
} from '../types';

// What a component means, with the differences between frameworks removed.
// Titles, descriptions and captions are inline Markdown; labels are plain text.
// Every URL has passed the scheme allow-list. The node's own children are the
// body, unless the model says that it replaces them.

export type AnyComponentNode = ComponentNode | InlineComponentNode;

export type CalloutTone =
  'note' | 'info' | 'tip' | 'check' | 'important' | 'warning' | 'danger';

export interface CalloutModel {
  kind: 'callout';
  tone: CalloutTone;
  /** The given title, or else the name of the callout's type. */
  title: string;
  isCollapsible: boolean;
  isOpen: boolean;
}

interface BlockGroup {
  blocks: BlockNode[];
  startLine: number;
  endLine: number;
}

export interface Tab extends BlockGroup {
  label: string;
}

/** Replaces the children. There is at least one tab. */
export interface TabsModel {
  kind: 'tabs';
  /** Groups with equal ids select the same label. */
  groupId: string;
  tabs: Tab[];
  defaultIndex: number;
  /** Each tab is one fence, whose title is the tab's label. */
  isCodeGroup: boolean;
}

export interface Step extends BlockGroup {
  ordinal: number;
  /** Null when the first block, such as a heading, serves as the title. */
  title: string | null;
}

/** Replaces the children. There is at least one step. */
export interface StepsModel {
  kind: 'steps';
  /** The blocks before the first step. */
  leadingBlocks: BlockNode[];
  steps: Step[];
}

export interface AccordionModel {
  kind: 'accordion';
  title: string;
  description: string | null;
  isOpen: boolean;
}

export interface CardModel {
  kind: 'card';
  title: string | null;
  description: string | null;
  href: string | null;
  /** An icon name in kebab case, without its library's prefix. */
  icon: string | null;
  imageUrl: string | null;
}

export interface Field {
  name: string;
  type: string | null;
  defaultValue: string | null;
  description: string | null;
  isRequired: boolean;
  isDeprecated: boolean;
  /** Other labels, such as the location of an API parameter. */
  labels: string[];
}

export interface FieldModel extends Field {
  kind: 'field';
}

export interface FieldListModel {
  kind: 'fieldList';
  fields: Field[];
}

export interface FileTreeEntry {
  name: string;
  comment: string | null;
  /** 0 at the top level. */
  depth: number;
  isDirectory: boolean;
  isHighlighted: boolean;
  line: number;
}

/** Replaces the children. */
export interface FileTreeModel {
  kind: 'fileTree';
  entries: FileTreeEntry[];
  /** The children that are not entries. They follow the tree. */
  trailingBlocks: BlockNode[];
}

export interface FrameModel {
  kind: 'frame';
  /** Above the body: a hint, or the address of a browser window. */
  title: string | null;
  caption: string | null;
}

/** A titled run of blocks: a changelog entry, or a tab outside a group. */
export interface SectionModel {
  kind: 'section';
  title: string;
  description: string | null;
  labels: string[];
}

/** Replaces the children. */
export interface BadgeModel {
  kind: 'badge';
  label: string;
  tone: CalloutTone | null;
}

export interface IconModel {
  kind: 'icon';
  /** In kebab case, without its library's prefix. Empty when it is unknown. */
  name: string;
}

export interface TooltipModel {
  kind: 'tooltip';
  tip: string;
}

/** Replaces the children in block position; in a line, they are the text. */
export interface LinkModel {
  kind: 'link';
  href: string;
  label: string;
  isButton: boolean;
}

export interface ImageModel {
  kind: 'image';
  url: string;
  darkUrl: string | null;
  alt: string;
}

/** Replaces the children with a node made from props: draw it as any other. */
export interface GeneratedBlockModel {
  kind: 'generatedBlock';
  node: CodeNode | DiagramNode;
}

/** Cards for the documents beside the page. See `listCardDocuments`. */
export interface CardListModel {
  kind: 'cardList';
}

/** The page's headings from `minLevel` to `maxLevel`. */
export interface ContentsModel {
  kind: 'contents';
  minLevel: number;
  maxLevel: number;
}

/** Replaces the children. `loadPartials` supplies the content. */
export interface IncludeModel {
  kind: 'include';
  path: string;
}

export interface WrapperModel {
  kind: 'wrapper' | 'cardGroup';
}

export interface PlaceholderModel {
  kind: 'placeholder';
  tag: string;
  /** `value` is source text of at most 120 characters. A spread has no name. */
  props: { name: string; value: string }[];
}

export type ComponentModel =
  | AccordionModel
  | BadgeModel
  | CalloutModel
  | CardListModel
  | CardModel
  | ContentsModel
  | FieldListModel
  | FieldModel
  | FileTreeModel
  | FrameModel
  | GeneratedBlockModel
  | IconModel
  | ImageModel
  | IncludeModel
  | LinkModel
  | PlaceholderModel
  | SectionModel
  | StepsModel
  | TabsModel
  | TooltipModel
  | WrapperModel;
