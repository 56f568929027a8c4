import { sanitizeAttributes } from '../html/sanitize';
import { getTagCategory } from '../html/tagNames';
import { isProseTag } from '../syntax/pairTags';
import type { Tag } from '../syntax/tokens';
import type { InlineNode, TextStyleName } from '../types';
import type { InlineStack } from './InlineStack';
import { createImageNode, createLinkNode, createMediaNode } from './linkNodes';

/** The style of each HTML element. markdown-it's tokens have these names too. */
const TEXT_STYLES = new Map<string, TextStyleName>([
  ['b', 'strong'],
  ['strong', 'strong'],
  ['cite', 'emphasis'],
  ['dfn', 'emphasis'],
  ['em', 'emphasis'],
  ['i', 'emphasis'],
  ['var', 'emphasis'],
  ['del', 'strikethrough'],
  ['s', 'strikethrough'],
  ['strike', 'strikethrough'],
  ['ins', 'underline'],
  ['u', 'underline'],
  ['mark', 'highlight'],
  ['kbd', 'keyboard'],
  ['code', 'monospace'],
  ['samp', 'monospace'],
  ['tt', 'monospace'],
  ['small', 'small'],
  ['sub', 'subscript'],
  ['sup', 'superscript'],
]);

export function createStyledNode(
  key: string,
  tagName: string,
): InlineNode | null {
  const style = TEXT_STYLES.get(tagName);
  return style ? { type: 'styled', key, children: [], style } : null;
}

/** Turns the tags of one block into inline nodes. */
export class InlineTagReader {
  /** From a `<source>` of the current `<picture>`. */
  private darkImageUrl = '';
  /** The name of a `<video>` or `<audio>` that awaits its `<source>`. */
  private mediaName: string | null = null;

  constructor(private readonly stack: InlineStack) {}

  addTag(tag: Tag, isPaired: boolean): void {
    const { stack } = this;
    const { kind, name } = tag;
    const category = getTagCategory(name);
    const isUnmatched = !isPaired && kind !== 'selfClosing';
    if (category === 'component' ? isUnmatched : !isPaired && isProseTag(tag)) {
      stack.appendText(tag.source ?? '');
    } else if (kind === 'close') {
      stack.close(`<${name}`);
      // A block-level element inside a heading or cell still separates words.
      stack.appendText(category === 'block' ? ' ' : '');
    } else if (name === 'br') {
      stack.appendLineBreak();
    } else if (kind === 'open') {
      stack.open(`<${name}`, this.createNode(tag));
    } else {
      stack.append(this.createNode(tag));
    }
  }

  private createNode(tag: Tag): InlineNode | null {
    const key = this.stack.createKey();
    const { name, props } = tag;
    switch (name) {
      case 'a':
        return createLinkNode(key, sanitizeAttributes(tag));
      case 'img':
        return this.createImage(key, tag);
      case 'video':
      case 'audio':
        this.mediaName = name;
        this.addSource(key, tag);
        return null;
      case 'source':
        this.addSource(key, tag);
        return null;
      default:
        return getTagCategory(name) === 'component'
          ? { type: 'inlineComponent', key, children: [], name, props }
          : createStyledNode(key, name);
    }
  }

  private createImage(key: string, tag: Tag): InlineNode | null {
    const attributes = sanitizeAttributes(tag);
    const image = createImageNode(key, attributes, this.darkImageUrl);
    this.darkImageUrl = '';
    this.stack.appendText(image ? '' : (attributes.alt ?? ''));
    return image;
  }

  private addSource(key: string, tag: Tag) {
    const { src, srcset, media } = sanitizeAttributes(tag);
    if (src && this.mediaName) {
      this.stack.append(createMediaNode(key, this.mediaName, src));
      this.mediaName = null;
    } else if (srcset && media?.includes('dark')) {
      this.darkImageUrl = srcset.trim().split(/,?\s/)[0] ?? '';
    }
  }
}
