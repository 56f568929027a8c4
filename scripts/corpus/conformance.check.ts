import { DomUtils, parseDocument as parseHtml } from 'htmlparser2';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { findFrontMatter } from '../../src/documents/frontMatter';
import { REMOVED_TAGS } from '../../src/documents/html/tagNames';
import { isAllowedUrl } from '../../src/documents/links/urls';
import { parseDocument } from '../../src/documents/parseDocument';
import type { CheckResult, Corpus } from './corpus';
import { renderHtml } from './renderHtml';

const SUITES = ['commonmark/spec.json', 'gfm/spec.json', 'gfm/extensions.json'];

/** The attributes that affect what a reader sees or can follow. */
const COMPARED_ATTRIBUTES = [
  'href',
  'src',
  'alt',
  'title',
  'start',
  'align',
  'checked',
];

interface Example {
  example: number;
  section: string;
  markdown: string;
  html: string;
}

type HtmlNode = ReturnType<typeof parseHtml>['children'][number];

/** The tree has no table sections, and no distinction of tight and loose lists. */
function isTransparent(name: string, parentName: string): boolean {
  return (
    ['thead', 'tbody'].includes(name) ||
    (name === 'p' && ['li', 'td', 'th'].includes(parentName))
  );
}

function normalizeNode(node: HtmlNode, parentName: string): string {
  if (!DomUtils.isTag(node)) {
    return DomUtils.isText(node) ? node.data : '';
  }
  const { name, attribs } = node;
  if (name === 'pre') {
    return `<pre>${encodeURIComponent(DomUtils.textContent(node))}</pre>`;
  }
  const content = node.children
    .map(child => normalizeNode(child, name))
    .join('');
  // CommonMark nests these and GFM merges them, which looks the same.
  if (name === 'strong' && parentName === 'strong') {
    return content;
  }
  if (isTransparent(name, parentName)) {
    return ` ${content} `;
  }
  const attributes = COMPARED_ATTRIBUTES.filter(key => key in attribs).map(
    key => ` ${key}="${attribs[key]}"`,
  );
  return `<${name}${attributes.join('')}>${content}</${name}>`;
}

function normalizeHtml(html: string): string {
  return parseHtml(html.replace(/<\/(?:img|input)>/g, ''))
    .children.map(node => normalizeNode(node, ''))
    .join('')
    .replace(/[ \n]+/g, ' ')
    .replace(
      / ?(<\/?(?:p|h\d|ul|ol|li|pre|hr|br|input|blockquote|div|table|t[rhd])\b[^<>]*>) ?/g,
      '$1',
    )
    .trim();
}

function listWords(html: string): string[] {
  const document = parseHtml(html.replace(/</g, ' <'));
  DomUtils.findAll(
    ({ name }) => REMOVED_TAGS.has(name),
    document.children,
  ).forEach(DomUtils.removeElement);
  return DomUtils.textContent(document).match(/[\p{L}\d]{2,}/gu) ?? [];
}

const RAW_HTML_PATTERN = /<(?:[!?]|\/?[a-z][a-z\d-]*(?:[\s/>]|$))/i;

/** Names the deliberate difference that explains `actualHtml`, if one does. */
function classifyDifference(
  { markdown, html, section }: Example,
  actualHtml: string,
): string | null {
  const actualText = listWords(actualHtml).join(' ');
  const tagText = markdown.match(/<[^<>]*>/g)?.join('') ?? '';
  const keepsProse = listWords(html).every(
    word => actualText.includes(word) || tagText.includes(word),
  );
  const urls = [...html.matchAll(/href="([^"]*)"/g)].map(
    match => match[1] ?? '',
  );
  const removeLinks = (source: string) =>
    normalizeHtml(source.replace(/<\/?a\b[^>]*>/g, ''));
  const differsInLinksOnly = removeLinks(html) === removeLinks(actualHtml);

  if (findFrontMatter(markdown)) {
    return 'front matter is hidden';
  }
  if (/footnote/i.test(section) && keepsProse) {
    return 'footnotes stay at their definition';
  }
  if (differsInLinksOnly && !urls.every(isAllowedUrl)) {
    return 'a scheme outside the allow-list is not a link';
  }
  if (section === 'Strikethroughs' && /(?<!~)~(?!~)/.test(markdown)) {
    return 'a single tilde is text';
  }
  if (
    (differsInLinksOnly || section === 'Interop') &&
    /:\/\/|www\.|@/.test(markdown)
  ) {
    return 'bare URLs follow linkify-it';
  }
  if (keepsProse && RAW_HTML_PATTERN.test(markdown)) {
    return 'raw HTML is sanitised, and read as tags around Markdown';
  }
  return null;
}

function checkSuite(directory: string, suite: string): CheckResult {
  const examples = JSON.parse(
    readFileSync(path.join(directory, 'specs', suite), 'utf8'),
  ) as Example[];
  const differenceCounts = new Map<string, number>();
  const failures: string[] = [];
  let equalCount = 0;
  for (const example of examples) {
    const document = parseDocument(example.markdown, {
      relPath: 'example.md',
      kind: 'md',
      hasDialects: false,
    });
    const html = renderHtml(document.children);
    if (normalizeHtml(html) === normalizeHtml(example.html)) {
      equalCount++;
      continue;
    }
    const difference = classifyDifference(example, html);
    if (difference) {
      differenceCounts.set(
        difference,
        (differenceCounts.get(difference) ?? 0) + 1,
      );
    } else {
      failures.push(
        `${suite} example ${example.example}: ${JSON.stringify(example.markdown)} gives ${normalizeHtml(html)}, expected ${normalizeHtml(example.html)}`,
      );
    }
  }
  const lines = [...differenceCounts].map(
    ([difference, count]) => `\n    ${count} differ: ${difference}`,
  );
  return {
    summary: `\n  ${suite}: ${equalCount} of ${examples.length} equal${lines.join('')}`,
    failures,
  };
}

/** Compares the tree, without dialect rules, with the CommonMark and GFM examples. */
export default function checkConformance({ directory }: Corpus): CheckResult {
  const results = SUITES.map(suite => checkSuite(directory, suite));
  return {
    summary: results.map(({ summary }) => summary).join(''),
    failures: results.flatMap(({ failures }) => failures),
  };
}
