import type { AnyComponentNode } from './models';
import { readText } from './readProps';

const LIBRARY_PREFIX_PATTERN =
  /^(\w+:|(material|octicons|simple|lucide)-|fontawesome-(solid|regular|brands)-)/;

/** Reads `icon="rocket"`, `icon={<RocketIcon />}` or `:octicons-rocket-24:`. */
export function readIconName(node: AnyComponentNode): string | null {
  const text = readText(node, 'icon') ?? '';
  const name =
    /^<Icon\b[^>]*?\b(?:icon|name)="([^"]+)"/.exec(text)?.[1] ??
    /^<([A-Z]\w*)/.exec(text)?.[1] ??
    text;
  if (/[<{/]/.test(name)) {
    return null;
  }
  return (
    name
      .replace(/([a-z\d])([A-Z])/g, '$1-$2')
      .toLowerCase()
      .replace(LIBRARY_PREFIX_PATTERN, '')
      .replace(/-(icon|outline|12|16|24)$/, '') || null
  );
}
