import type { Env } from 'markdown-it';
import type { Origin } from '../types';

/** Returns the file that a rule is parsing. */
export function getOrigin(env: Env): Origin {
  return env.origin as Origin;
}
