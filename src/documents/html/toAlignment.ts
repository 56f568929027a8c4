import type { Alignment } from '../types';

export function toAlignment(value: string | undefined): Alignment | null {
  return value === 'left' || value === 'center' || value === 'right'
    ? value
    : null;
}
