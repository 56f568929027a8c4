import type { MatchTarget } from '../../src/search/matcher';

/** Returns the arguments with which `rg` prints `path:line:text` for `target`. */
export function createRipgrepArguments(target: MatchTarget): string[] {
  return [
    '--no-config',
    '--no-ignore',
    '--hidden',
    '--threads=1',
    '--line-number',
    '--fixed-strings',
    target.isCaseSensitive ? '--case-sensitive' : '--ignore-case',
    ...(target.isWholeWord ? ['--word-regexp'] : []),
    '--regexp',
    target.query,
  ];
}
