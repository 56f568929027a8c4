/** Returns the lower-case extension of `path` without its dot, or "". */
export function getExtension(path: string): string {
  return /\.([a-z][a-z0-9]*)$/i.exec(path)?.[1]?.toLowerCase() ?? '';
}

/** Resolves "." and ".." segments. Returns null for a path above the root. */
export function joinPaths(directoryPath: string, path: string): string | null {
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
