const NAVIGATION_FILE_PATTERN =
  /(^|\/)((docs|mint|_?meta)\.json|mkdocs\.ya?ml|_category_\.(json|ya?ml)|summary\.md)$/i;

/** Whether the file can hold a site's page order as data. */
export function isNavigationFile(relPath: string): boolean {
  return NAVIGATION_FILE_PATTERN.test(relPath);
}
