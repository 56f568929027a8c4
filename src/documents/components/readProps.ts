import { DIALECT_ELEMENTS } from '../dialects/elementNames';
import { getInlineText, getDescendantText } from '../getVisibleText';
import { getPropValue, getStringProp } from '../props';
import type { BlockNode, Literal, Prop } from '../types';
import {
  COMPONENT_RULES,
  DEFAULT_PROP_NAMES,
  type ComponentRule,
  type PropRole,
  type Renderer,
} from './componentRules';
import type { AnyComponentNode } from './models';

export function findRule(node: AnyComponentNode): ComponentRule | undefined {
  const { container, slashBlock } = DIALECT_ELEMENTS;
  if (node.name !== container && node.name !== slashBlock) {
    return COMPONENT_RULES.get(node.name);
  }
  return (
    COMPONENT_RULES.get(container + (getStringProp(node, 'type') ?? '')) ??
    COMPONENT_RULES.get(container)
  );
}

export function getRenderer(block: BlockNode): Renderer | undefined {
  return block.type === 'component' ? findRule(block)?.renderer : undefined;
}

/** Finds the prop of `node` that supplies `role` under the node's rule. */
export function findProp(
  node: AnyComponentNode,
  role: PropRole,
): Prop | undefined {
  const names: readonly string[] =
    findRule(node)?.propNames[role] ?? DEFAULT_PROP_NAMES[role];
  return names
    .map(name => node.props.find(prop => prop.name === name))
    .find(prop => prop !== undefined);
}

export function readValue(
  node: AnyComponentNode,
  role: PropRole,
): Literal | undefined {
  const prop = findProp(node, role);
  return prop && getPropValue(node, prop.name);
}

/** Returns a string, number or boolean as text, and null for other values. */
export function formatScalar(value: Literal | undefined): string | null {
  return value === undefined || typeof value === 'object' || value === ''
    ? null
    : String(value);
}

/** Reads text to show. A value that is not a scalar stays as its source. */
export function readText(
  node: AnyComponentNode,
  role: PropRole,
): string | null {
  const prop = findProp(node, role);
  const text = formatScalar(readValue(node, role));
  if (text !== null || prop?.kind !== 'expression') {
    return text;
  }
  const source = prop.source.trim().replace(/\s+/g, ' ');
  return source.startsWith('<')
    ? source.replace(/^<>(.*)<\/>$/, '$1').trim()
    : `{${source}}`;
}

/** Whether any of the props is set. Mintlify also writes `required="true"`. */
export function hasFlag(node: AnyComponentNode, ...names: string[]): boolean {
  return names.some(name => isTrue(getPropValue(node, name)));
}

export function isTrue(value: Literal | undefined): boolean {
  return value === true || value === 'true' || value === '';
}

export function toArray(
  value: Literal | undefined,
): readonly (Literal | undefined)[] {
  return Array.isArray(value)
    ? (value as readonly (Literal | undefined)[])
    : [];
}

export function toRecord(
  value: Literal | undefined,
): Readonly<Record<string, Literal | undefined>> {
  return typeof value === 'object' && value !== null
    ? Object.fromEntries(Object.entries(value))
    : {};
}

export function readNumber(
  node: AnyComponentNode,
  name: string,
): number | null {
  const value = getPropValue(node, name);
  return typeof value === 'number' ? value : null;
}

export function readStrings(node: AnyComponentNode, name: string): string[] {
  return toArray(getPropValue(node, name)).flatMap(
    value => formatScalar(value) ?? [],
  );
}

export function getChildText(node: AnyComponentNode): string {
  const text =
    node.type === 'component'
      ? getDescendantText(node)
      : getInlineText(node.children);
  // A label is sometimes a string expression: `{'Label'}`.
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^\{(['"])([^'"]*)\1\}$/, '$2');
}
