import type { Token } from 'markdown-it';
import { getFootnote } from '../footnotes';
import { extractHtmlText } from '../html/sanitize';
import { pairTags } from '../syntax/pairTags';
import { isSpaceExpression } from '../syntax/splitContent';
import { getTag } from '../syntax/tokens';
import type { HtmlAttributes, InlineNode, Origin } from '../types';
import { InlineStack } from './InlineStack';
import { createStyledNode, InlineTagReader } from './InlineTagReader';
import { createImageNode, createLinkNode } from './linkNodes';

function getAttributes({ attrs }: Token): HtmlAttributes {
  return Object.fromEntries(
    (attrs ?? []).map(([name, value]) => [name, String(value)]),
  );
}

function getAltText({ type, content, children }: Token): string {
  if (type === 'softbreak' || type === 'hardbreak') {
    return ' ';
  }
  return children ? children.map(getAltText).join('') : content;
}

function addImage(stack: InlineStack, token: Token) {
  const alt = getAltText(token);
  const image = createImageNode(stack.createKey(), {
    ...getAttributes(token),
    alt,
  });
  stack.append(image);
  stack.appendText(image ? '' : alt);
}

function addFootnoteReference(
  stack: InlineStack,
  label: string,
  origin: Origin,
) {
  const number = getFootnote(origin, label)?.number;
  if (number) {
    stack.append({
      type: 'footnoteReference',
      key: stack.createKey(),
      children: [],
      label,
      number,
    });
  } else {
    stack.appendText(`[^${label}]`);
  }
}

function addContentNode(
  stack: InlineStack,
  type: 'inlineCode' | 'expression',
  content: string,
) {
  stack.append({ type, key: stack.createKey(), children: [], content });
}

function addLeaf(stack: InlineStack, token: Token, origin: Origin) {
  const { content } = token;
  switch (token.type) {
    case 'softbreak':
      return stack.appendText('\n');
    case 'hardbreak':
      return stack.appendLineBreak();
    case 'code_inline':
      return addContentNode(stack, 'inlineCode', content);
    case 'preformatted':
      return addContentNode(stack, 'inlineCode', extractHtmlText(content));
    case 'expression':
      return isSpaceExpression(content)
        ? stack.appendText(' ')
        : addContentNode(stack, 'expression', content);
    case 'math_inline':
      return stack.append({
        type: 'inlineMath',
        key: stack.createKey(),
        children: [],
        content,
        isDisplay: token.markup === '$$',
      });
    case 'image':
      return addImage(stack, token);
    case 'footnote_ref':
      return addFootnoteReference(stack, content, origin);
    case 'hidden':
      return;
    default:
      return stack.appendText(content);
  }
}

/** Converts the inline tokens of one block to a tree. */
export function buildInlineNodes(
  tokens: readonly Token[],
  origin: Origin,
): InlineNode[] {
  const stack = new InlineStack();
  const tagReader = new InlineTagReader(stack);
  const counterparts = pairTags(
    tokens.map(token => (token.type === 'tag' ? getTag(token) : null)),
  );
  tokens.forEach((token, index) => {
    if (token.type === 'tag') {
      tagReader.addTag(getTag(token), counterparts.has(index));
    } else if (token.type === 'link_open') {
      stack.open(
        token.tag,
        createLinkNode(stack.createKey(), getAttributes(token)),
      );
    } else if (token.nesting > 0) {
      stack.open(token.tag, createStyledNode(stack.createKey(), token.tag));
    } else if (token.nesting < 0) {
      stack.close(token.tag);
    } else {
      addLeaf(stack, token, origin);
    }
  });
  return stack.nodes;
}
