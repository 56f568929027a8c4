import { getPropSource } from '../props';
import type { AnyComponentNode, PlaceholderModel } from './models';

const MAX_VALUE_LENGTH = 120;

function truncateValue(source: string): string {
  const value = source.replace(/\s+/g, ' ');
  if (value.length <= MAX_VALUE_LENGTH) {
    return value;
  }
  const prefix = value.slice(0, MAX_VALUE_LENGTH - 1);
  return `${prefix.replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function createPlaceholderModel(
  node: AnyComponentNode,
): PlaceholderModel {
  return {
    kind: 'placeholder',
    tag: node.name,
    props: node.props.map(prop => ({
      name: prop.name,
      value: truncateValue(getPropSource(prop)),
    })),
  };
}
