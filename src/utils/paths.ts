/** "guides/intro.md" gives "intro.md". */
export function getBaseName(relPath: string): string {
  return relPath.slice(relPath.lastIndexOf('/') + 1);
}

/** "guides/intro.md" gives "guides", and "intro.md" gives "". */
export function getDirectoryPath(relPath: string): string {
  return relPath.slice(0, Math.max(0, relPath.lastIndexOf('/')));
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

/** Returns the lower-case extension of `path` without its dot, or "". */
export function getExtension(path: string): string {
  return /\.([a-z][a-z0-9]*)$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}

/** Joins the paths and resolves "." and "..". Returns null for a path above the root. */
export function resolvePath(
  directoryPath: string,
  path: string,
): string | null {
  const segments: string[] = [];
  for (const segment of `${directoryPath}/${path}`.split('/')) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return null;
      }
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

/** Lists the directories that contain `path`, starting with the root (""). */
export function listAncestorPaths(path: string): string[] {
  return path
    .split('/')
    .map((_, index, segments) => segments.slice(0, index).join('/'));
}

/** Removes the differences of letter case and Unicode normalisation form. */
export function foldPath(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Lists `path` and the directories above it, without the root. */
export function listTreePaths(path: string): string[] {
  return [...listAncestorPaths(path).slice(1), path];
}
