/** The contract between the app and the page in sandbox/. Messages are JSON. */

export interface SandboxHostProps {
  /** Receives each message of the sandbox page, unvalidated. */
  onMessage: (message: string) => void;
  /** Receives the function that posts a message to the page. */
  onConnect: (postMessage: (message: string) => void) => void;
  /** Called when the page fails to load or its process ends. */
  onTerminate: () => void;
}

export interface DiagramTheme {
  isDark: boolean;
  background: string;
  text: string;
  line: string;
  nodeFill: string;
  nodeText: string;
  nodeBorder: string;
  groupFill: string;
  groupBorder: string;
  noteFill: string;
  noteBorder: string;
  /** The colours that tell participants, branches and series apart. */
  accents: { line: string; fill: string; solid: string }[];
  /** The labels on `solid` areas, which are light in both themes. */
  solidText: string;
}

export type RenderRequest =
  | { kind: 'diagram'; source: string; theme: DiagramTheme }
  | { kind: 'inlineFormula' | 'blockFormula' | 'image'; source: string };

export interface RequestMessage {
  id: number;
  request: RenderRequest;
}

/** The size of the surrounding text, in the units of a formula's graphic. */
export const FORMULA_FONT_SIZE = 48;

/** The size of a node label, in the units of a diagram's graphic. */
export const DIAGRAM_FONT_SIZE = 14;

/** The elements that a reply may hold. react-native-svg draws each natively. */
export const SVG_TAGS = [
  'circle',
  'clipPath',
  'defs',
  'ellipse',
  'g',
  'image',
  'line',
  'linearGradient',
  'mask',
  'path',
  'pattern',
  'polygon',
  'polyline',
  'radialGradient',
  'rect',
  'stop',
  'text',
] as const;

export type SvgTag = (typeof SVG_TAGS)[number];

export type SvgProps = Record<string, string | number>;

/**
 * An SVG element with react-native-svg's prop names. Replies hold a tree, not
 * XML, because that library's XML parser decodes no entities, drops
 * whitespace-only text and ignores style sheets.
 */
export interface SvgNode {
  tag: SvgTag;
  props: SvgProps;
  children?: SvgNode[];
  text?: string;
}

/** A drawing whose origin is its top left corner. */
export interface Graphic {
  width: number;
  height: number;
  /** The part of `height` that lies below the baseline of an inline formula. */
  depth: number;
  nodes: SvgNode[];
}

export type RenderResult =
  /** An inline formula has one graphic for each unbreakable segment. */
  | { status: 'rendered'; graphics: [Graphic, ...Graphic[]] }
  | { status: 'failed'; message: string };

export type PageMessage =
  { type: 'ready' } | { type: 'reply'; id: number; result: RenderResult };

/** The only image references that a graphic may hold. */
export const EMBEDDED_BITMAP_PATTERN =
  /^data:image\/(png|jpe?g|gif|webp);base64,/;
