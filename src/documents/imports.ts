import { parseProgram } from './literals';
import type { DocumentTree } from './types';

/** One import declaration, without the attributes that remark-mdx rejects. */
const IMPORT_PATTERN = /^import\s[^'"]{1,4000}(['"]).+?\1/gm;

/** Returns the module specifier of each imported name. */
export function getImports(document: DocumentTree): Map<string, string> {
  const specifiers = new Map<string, string>();
  const declarations = document.moduleStatements.flatMap(
    ({ source }) => source.match(IMPORT_PATTERN) ?? [],
  );
  for (const declaration of declarations) {
    const [node] = parseProgram(declaration)?.body ?? [];
    if (node?.type === 'ImportDeclaration') {
      for (const { local } of node.specifiers) {
        specifiers.set(local.name, String(node.source.value));
      }
    }
  }
  return specifiers;
}
