import { getDocumentKind } from '../../directories/fileTypes';
import {
  readIncludeReference,
  type IncludeReference,
} from '../components/includeReference';
import { getImports } from '../imports';
import type { BlockNode, ComponentNode, DocumentTree } from '../types';
import { walkBlocks } from '../walkBlocks';

export interface Include extends IncludeReference {
  node: ComponentNode;
  /** The tag names an imported document, so its children are content too. */
  isImport: boolean;
}

const MARKDOWN_SPECIFIER_PATTERN = /\.(mdx?|markdown)["']/i;

/** Parses imports only when one names a document, because that loads remark. */
function getPartialImports(document: DocumentTree): Map<string, string> {
  const hasPartial = document.moduleStatements.some(({ source }) =>
    MARKDOWN_SPECIFIER_PATTERN.test(source),
  );
  const imports = hasPartial ? [...getImports(document)] : [];
  return new Map(imports.filter(([, path]) => getDocumentKind(path) !== null));
}

/** Lists the includes and imported partials in `blocks` of `document`. */
export function listIncludes(
  document: DocumentTree,
  blocks: BlockNode[],
): Include[] {
  const pathsByTag = getPartialImports(document);
  const includes: Include[] = [];
  walkBlocks(blocks, node => {
    if (node.type !== 'component') {
      return;
    }
    const path = pathsByTag.get(node.name);
    const reference =
      path === undefined
        ? readIncludeReference(node)
        : { path, sectionName: null, lineRange: null, codeInfo: null };
    if (reference) {
      includes.push({ ...reference, node, isImport: path !== undefined });
    }
  });
  return includes;
}
