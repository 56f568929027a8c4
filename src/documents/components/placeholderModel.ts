import { sliceCodePoints } from '../../utils/surrogatePairs';
import { getPropSource } from '../props';
import type { AnyComponentNode, PlaceholderModel } from './models';

const MAX_VALUE_LENGTH = 120;

function truncateValue(source: string): string {
  const value = source.replace(/\s+/g, ' ');
  return value.length <= MAX_VALUE_LENGTH
    ? value
    : `${sliceCodePoints(value, 0, MAX_VALUE_LENGTH - 1)}…`;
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
