/**
 * In a browser, ids are shared by all the graphics on a screen. The prefix
 * keeps them distinct from those of an earlier instance of this page.
 */
const ID_PREFIX = `g${Date.now().toString(36)}-`;

let idCount = 0;

export function createUniqueId(): string {
  idCount += 1;
  return ID_PREFIX + idCount;
}

/** Resolves `url(#id)` or `#id` within the page. A remote reference gives null. */
export function findReferencedElement(reference: string): Element | null {
  const id = /^(?:url\("?)?#([^")]+)/.exec(reference)?.[1];
  return id === undefined ? null : document.getElementById(id);
}

const replyIds = new WeakMap<Element, string>();

/** The id that a definition has in the reply, in place of the source's own. */
export function getReplyId(definition: Element): string {
  const id = replyIds.get(definition) ?? createUniqueId();
  replyIds.set(definition, id);
  return id;
}

/** Rewrites a reference to an element that matches `selector`. Any other gives undefined. */
export function convertReference(
  reference: string,
  selector: string,
): string | undefined {
  const definition = findReferencedElement(reference);
  return definition?.matches(selector)
    ? `url(#${getReplyId(definition)})`
    : undefined;
}
