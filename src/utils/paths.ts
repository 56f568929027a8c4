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
