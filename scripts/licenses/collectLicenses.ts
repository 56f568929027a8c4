import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeText } from '../../src/utils/normalizeText';
import type { LicenseData } from './licenseData';
import { findShippedPackages, readManifest } from './shippedPackages';

interface Notice {
  name: string;
  license: string;
  text: string;
}

const NOTICE_FILE_PATTERN =
  /^(licen[cs]e|copying|notice|third.party)(?!.*\.js$)/i;

/** Code that the native builds download or that a library vendors, so no package.json describes it. */
const LICENSE_BY_NATIVE_LIBRARY = {
  AndroidX: 'Apache-2.0',
  BLAKE3: 'CC0-1.0',
  Boost: 'BSL-1.0',
  'double-conversion': 'BSD-3-Clause',
  fast_float: 'MIT',
  fastpbkdf2: 'CC0-1.0',
  fbjni: 'Apache-2.0',
  fmt: 'MIT',
  Folly: 'Apache-2.0',
  Fresco: 'MIT',
  glog: 'BSD-3-Clause',
  Hermes: 'MIT',
  Kotlin: 'Apache-2.0',
  'Material Components for Android': 'Apache-2.0',
  ncrypto: 'MIT',
  OkHttp: 'Apache-2.0',
  OpenSSL: 'Apache-2.0',
  simdutf: 'MIT',
  SocketRocket: 'BSD-3-Clause',
  SoLoader: 'Apache-2.0',
  SQLite: 'blessing',
};

/** The text for a component that ships no licence file. */
function createReferenceText(license: string): string {
  return `Distributed under the ${license} licence. Its text is at https://spdx.org/licenses/${license}.html`;
}

function readPackageNotice(packageDirectory: string): Notice {
  const { name, license = 'See text' } = readManifest(packageDirectory);
  const texts = readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map(entry => path.join(packageDirectory, entry.name))
    .sort()
    .map(filePath => readFileSync(filePath, 'utf8'));
  return {
    name,
    license,
    text: texts.join('\n\n') || createReferenceText(license),
  };
}

function readFontNotices(projectDirectory: string): Notice[] {
  const directory = path.join(projectDirectory, 'assets/font-licenses');
  return readdirSync(directory).map(fileName => {
    const text = readFileSync(path.join(directory, fileName), 'utf8');
    const license = /open font license/i.test(text) ? 'OFL-1.1' : 'MIT';
    return { name: `${path.parse(fileName).name} fonts`, license, text };
  });
}

/** Removes hard line breaks and rules, which wrap badly on a narrow screen. */
function splitParagraphs(text: string): string[] {
  return normalizeText(text)
    .replace(/^[ \t]*[-=*_]{3,}[ \t]*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

export function collectLicenses(projectDirectory: string): LicenseData {
  const notices = [
    ...findShippedPackages(projectDirectory).map(readPackageNotice),
    ...readFontNotices(projectDirectory),
    ...Object.entries(LICENSE_BY_NATIVE_LIBRARY).map(([name, license]) => ({
      name,
      license,
      text: createReferenceText(license),
    })),
  ];
  // Several installed versions of a package give one entry.
  const noticesByName = new Map(notices.map(notice => [notice.name, notice]));
  const collator = new Intl.Collator('en', { ignorePunctuation: true });

  const indexByParagraph = new Map<string, number>();
  function internParagraph(paragraph: string): number {
    const index = indexByParagraph.get(paragraph) ?? indexByParagraph.size;
    indexByParagraph.set(paragraph, index);
    return index;
  }

  const components = [...noticesByName.values()]
    .sort((left, right) => collator.compare(left.name, right.name))
    .map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndexes: splitParagraphs(text).map(internParagraph),
    }));
  return { components, paragraphs: [...indexByParagraph.keys()] };
}
