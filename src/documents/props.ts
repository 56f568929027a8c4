import { parseLiteral } from './literals';
import type { Literal, Prop } from './types';

interface PropOwner {
  props: readonly Prop[];
}

const expressionValues = new WeakMap<Prop, Literal | undefined>();

function readProp(prop: Prop): Literal | undefined {
  if (prop.kind === 'literal') {
    return prop.value;
  }
  if (!expressionValues.has(prop)) {
    expressionValues.set(prop, parseLiteral(prop.source));
  }
  return expressionValues.get(prop);
}

/** Returns undefined if the prop is absent or its value is not a literal. */
export function getPropValue(
  { props }: PropOwner,
  name: string,
): Literal | undefined {
  // As in JSX, the last of two props with one name wins.
  const prop = props.filter(candidate => candidate.name === name).pop();
  return prop && readProp(prop);
}

/** Returns the value of a string or number prop as a string. */
export function getStringProp(
  owner: PropOwner,
  name: string,
): string | undefined {
  const value = getPropValue(owner, name);
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : undefined;
}

/** Returns the value as a placeholder shows it: `"GET"`, `{a + b}` or `true`. */
export function getPropSource(prop: Prop): string {
  if (prop.kind === 'expression') {
    return `{${prop.source}}`;
  }
  return typeof prop.value === 'string'
    ? `"${prop.value}"`
    : JSON.stringify(prop.value);
}

/** Converts `values` to props, and omits those that are undefined. */
export function createProps(
  values: Readonly<Record<string, Literal | undefined>>,
): Prop[] {
  return Object.entries(values).flatMap(([name, value]) =>
    value === undefined ? [] : [{ kind: 'literal' as const, name, value }],
  );
}
