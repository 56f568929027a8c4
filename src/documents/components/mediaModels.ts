import { isAllowedUrl } from '../links/urls';
import { parseLiteral } from '../literals';
import { getStringProp } from '../props';
import type { ComponentNode } from '../types';
import type { PropRole } from './componentRules';
import { createGeneratedFields } from './generatedFields';
import type {
  AnyComponentNode,
  ComponentModel,
  ImageModel,
  LinkModel,
} from './models';
import {
  findProp,
  formatScalar,
  getChildText,
  readText,
  readValue,
} from './readProps';

/** A path, alone or as the argument of a call that returns its URL. */
const PATH_SOURCE = String.raw`(?:(?:require|useBaseUrl|withBase)\(\s*)?["']([^"']+)["']`;

const PATH_CALL_PATTERN = new RegExp(
  String.raw`^\s*${PATH_SOURCE}\s*\)(?:\.default)?\s*$`,
);

const YOUTUBE_ID_PATTERN = /^[\w-]{11}$/;

function getSource(node: AnyComponentNode, role: PropRole): string {
  const prop = findProp(node, role);
  return prop?.kind === 'expression' ? prop.source : '';
}

/** Reads a URL prop. Returns null when it is computed, or not allowed. */
export function readUrl(node: AnyComponentNode, role: PropRole): string | null {
  const url =
    formatScalar(readValue(node, role)) ??
    PATH_CALL_PATTERN.exec(getSource(node, role))?.[1];
  return url !== undefined && isAllowedUrl(url) ? url : null;
}

/** Reads one entry of `sources={{ light: "a.png", dark: "b.png" }}`. */
function readThemedUrl(node: AnyComponentNode, scheme: string): string | null {
  const pattern = new RegExp(String.raw`\b${scheme}:\s*${PATH_SOURCE}`);
  const url = pattern.exec(getSource(node, 'image'))?.[1];
  return url !== undefined && isAllowedUrl(url) ? url : null;
}

export function createImageModel(node: AnyComponentNode): ImageModel | null {
  const url = readUrl(node, 'image') ?? readThemedUrl(node, 'light');
  return url === null
    ? null
    : {
        kind: 'image',
        url,
        darkUrl: readThemedUrl(node, 'dark'),
        alt: getStringProp(node, 'alt') ?? '',
      };
}

export function createLinkModel(
  node: AnyComponentNode,
  isButton: boolean,
): LinkModel | null {
  const href = readUrl(node, 'href');
  if (href === null) {
    return null;
  }
  const label = getChildText(node) || (readText(node, 'title') ?? href);
  return { kind: 'link', href, label, isButton };
}

export function createVideoModel(node: AnyComponentNode): LinkModel | null {
  const url = readUrl(node, 'href');
  if (url === null) {
    return null;
  }
  return {
    kind: 'link',
    href: YOUTUBE_ID_PATTERN.test(url)
      ? `https://www.youtube.com/watch?v=${url}`
      : url,
    label: readText(node, 'title') ?? 'Watch the video',
    isButton: true,
  };
}

/** Reads the `code` prop, or an only child that is a string or its source. */
function readCode(node: ComponentNode): string | null {
  const [child] = node.children;
  const source =
    node.children.length === 1 && child?.type === 'paragraph'
      ? /^\{([^]*)\}$/.exec(child.content.trim())?.[1]
      : undefined;
  const code =
    source === undefined
      ? readValue(node, 'code')
      : (parseLiteral(source) ?? `{${source}}`);
  return typeof code === 'string' ? code.replace(/^\n+/, '').trimEnd() : null;
}

export function createCodeModel(node: ComponentNode): ComponentModel | null {
  const code = readCode(node);
  if (code === null) {
    return node.children.length > 0 ? { kind: 'wrapper' } : null;
  }
  const lines = code.split('\n');
  const language = formatScalar(readValue(node, 'language')) ?? 'text';
  const title = readText(node, 'title');
  return {
    kind: 'generatedBlock',
    node: {
      ...createGeneratedFields(node),
      type: 'code',
      info: title === null ? language : `${language} [${title}]`,
      lines,
      contentStartLine: Math.max(node.startLine, node.endLine - lines.length),
    },
  };
}

export function createDiagramModel(node: ComponentNode): ComponentModel | null {
  const content = readCode(node);
  return content === null
    ? null
    : {
        kind: 'generatedBlock',
        node: {
          ...createGeneratedFields(node),
          type: 'diagram',
          info: 'mermaid',
          content,
        },
      };
}
