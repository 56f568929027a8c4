import { DIALECT_ELEMENTS } from '../dialects/elementNames';

export type Renderer =
  | 'accordion'
  | 'audience'
  | 'badge'
  | 'button'
  | 'callout'
  | 'card'
  | 'cardGroup'
  | 'cardList'
  | 'check'
  | 'code'
  | 'codeGroup'
  | 'contents'
  | 'danger'
  | 'diagram'
  | 'directory'
  | 'field'
  | 'fieldList'
  | 'file'
  | 'fileTree'
  | 'frame'
  | 'icon'
  | 'image'
  | 'include'
  | 'info'
  | 'link'
  | 'note'
  | 'section'
  | 'step'
  | 'steps'
  | 'tab'
  | 'tabLabel'
  | 'tabs'
  | 'tip'
  | 'tooltip'
  | 'video'
  | 'warning'
  | 'wrapper';

/** The props that supply each value, in order of precedence. */
export const DEFAULT_PROP_NAMES = {
  code: ['code'],
  defaultValue: ['default', 'defaultValue'],
  description: ['description', 'comment'],
  href: ['href', 'to', 'link', 'url'],
  icon: ['icon'],
  image: ['src', 'img', 'image'],
  language: ['language', 'lang'],
  open: ['defaultOpen', 'open'],
  title: ['title', 'label', 'name'],
  type: ['type', 'variant'],
} as const;

export type PropRole = keyof typeof DEFAULT_PROP_NAMES;

export interface ComponentRule {
  readonly renderer: Renderer;
  /** Replaces entries of `DEFAULT_PROP_NAMES`. */
  readonly propNames: Readonly<Partial<Record<PropRole, readonly string[]>>>;
}

type RuleRow = [
  tag: string,
  renderer: Renderer,
  propNames?: ComponentRule['propNames'],
];

