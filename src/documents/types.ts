import type { DocumentKind } from '../database/entities';

// Line numbers are 1-based and inclusive, and refer to the file as stored.
// Standard HTML that has a Markdown equivalent (`<table>`, `<ul>`, `<h2>`,
// `<b>`, `<a>`, `<img>`...) becomes the same node as that Markdown.

/** A JavaScript literal. A member that is not a literal is `undefined`. */
export type Literal =
  | string
  | number
  | boolean
  | null
  | readonly (Literal | undefined)[]
  | { readonly [key: string]: Literal | undefined };

/** A prop of a tag. Read its value with `getPropValue`. */
export type Prop =
  | { kind: 'literal'; name: string; value: Literal }
  /** `source` excludes the braces. A spread has an empty `name`. */
  | { kind: 'expression'; name: string; source: string };

/** The attributes that remain after sanitising, by lower-case name. */
export type HtmlAttributes = Readonly<Record<string, string>>;

/** The definitions that inline content refers to. They grow with each slice. */
export interface Definitions {
  /** Increases whenever inline content could parse differently. */
  revision: number;
  links: Record<string, { href: string; title: string }>;
  /** The first line of each footnote definition, by lower-case label. */
  footnoteLines: Map<string, number>;
  /** The lines that refer to each label, in order of first reference. */
  footnoteReferenceLines: Map<string, number[]>;
}

/** The file that a node comes from. All nodes of a file share one object. */
export interface Origin {
  relPath: string;
  kind: DocumentKind;
  hasDialects: boolean;
  definitions: Definitions;
}

interface BlockBase<Type extends string> {
  type: Type;
  /** Unique in the document, and equal between parses of the same text. */
  key: string;
  startLine: number;
  endLine: number;
  origin: Origin;
  /** Nested blocks. Empty for a leaf. */
  children: BlockNode[];
}

export interface ParagraphNode extends BlockBase<'paragraph'> {
  /** Unparsed inline source. Read it with `getInlineNodes`. */
  content: string;
}

export interface HeadingNode extends BlockBase<'heading'> {
  level: number;
  /** From the `align` attribute of an HTML heading. */
  alignment: Alignment | null;
  /** Unparsed inline source. Read it with `getInlineNodes`. */
  content: string;
  /** The explicit id, or else the GitHub slug. */
  id: string;
}

export interface CodeNode extends BlockBase<'code'> {
  /** The whole info string of the fence. Empty for other code. */
  info: string;
  lines: string[];
  /** The source line of `lines[0]`. */
  contentStartLine: number;
}

/** Display maths: `$$...$$` or a `math` fence. */
export interface MathNode extends BlockBase<'math'> {
  content: string;
}

/** A `mermaid` or `mermaid-example` fence. */
export interface DiagramNode extends BlockBase<'diagram'> {
  info: string;
  content: string;
}

export type ThematicBreakNode = BlockBase<'thematicBreak'>;

export type BlockquoteNode = BlockBase<'blockquote'>;

export type AlertKind = 'note' | 'tip' | 'important' | 'warning' | 'caution';

export interface AlertNode extends BlockBase<'alert'> {
  alertKind: AlertKind;
  /** Text after the `[!KIND]` marker on the same line. */
  title: string | null;
}

export interface ListNode extends BlockBase<'list'> {
  /** The number of the first item, or null for a bullet list. */
  start: number | null;
}

export interface ListItemNode extends BlockBase<'listItem'> {
  /** The number to show, or null in a bullet list. */
  ordinal: number | null;
  /** Null unless the item is a task. */
  isChecked: boolean | null;
}

/** Its children are rows only. */
export type TableNode = BlockBase<'table'>;

/** Its children are cells only. Rows of an HTML table may differ in length. */
export type TableRowNode = BlockBase<'tableRow'>;

export type Alignment = 'left' | 'center' | 'right';

/** A Markdown cell holds at most one paragraph; an HTML cell, any blocks. */
export interface TableCellNode extends BlockBase<'tableCell'> {
  isHeader: boolean;
  alignment: Alignment | null;
  columnSpan: number;
}

/** A footnote definition, at its position in the source. */
export interface FootnoteNode extends BlockBase<'footnote'> {
  label: string;
}

