import type { Expression, Pattern, Program, SpreadElement } from 'estree';
import remarkMdx from 'remark-mdx';
import remarkParse from 'remark-parse';
import { unified } from 'unified';
import type { Literal } from './types';

function createProcessor() {
  return unified().use(remarkParse).use(remarkMdx).freeze();
}

let processor: ReturnType<typeof createProcessor> | undefined;

/**
 * Parses one MDX expression or import/export block to a syntax tree. Returns
 * null on a syntax error. Nothing is evaluated.
 */
export function parseProgram(mdx: string): Program | null {
  processor ??= createProcessor();
  try {
    const [node] = processor.parse(mdx).children;
    return node?.type === 'mdxFlowExpression' || node?.type === 'mdxjsEsm'
      ? (node.data?.estree ?? null)
      : null;
  } catch {
    return null;
  }
}

function readLiteral(
  node: Expression | Pattern | SpreadElement | null,
): Literal | undefined {
  switch (node?.type) {
    case 'Literal':
      return 'regex' in node || 'bigint' in node ? undefined : node.value;
    case 'TemplateLiteral':
      return node.expressions.length === 0
        ? (node.quasis[0]?.value.cooked ?? undefined)
        : undefined;
    case 'UnaryExpression': {
      const operand = readLiteral(node.argument);
      return node.operator === '-' && typeof operand === 'number'
        ? -operand
        : undefined;
    }
    case 'ArrayExpression':
      return node.elements.map(readLiteral);
    case 'ObjectExpression':
      return Object.fromEntries(
        node.properties.flatMap(property => {
          if (property.type !== 'Property' || property.computed) {
            return [];
          }
          const { key, value } = property;
          const name = key.type === 'Identifier' ? key.name : readLiteral(key);
          return typeof name === 'string' || typeof name === 'number'
            ? [[name, readLiteral(value)] as const]
            : [];
        }),
      );
    default:
      return undefined;
  }
}

/** Returns the value of the JavaScript `source` if it is a literal. */
export function parseLiteral(source: string): Literal | undefined {
  const [statement] = parseProgram(`{${source}}`)?.body ?? [];
  return statement?.type === 'ExpressionStatement'
    ? readLiteral(statement.expression)
    : undefined;
}
