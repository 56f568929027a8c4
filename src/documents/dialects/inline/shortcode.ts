import type { StateInline } from 'markdown-it';
import emojiByName from 'markdown-it-emoji/lib/data/full.mjs';
import { createProps } from '../../props';
import { pushInlineTag } from '../../syntax/tokens';
import { DIALECT_ELEMENTS } from '../elementNames';
import { matchBetweenWords } from './matchInline';

const SHORTCODE_PATTERN = /:([a-z0-9_+-]{1,60}):/y;

/** The icon sets of Material for MkDocs. */
const ICON_PATTERN = /^(material|octicons|fontawesome|simple|lucide)-/;

/**
 * `:tada:` and `:material-home:`. Only the data of markdown-it-emoji is used:
 * its rule tries 1,900 alternatives at each position, which Hermes does slowly.
 */
export function parseShortcode(state: StateInline, isSilent: boolean): boolean {
  const [source, name = ''] = matchBetweenWords(state, SHORTCODE_PATTERN) ?? [];
  if (source === undefined) {
    return false;
  }
  const emoji = emojiByName[name];
  const isEmoji = typeof emoji === 'string';
  if (!isEmoji && !ICON_PATTERN.test(name)) {
    return false;
  }
  if (!isSilent && isEmoji) {
    state.pending += emoji;
  } else if (!isSilent) {
    pushInlineTag(state, {
      kind: 'selfClosing',
      name: DIALECT_ELEMENTS.icon,
      props: createProps({ icon: name }),
    });
  }
  state.pos += source.length;
  return true;
}
