import type { StateInline } from 'markdown-it';
import { pushInlineTag } from '../../syntax/tokens';
import { matchBetweenWords } from './matchInline';

const KEYS_PATTERN = /\+\+((?:[\w-]{1,30}\+){0,5}[\w-]{1,30})\+\+/y;

function formatKeyName(name: string): string {
  return name
    .replace(/-/g, ' ')
    .replace(/\b\w/g, letter => letter.toUpperCase());
}

/** MkDocs' `++ctrl+alt+del++`. */
export function parseKeys(state: StateInline, isSilent: boolean): boolean {
  const [source, keys = ''] = matchBetweenWords(state, KEYS_PATTERN) ?? [];
  if (source === undefined) {
    return false;
  }
  if (!isSilent) {
    keys.split('+').forEach((key, index) => {
      state.pending += index > 0 ? '+' : '';
      pushInlineTag(state, { kind: 'open', name: 'kbd', props: [] });
      state.pending += formatKeyName(key);
      pushInlineTag(state, { kind: 'close', name: 'kbd', props: [] });
    });
  }
  state.pos += source.length;
  return true;
}
