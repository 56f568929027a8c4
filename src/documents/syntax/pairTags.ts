import { getTagCategory, isVoidTag } from '../html/tagNames';
import type { Tag } from './tokens';

/** Maps the index of each opening tag to that of its closing tag, and the reverse. */
export function pairTags(tags: readonly (Tag | null)[]): Map<number, number> {
  const counterparts = new Map<number, number>();
  const openIndexesByName = new Map<string, number[]>();
  tags.forEach((tag, index) => {
    if (!tag || tag.kind === 'selfClosing') {
      return;
    }
    const openIndexes = openIndexesByName.get(tag.name) ?? [];
    openIndexesByName.set(tag.name, openIndexes);
    if (tag.kind === 'open') {
      openIndexes.push(index);
      return;
    }
    const openIndex = openIndexes.pop();
    if (openIndex !== undefined) {
      counterparts.set(openIndex, index).set(index, openIndex);
    }
  });
  return counterparts;
}

/** Whether an HTML tag with no counterpart is prose, as in "clone <source>" or "a<b and c>d". */
export function isProseTag({ kind, name, props, source }: Tag): boolean {
  if (kind === 'close' || source === undefined || source.includes('=')) {
    return false;
  }
  if (props.length > 0) {
    return (
      kind === 'open' &&
      getTagCategory(name) === 'phrasing' &&
      !/^(?:video|audio)$/.test(name)
    );
  }
  return (
    kind === 'open' ||
    (isVoidTag(name) && !/^(?:w?br|hr)$/.test(name) && !source.includes('/'))
  );
}
