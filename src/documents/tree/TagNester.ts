import { countLineBreaks } from '../../utils/lines';
import { getTagCategory } from '../html/tagNames';
import { toAlignment } from '../html/toAlignment';
import { getPropValue } from '../props';
import { isProseTag } from '../syntax/pairTags';
import type { Tag } from '../syntax/tokens';
import type { BlockNode, ParagraphNode } from '../types';
import type { BlockStack, Frame } from './BlockStack';
import { createTagNode } from './containerNodes';
import type { TargetIndex } from './TargetIndex';

/** Elements that add no node; their children go to their parent. */
const TRANSPARENT_TAGS = new Set([
  'thead',
  'tbody',
  'tfoot',
  'colgroup',
  'col',
]);

/** The open elements that a tag closes, since HTML lets their end tags be omitted. */
const IMPLIED_END_TAGS = new Map([
  ['p', ['p']],
  ['li', ['p', 'li']],
  ['dt', ['p', 'dt', 'dd']],
  ['dd', ['p', 'dt', 'dd']],
  ['td', ['p', 'td', 'th']],
  ['th', ['p', 'td', 'th']],
  ['tr', ['p', 'td', 'th', 'tr']],
]);

/** A call with many more arguments overflows the stack. */
const MAX_ARGUMENT_COUNT = 4_096;

/** Returns NaN unless a dialect rule has recorded the length of its marker. */
function getMarkerLength(tag: Tag): number {
  return tag.source === undefined
    ? Number(getPropValue(tag, 'markerLength'))
    : NaN;
}

/** Nests flat opening and closing tags. An unmatched tag damages only itself. */
export class TagNester {
  /** The first line of the nodes that were replaced, since it was last reset. */
  replacedLine = Infinity;

  constructor(
    private readonly stack: BlockStack,
    private readonly targets: TargetIndex,
  ) {}

  addTag(tag: Tag, startLine: number, endLine: number): void {
    if (TRANSPARENT_TAGS.has(tag.name)) {
      return;
    }
    if (tag.kind === 'close') {
      this.closeTag(tag, startLine, endLine);
      return;
    }
    const { stack } = this;
    const impliedEndTags = IMPLIED_END_TAGS.get(tag.name);
    while (
      stack.top?.closer === 'tag' &&
      impliedEndTags?.includes(stack.top.tag?.name ?? '')
    ) {
      this.closeFrame();
    }
    this.targets.addTag(tag, startLine);
    if (stack.isFull) {
      this.appendAsText(tag, startLine, endLine);
      return;
    }
    const node = createTagNode(
      tag,
      stack.createFields(startLine, endLine),
      stack.parent,
    );
    if (tag.kind === 'open') {
      stack.open({ node, closer: 'tag', tag });
    } else {
      stack.append(node);
    }
  }

  /** Closes the frame at `index`, and all frames inside it. */
  closeFrames(index: number, endLine = 0): void {
    const { stack } = this;
    while (stack.frames.length > index + 1) {
      this.closeFrame();
    }
    stack.extendToLine(endLine);
    do {
      this.closeFrame();
    } while (stack.top?.hasClosingTag);
  }

  private closeTag(tag: Tag, startLine: number, endLine: number) {
    const { frames } = this.stack;
    let isInsideContainer = false;
    for (let index = frames.length - 1; index >= 0; index--) {
      const frame = frames[index];
      if (
        frame?.closer === 'tag' &&
        frame.tag?.name === tag.name &&
        !frame.hasClosingTag
      ) {
        frame.hasClosingTag = true;
        if (isInsideContainer) {
          this.stack.extendToLine(endLine);
        } else {
          this.closeFrames(index, endLine);
          this.closeEnclosingContainers(tag, endLine);
        }
        return;
      }
      isInsideContainer ||= frame?.closer === 'token';
    }
    if (getTagCategory(tag.name) === 'component') {
      this.appendAsText(tag, startLine, endLine);
    }
  }

  /** One `:::` also closes the directly enclosing containers whose marker is no longer. */
  private closeEnclosingContainers(closingTag: Tag, endLine: number) {
    const { stack } = this;
    while (
      stack.top?.tag?.name === closingTag.name &&
      getMarkerLength(stack.top.tag) <= getMarkerLength(closingTag)
    ) {
      this.closeFrames(stack.frames.length - 1, endLine);
    }
  }

  private appendAsText({ source }: Tag, startLine: number, endLine: number) {
    if (source !== undefined) {
      this.stack.append({
        type: 'paragraph',
        ...this.stack.createFields(startLine, endLine),
        content: source,
      });
    }
  }

  private closeFrame() {
    const frame = this.stack.pop();
    const replacement =
      frame && (this.convertHeading(frame) ?? this.convertUnclosedTag(frame));
    if (frame && replacement) {
      const { siblings } = this.stack;
      siblings.pop();
      for (
        let index = 0;
        index < replacement.length;
        index += MAX_ARGUMENT_COUNT
      ) {
        siblings.push(...replacement.slice(index, index + MAX_ARGUMENT_COUNT));
      }
      this.replacedLine = Math.min(this.replacedLine, frame.node.startLine);
    }
  }

  /** Makes the first paragraph of `<h1>` to `<h6>` a heading. */
  private convertHeading({ node }: Frame): BlockNode[] | null {
    if (node.type !== 'html' || !/^h[1-6]$/.test(node.name)) {
      return null;
    }
    const [firstChild, ...otherChildren] = node.children;
    if (firstChild?.type !== 'paragraph') {
      return null;
    }
    const endLine =
      otherChildren.length > 0 ? firstChild.endLine : node.endLine;
    const fields = this.stack.createFields(node.startLine, endLine);
    const level = Number(node.name[1]);
    const heading = this.targets.addHeading(firstChild.content, level, fields);
    heading.alignment = toAlignment(node.attributes.align);
    return [heading, ...otherChildren];
  }

  /** Makes a tag that was never closed text, and its children its siblings. */
  private convertUnclosedTag({
    node,
    tag,
    hasClosingTag,
  }: Frame): BlockNode[] | null {
    if (tag?.source === undefined || hasClosingTag) {
      return null;
    }
    const category = getTagCategory(tag.name);
    if (category === 'block' || (category === 'phrasing' && !isProseTag(tag))) {
      return null;
    }
    const tagEndLine = node.startLine + countLineBreaks(tag.source);
    const paragraph: ParagraphNode = {
      type: 'paragraph',
      ...this.stack.createFields(node.startLine, tagEndLine),
      content: tag.source,
    };
    const [firstChild] = node.children;
    if (
      firstChild?.type !== 'paragraph' ||
      firstChild.startLine !== tagEndLine
    ) {
      return [paragraph, ...node.children];
    }
    paragraph.content += /^[.,:;!?)]/.test(firstChild.content)
      ? firstChild.content
      : ` ${firstChild.content}`;
    paragraph.endLine = firstChild.endLine;
    return [paragraph, ...node.children.slice(1)];
  }
}
