import type { Literal } from '../types';
import type {
  AnyComponentNode,
  Field,
  FieldListModel,
  FieldModel,
} from './models';
import {
  findProp,
  formatScalar,
  hasFlag,
  isTrue,
  readStrings,
  readText,
  readValue,
  toArray,
  toRecord,
} from './readProps';

/** `<ParamField query="limit">` names the parameter's location by its prop. */
const LOCATION_PROP_NAMES = ['path', 'query', 'body', 'header'];

export function createFieldModel(node: AnyComponentNode): FieldModel | null {
  const name = readText(node, 'title');
  if (name === null) {
    return null;
  }
  const propName = findProp(node, 'title')?.name;
  return {
    kind: 'field',
    name,
    type: readText(node, 'type'),
    defaultValue: readText(node, 'defaultValue'),
    description: readText(node, 'description'),
    isRequired: hasFlag(node, 'required'),
    isDeprecated: hasFlag(node, 'deprecated'),
    labels: [
      ...readStrings(node, 'pre'),
      ...LOCATION_PROP_NAMES.filter(location => location === propName),
      ...readStrings(node, 'post'),
    ],
  };
}

function createField(name: string, value: Literal | undefined): Field {
  const entry = toRecord(value);
  return {
    name,
    type: formatScalar(entry.type),
    defaultValue: formatScalar(entry.default),
    description: formatScalar(entry.description),
    isRequired: isTrue(entry.required),
    isDeprecated: isTrue(entry.deprecated),
    labels: [],
  };
}

/** Nextra's rows are `[name, type, description]`. */
function createRowField(row: Literal | undefined): Field {
  const [name, type, description] = toArray(row);
  return createField(formatScalar(name) ?? '', { type, description });
}

/** Reads an object with an entry for each field, or an array of rows. */
export function createFieldListModel(
  node: AnyComponentNode,
): FieldListModel | null {
  const value = readValue(node, 'type');
  const fields = Array.isArray(value)
    ? toArray(value).map(createRowField)
    : Object.entries(toRecord(value)).map(entry => createField(...entry));
  return fields.length > 0 ? { kind: 'fieldList', fields } : null;
}
