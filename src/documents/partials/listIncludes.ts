import { getDocumentKind, isImageFile } from '../../directories/fileTypes';
import { forEachInSlices } from '../../utils/timeSlicer';
import {
  createCodeInfo,
  readIncludeReference,
  type IncludeReference,
} from '../components/includeReference';
import { findProp, getRenderer } from '../components/readProps';
import { getImports } from '../imports';
import { iterateBlocks } from '../iterateBlocks';
import { getStringProp } from '../props';
import type { BlockNode, ComponentNode, DocumentTree } from '../types';

export interface Include extends IncludeReference {
  node: ComponentNode;
  /** The tag is an imported document, so its children are content too. */
  isPartialTag: boolean;
  /** Set when the file is an image, which is shown and not read. */
  imageAlt?: string;
}

/** An import of a file, as opposed to a module, names an extension. */
const FILE_SPECIFIER_PATTERN = /\.(?![jt]sx?["'])\w+(\?raw)?["']/;

/** Vite's and webpack's ways to import a file as text. */
const RAW_IMPORT_PATTERN = /^!*raw-loader!|\?raw$/;

/** Parses imports only when one names a file, because that loads remark. */
function getFileImports(document: DocumentTree): Map<string, string> {
  const hasFileImport = document.moduleStatements.some(
    ({ source }) =>
      FILE_SPECIFIER_PATTERN.test(source) || source.includes('raw-loader!'),
  );
  return hasFileImport ? getImports(document) : new Map<string, string>();
}

/** Returns the expression that supplies the code or image of `node`. */
function getContentExpression(node: ComponentNode): string | undefined {
  const renderer = getRenderer(node);
  if (renderer !== 'code' && renderer !== 'image') {
    return undefined;
  }
  const prop = findProp(node, renderer);
  const [child] = node.children;
  if (prop?.kind === 'expression') {
    return prop.source.trim();
  }
  return child?.type === 'paragraph'
    ? /^\{\s*(\w+)\s*\}$/.exec(child.content)?.[1]
    : undefined;
}

function readImport(
  node: ComponentNode,
  specifiers: Map<string, string>,
): Include | null {
  const include = {
    node,
    sectionName: null,
    lineRange: null,
    codeInfo: null,
    isPartialTag: false,
  };
  const tagPath = specifiers.get(node.name);
  if (tagPath !== undefined && getDocumentKind(tagPath) !== null) {
    return { ...include, path: tagPath, isPartialTag: true };
  }
  const specifier = specifiers.get(getContentExpression(node) ?? '') ?? '';
  if (RAW_IMPORT_PATTERN.test(specifier)) {
    const path = specifier.replace(RAW_IMPORT_PATTERN, '');
    return { ...include, path, codeInfo: createCodeInfo(node, path) };
  }
  return isImageFile(specifier)
    ? {
        ...include,
        path: specifier,
        imageAlt: getStringProp(node, 'alt') ?? '',
      }
    : null;
}

/** Lists the nodes in `blocks` of `document` whose content is another file. */
export async function listIncludes(
  document: DocumentTree,
  blocks: BlockNode[],
): Promise<Include[]> {
  const specifiers = getFileImports(document);
  const includes: Include[] = [];
  await forEachInSlices(iterateBlocks(blocks, null), ({ block: node }) => {
    if (node.type !== 'component') {
      return;
    }
    const reference = readIncludeReference(node);
    const include = reference
      ? { ...reference, node, isPartialTag: false }
      : readImport(node, specifiers);
    if (include) {
      includes.push(include);
    }
  });
  return includes;
}
