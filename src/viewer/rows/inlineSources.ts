import { getDescendantText } from '../../documents/getVisibleText';
import { getInlineNodes } from '../../documents/inline/getInlineNodes';
import { getImageColorScheme } from '../../documents/links';
import type {
  ComponentNode,
  ImageNode,
  InlineNode,
  Origin,
  ParagraphNode,
} from '../../documents/types';
import type { InlineSource } from './types';

export function readInlineSource(source: InlineSource): InlineNode[] {
  return Array.isArray(source) ? source : getInlineNodes(source);
}

/** For inline Markdown that is not a block of the tree, such as a title prop. */
export function createMarkdownSource(
  content: string,
  origin: Origin,
): ParagraphNode {
  return {
    type: 'paragraph',
    key: '',
    startLine: 1,
    endLine: 1,
    children: [],
    origin,
    content,
  };
}

export function createOptionalSource(
  content: string | null,
  origin: Origin,
): ParagraphNode | null {
  return content ? createMarkdownSource(content, origin) : null;
}

export function createPlainSource(content: string): InlineNode[] {
  return [{ type: 'text', key: 'text', children: [], content }];
}

/** For a block component that shows as a line of text, such as an icon. */
export function createComponentSource(node: ComponentNode): InlineNode[] {
  const { key, name, props } = node;
  const text = getDescendantText(node);
  const children = text === '' ? [] : createPlainSource(text);
  return [{ type: 'inlineComponent', key, name, props, children }];
}

/** For an image that a prop names, such as that of a card. */
export function createPropImageNode({
  url,
  darkUrl = null,
  alt = '',
}: Pick<ImageNode, 'url'> & Partial<ImageNode>): ImageNode {
  return {
    type: 'image',
    key: 'image',
    children: [],
    url,
    darkUrl,
    colorScheme: getImageColorScheme(url),
    alt,
    title: null,
    width: null,
    height: null,
  };
}