const RULE_ROWS: readonly RuleRow[] = [
  // Callouts
  ['Callout', 'callout'],
  ['Admonition', 'callout'],
  ['Alert', 'callout', { type: ['type', 'variant', 'severity'] }],
  ['Aside', 'callout'],
  ['Banner', 'callout'],
  ['Note', 'note'],
  ['Info', 'info'],
  ['Tip', 'tip'],
  ['Check', 'check'],
  ['Warning', 'warning'],
  ['Danger', 'danger'],

  // Cards
  ['Card', 'card'],
  ['Cards.Card', 'card'],
  ['LinkCard', 'card'],
  ['Tile', 'card'],
  ['CardGroup', 'cardGroup'],
  ['CardGrid', 'cardGroup'],
  ['Cards', 'cardGroup'],
  ['Columns', 'cardGroup'],
  ['DocCardList', 'cardList'],
  ['DocsCategory', 'cardList'],

  // Tabs
  ['Tabs', 'tabs'],
  ['Tab', 'tab'],
  ['TabItem', 'tab'],
  ['Tabs.Tab', 'tab'],
  ['TabsContent', 'tab'],
  ['TabsList', 'tabLabel'],
  ['TabsTrigger', 'tabLabel'],
  ['CodeGroup', 'codeGroup'],
  ['CodeGroupItem', 'tab'],
  ['CodeBlockTabs', 'tabs'],
  ['CodeBlockTab', 'tab'],
  ['CodeBlockTabsList', 'tabLabel'],
  ['CodeBlockTabsTrigger', 'tabLabel'],
  ['RequestExample', 'codeGroup'],
  ['ResponseExample', 'codeGroup'],

  // Steps and sections
  ['Steps', 'steps'],
  ['Step', 'step'],
  ['Update', 'section'],
  ['View', 'section'],
  ['Color.Row', 'section'],
  ['Prompt', 'section', { title: ['description'], description: [] }],

  // Accordions
  ['Accordion', 'accordion'],
  ['Expandable', 'accordion'],
  ['Details', 'accordion', { title: ['summary', 'title'] }],
  ['AccordionGroup', 'wrapper'],
  ['Accordions', 'wrapper'],

  // Fields
  [
    'ParamField',
    'field',
    { title: ['path', 'query', 'body', 'header', 'name'] },
  ],
  ['ResponseField', 'field'],
  ['Color.Item', 'field', { type: ['value'] }],
  ['TypeTable', 'fieldList'],
  ['OptionTable', 'fieldList', { type: ['options'] }],

  // File trees
  ['FileTree', 'fileTree'],
  ['FileTree.Folder', 'directory'],
  ['FileTree.File', 'file'],
  ['Files', 'fileTree'],
  ['Folder', 'directory'],
  ['File', 'file'],
  ['Tree', 'fileTree'],
  ['Tree.Folder', 'directory'],
  ['Tree.File', 'file'],

  // Frames and wrappers
  ['Frame', 'frame', { title: ['hint'], description: ['caption'] }],
  ['BrowserWindow', 'frame', { title: ['url'] }],
  ['Preview', 'frame'],
  ['APITable', 'wrapper'],
  ['Bleed', 'wrapper'],
  ['ClientOnly', 'wrapper'],
  ['Color', 'wrapper'],
  ['Column', 'wrapper'],
  ['Fragment', 'wrapper'],
  ['MDX', 'wrapper'],
  ['Panel', 'wrapper'],
  ['Translate', 'wrapper'],
  ['Visibility', 'audience', { type: ['for'] }],
  ['Wrapper', 'wrapper'],

  // Inline labels
  ['Badge', 'badge', { title: ['text'], type: ['type', 'variant', 'color'] }],
  ['Icon', 'icon', { icon: ['icon', 'name'] }],
  ['Tooltip', 'tooltip', { title: ['headline'], description: ['tip'] }],

  // Content from props
  ['Code', 'code', { title: ['title', 'filename'] }],
  ['CodeBlock', 'code', { title: ['title', 'filename'] }],
  ['DynamicCodeBlock', 'code'],
  ['Mermaid', 'diagram', { code: ['chart', 'value'] }],
  ['Image', 'image'],
  ['IdealImage', 'image'],
  ['ImageZoom', 'image'],
  ['Picture', 'image'],
  ['ThemedImage', 'image', { image: ['sources'] }],
  ['LiteYouTubeEmbed', 'video', { href: ['id'] }],
  ['YouTube', 'video', { href: ['id', 'videoId'] }],
  ['Video', 'video', { href: ['src', 'url'], title: ['title', 'caption'] }],
  ['Link', 'link'],
  ['Button', 'button', { title: ['text', 'label'] }],
  ['LinkButton', 'button'],
  ['VPButton', 'button', { title: ['text'] }],
  ['InlineTOC', 'contents'],
  ['TOCInline', 'contents'],
  ['include', 'include', { href: [] }],
  ['Snippet', 'include', { href: ['file'] }],

  // Syntax other than JSX. A container's type is part of its tag.
  [DIALECT_ELEMENTS.abbreviation, 'field'],
  [DIALECT_ELEMENTS.admonition, 'callout'],
  [DIALECT_ELEMENTS.codeGroup, 'codeGroup'],
  [DIALECT_ELEMENTS.contents, 'contents'],
  [DIALECT_ELEMENTS.icon, 'icon'],
  [DIALECT_ELEMENTS.include, 'include', { href: ['file', 'codeFile'] }],
  [DIALECT_ELEMENTS.tab, 'tab'],
  [DIALECT_ELEMENTS.tabs, 'tabs'],
  [':::', 'callout'],
  [':::caption', 'wrapper'],
  [':::code-group', 'codeGroup'],
  [':::details', 'accordion'],
  [':::html', 'wrapper'],
  [':::raw', 'wrapper'],
  [':::steps', 'steps'],
  [':::tab', 'tab'],
  [':::tabs', 'tabs'],
  [':::v-pre', 'wrapper'],
];

/** The built-in rules, by tag. Every other tag becomes a placeholder. */
export const COMPONENT_RULES: ReadonlyMap<string, ComponentRule> = new Map(
  RULE_ROWS.map(([tag, renderer, propNames = {}]) => [
    tag,
    { renderer, propNames },
  ]),
);
