/** Checks the values that the native projects repeat from the rest of the repository. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { createAndroidResources } from '../../scripts/icons/androidResources';
import { fonts } from '../../src/theme/tokens';

const projectRoot = path.join(__dirname, '../..');
const fontFileNames = readdirSync(path.join(projectRoot, 'assets/fonts'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function findMatches(relativePath: string, pattern: RegExp): string[] {
  return [...readProjectFile(relativePath).matchAll(pattern)].map(
    match => match[1],
  );
}

it('has a font file for each family of the theme', () => {
  expect(fontFileNames).toEqual(
    expect.arrayContaining(Object.values(fonts).map(name => `${name}.ttf`)),
  );
});

it('lists exactly the font files in Info.plist', () => {
  const listedNames = findMatches('ios/Pilcrow/Info.plist', />fonts\/(.+)</g);
  expect(listedNames.sort()).toEqual([...fontFileNames].sort());
});

it.each([
  ['android/app/build.gradle', /versionName "(.+)"/g],
  ['ios/Pilcrow.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g],
])('has the package version in %s', (relativePath, pattern) => {
  expect(new Set(findMatches(relativePath, pattern))).toEqual(
    new Set([version]),
  );
});

it.each(Object.entries(createAndroidResources()))(
  "has the theme's colours in %s (update it with `npm run icons`)",
  (relativePath, expectedContent) => {
    expect(readProjectFile(`android/app/src/main/res/${relativePath}`)).toBe(
      expectedContent,
    );
  },
);
