interface AttributeList {
  id: string | null;
  classNames: string[];
  /** An attribute with no value is an empty string. */
  values: Map<string, string>;
}

const ATTRIBUTE_PATTERN =
  /\s*(?:([.#])([^\s"'{}=]+)|([a-z][\w-]*)(?:=(?:"([^"]*)"|'([^']*)'|([^\s"']+)))?)(?=\s|$)/giy;

/**
 * Parses the text between the braces of `{: #id .class key="value" }`.
 * Returns null when `source` is anything else.
 */
export function parseAttributeList(source: string): AttributeList | null {
  const text = source.replace(/^:/, '').trim();
  const list: AttributeList = { id: null, classNames: [], values: new Map() };
  let length = 0;
  for (const match of text.matchAll(ATTRIBUTE_PATTERN)) {
    const [attribute, prefix, identifier = '', name = ''] = match;
    length += attribute.length;
    if (prefix === '#') {
      list.id = identifier;
    } else if (prefix === '.') {
      list.classNames.push(identifier);
    } else {
      list.values.set(name, match[4] ?? match[5] ?? match[6] ?? '');
    }
  }
  return length > 0 && length === text.length ? list : null;
}

/** Whether the list cannot be prose in braces, such as `{name}` or `{x=1}`. */
export function isDistinctiveList(list: AttributeList): boolean {
  return (
    list.id !== null ||
    list.classNames.length > 0 ||
    [...list.values.keys()].some(name => name.startsWith('data-'))
  );
}
