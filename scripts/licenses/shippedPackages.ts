import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** Dependencies of shipped packages that run only on the build machine or in development. */
const TOOLING_PACKAGE_PATTERNS = [
  /^@(babel|jridgewell|types)\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|flow-parser|hermes-compiler)$/,
  /^(metro-source-map|react-devtools-core|tinyglobby|typeorm|ws|yargs)$/,
];

/** Babel and Metro add these packages to the bundle. */
const IMPLICIT_PACKAGE_NAMES = ['@babel/runtime', '@react-native/js-polyfills'];

export function readManifest(packageDirectory: string): PackageManifest {
  const manifestPath = path.join(packageDirectory, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')) as PackageManifest;
}

/** Follows Node's lookup. `require.resolve` would fail on packages that export no package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) {
    return candidate;
  }
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) {
    throw new Error(`Package "${name}" is not installed`);
  }
  return findPackageDirectory(name, parentDirectory);
}

/** Returns the directories of the packages in the app bundle and the sandbox page. */
export function findShippedPackages(projectDirectory: string): string[] {
  const directories = new Set([
    projectDirectory,
    ...IMPLICIT_PACKAGE_NAMES.map(name =>
      findPackageDirectory(name, projectDirectory),
    ),
  ]);
  // A Set's iterator also visits the members that the loop adds.
  for (const directory of directories) {
    for (const name of Object.keys(
      readManifest(directory).dependencies ?? {},
    )) {
      if (!TOOLING_PACKAGE_PATTERNS.some(pattern => pattern.test(name))) {
        directories.add(findPackageDirectory(name, directory));
      }
    }
  }
  directories.delete(projectDirectory);
  return [...directories];
}
