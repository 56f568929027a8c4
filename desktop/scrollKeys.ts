import { isDialogOpen } from '../browser/isDialogOpen';

const SCROLL_KEYS = [
  'PageUp',
  'PageDown',
  'ArrowUp',
  'ArrowDown',
  'Home',
  'End',
];
const DOCUMENT_SELECTOR =
  '[aria-label="Rendered document"], [aria-label="Source text"]';

/** Space presses a focused control, and every key belongs to a focused text field. */
function isScrollKey({ key, target }: KeyboardEvent): boolean {
  return key === ' '
    ? target === document.body
    : SCROLL_KEYS.includes(key) &&
        !(target instanceof Element && target.matches('input, textarea'));
}

/**
 * A browser scrolls the container that has the focus. Moving the focus to the
 * open document before the key's default action makes the key scroll it.
 */
export function installScrollKeys(): void {
  addEventListener('keydown', event => {
    if (!isScrollKey(event) || isDialogOpen()) {
      return;
    }
    const list = [
      ...document.querySelectorAll<HTMLElement>(DOCUMENT_SELECTOR),
    ].find(element => !element.closest('[aria-hidden="true"]'));
    if (list && !list.contains(document.activeElement)) {
      list.tabIndex = -1;
      list.focus();
    }
  });
}
