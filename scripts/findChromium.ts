import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of Chromium on PATH, or undefined, with which Playwright uses its own download. */
export function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser'].map(name => path.join(directory, name)),
    )
    .find(filePath => existsSync(filePath));
}
