import type { CalloutTone } from './models';

/** The type names and badge colours of every framework, by tone. */
const NAMES_BY_TONE: readonly [CalloutTone, string[]][] = [
  ['note', ['note', 'abstract', 'summary', 'tldr', 'quote', 'cite']],
  ['info', ['info', 'information', 'todo', 'question', 'help', 'faq', 'blue']],
  ['tip', ['tip', 'hint', 'idea']],
  ['check', ['check', 'success', 'done', 'green']],
  ['important', ['important', 'example', 'purple']],
  ['warning', ['warning', 'warn', 'caution', 'attention', 'yellow', 'orange']],
  ['danger', ['danger', 'error', 'failure', 'fail', 'missing', 'bug', 'red']],
];

export function findTone(name: string | null): CalloutTone | null {
  const key = name?.toLowerCase() ?? '';
  return NAMES_BY_TONE.find(([, names]) => names.includes(key))?.[0] ?? null;
}