/**
 * A standard HTML container with no Markdown equivalent: `details`, `summary`,
 * `dl`, `dt`, `dd`, `figure`, `figcaption`, `center`, `div`, `p` and so on.
 * An `a` around blocks has an allowed URL in `attributes.href`, or none.
 */
export interface HtmlNode extends BlockBase<'html'> {
  name: string;
  attributes: HtmlAttributes;
}

/** A JSX component, a custom tag, or an element that a dialect rule made. */
export interface ComponentNode extends BlockBase<'component'> {
  name: string;
  props: readonly Prop[];
  /** False when a dialect rule made the element. */
  isJsx: boolean;
}

export type BlockNode =
  | AlertNode
  | BlockquoteNode
  | CodeNode
  | ComponentNode
  | DiagramNode
  | FootnoteNode
  | HeadingNode
  | HtmlNode
  | ListItemNode
  | ListNode
  | MathNode
  | ParagraphNode
  | TableCellNode
  | TableNode
  | TableRowNode
  | ThematicBreakNode;

interface InlineBase<Type extends string> {
  type: Type;
  /** Unique within its block. */
  key: string;
  children: InlineNode[];
}

/** A soft line break is a `\n` in `content`; draw it as a space. */
export interface TextNode extends InlineBase<'text'> {
  content: string;
}

export interface InlineCodeNode extends InlineBase<'inlineCode'> {
  content: string;
}

/** An MDX expression. `content` is its source, with the braces. */
export interface ExpressionNode extends InlineBase<'expression'> {
  content: string;
}

export interface InlineMathNode extends InlineBase<'inlineMath'> {
  content: string;
  /** True for `$$...$$` inside a line of text. */
  isDisplay: boolean;
}

export type TextStyleName =
  | 'emphasis'
  | 'strong'
  | 'strikethrough'
  | 'underline'
  | 'highlight'
  | 'keyboard'
  | 'monospace'
  | 'small'
  | 'subscript'
  | 'superscript';

export interface StyledNode extends InlineBase<'styled'> {
  style: TextStyleName;
}

export type LineBreakNode = InlineBase<'lineBreak'>;

/** `url` has passed `isAllowedUrl`, and may be percent-encoded. */
export interface LinkNode extends InlineBase<'link'> {
  url: string;
  title: string | null;
}

/** `url` is an allowed URL or an embedded image, and may be percent-encoded. */
export interface ImageNode extends InlineBase<'image'> {
  url: string;
  /** From a `<picture>` source for `prefers-color-scheme: dark`. */
  darkUrl: string | null;
  /** The only theme in which the image is shown, if it has one. */
  colorScheme: 'light' | 'dark' | null;
  alt: string;
  title: string | null;
  width: number | null;
  height: number | null;
}

export interface FootnoteReferenceNode extends InlineBase<'footnoteReference'> {
  label: string;
  number: number;
}

export interface InlineComponentNode extends InlineBase<'inlineComponent'> {
  name: string;
  props: readonly Prop[];
}

export type InlineNode =
  | ExpressionNode
  | FootnoteReferenceNode
  | ImageNode
  | InlineCodeNode
  | InlineComponentNode
  | InlineMathNode
  | LineBreakNode
  | LinkNode
  | StyledNode
  | TextNode;

/** A hidden `import` or `export` block. */
export interface ModuleStatement {
  source: string;
  startLine: number;
  endLine: number;
}

export interface DocumentTree {
  origin: Origin;
  /** Empty when the front matter is absent or invalid. */
  frontMatter: Readonly<Record<string, unknown>>;
  /** With both delimiter lines; 0 when there is no front matter. */
  frontMatterLineCount: number;
  children: BlockNode[];
  /** Every heading, nested ones too, in document order. */
  headings: HeadingNode[];
  /** The line of each heading id and `id` or `name` attribute. */
  anchorLines: Map<string, number>;
  moduleStatements: ModuleStatement[];
  /** Blocks that start on lines up to this one are in the tree. */
  parsedLineCount: number;
  isComplete: boolean;
}

export interface ParseOptions {
  relPath: string;
  kind: DocumentKind;
  /** Whether the docs-site dialect rules apply. Defaults to true. */
  hasDialects?: boolean;
  /** Starts each node key, so that an included partial has distinct keys. */
  keyPrefix?: string;
}

export interface OutlineEntry {
  key: string;
  level: number;
  text: string;
  id: string;
  line: number;
}
