import { getInlineNodes } from '../../src/documents/inline/getInlineNodes';
import type {
  BlockNode,
  InlineNode,
  TextStyleName,
} from '../../src/documents/types';

// Writes a document tree as the HTML that the specifications' examples expect.

const STYLE_TAGS: Partial<Record<TextStyleName, string>> = {
  emphasis: 'em',
  strikethrough: 'del',
  monospace: 'code',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function renderElement(
  name: string,
  content: string,
  attributes: Record<string, string | number | null> = {},
): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) =>
      value === null ? '' : ` ${key}="${escapeHtml(String(value))}"`,
    )
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

function renderInline(node: InlineNode): string {
  const content = node.children.map(renderInline).join('');
  switch (node.type) {
    case 'text':
      return escapeHtml(node.content);
    case 'inlineCode':
      return renderElement('code', escapeHtml(node.content));
    case 'styled':
      return renderElement(STYLE_TAGS[node.style] ?? node.style, content);
    case 'lineBreak':
      return '<br>';
    case 'link':
      return renderElement('a', content, { href: node.url, title: node.title });
    case 'image':
      return renderElement('img', '', {
        src: node.url,
        alt: node.alt,
        title: node.title,
      });
    case 'inlineComponent':
      return renderElement(node.name, content);
    case 'footnoteReference':
      return renderElement('sup', String(node.number));
    default:
      return renderElement(node.type, escapeHtml(node.content));
  }
}

function renderBlock(node: BlockNode): string {
  const content =
    node.type === 'paragraph' || node.type === 'heading'
      ? getInlineNodes(node).map(renderInline).join('')
      : renderHtml(node.children);
  switch (node.type) {
    case 'paragraph':
      return renderElement('p', content);
    case 'heading':
      return renderElement(`h${node.level}`, content);
    case 'code':
      return renderElement(
        'pre',
        renderElement(
          'code',
          escapeHtml(node.lines.map(line => `${line}\n`).join('')),
        ),
      );
    case 'thematicBreak':
      return '<hr>';
    case 'list':
      return renderElement(node.start === null ? 'ul' : 'ol', content, {
        start: node.start === 1 ? null : node.start,
      });
    case 'listItem': {
      const checkbox = renderElement('input', '', {
        checked: node.isChecked ? '' : null,
      });
      return renderElement(
        'li',
        (node.isChecked === null ? '' : checkbox) + content,
      );
    }
    case 'tableRow':
      return renderElement('tr', content);
    case 'tableCell':
      return renderElement(node.isHeader ? 'th' : 'td', content, {
        align: node.alignment,
      });
    case 'html':
    case 'component':
      return renderElement(node.name, content);
    default:
      return renderElement(node.type, content);
  }
}

export function renderHtml(blocks: readonly BlockNode[]): string {
  return blocks.map(renderBlock).join('');
}
