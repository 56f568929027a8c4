export type TokenRole =
  'keyword' | 'string' | 'number' | 'name' | 'comment' | 'heading' | 'deletion';

/** Maps highlight.js class names. `null` resets to the plain text colour. */
const ROLES_BY_CLASS_NAME: Record<string, TokenRole | null> = {
  'hljs-keyword': 'keyword',
  'hljs-doctag': 'keyword',
  'hljs-meta': 'keyword',
  'hljs-template-tag': 'keyword',
  'hljs-selector-pseudo': 'keyword',
  'hljs-string': 'string',
  'hljs-regexp': 'string',
  'hljs-code': 'string',
  'hljs-addition': 'string',
  'hljs-number': 'number',
  'hljs-literal': 'number',
  'hljs-symbol': 'number',
  'hljs-variable': 'number',
  'hljs-template-variable': 'number',
  'hljs-title': 'name',
  'hljs-name': 'name',
  'hljs-attr': 'name',
  'hljs-attribute': 'name',
  'hljs-built_in': 'name',
  'hljs-type': 'name',
  'hljs-link': 'name',
  'hljs-selector-tag': 'keyword',
  'hljs-selector-class': 'keyword',
  'hljs-selector-id': 'keyword',
  'hljs-comment': 'comment',
  'hljs-quote': 'comment',
  'hljs-bullet': 'comment',
  'hljs-section': 'heading',
  'hljs-deletion': 'deletion',
  'hljs-subst': null,
};

export function getTokenRole(
  className: unknown,
  inheritedRole: TokenRole | null,
): TokenRole | null {
  const role = Array.isArray(className)
    ? ROLES_BY_CLASS_NAME[String(className[0])]
    : undefined;
  return role === undefined ? inheritedRole : role;
}
