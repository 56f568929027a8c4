import { spawnSync } from 'node:child_process';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import {
  createMatchTarget,
  MIN_QUERY_LENGTH,
  type MatchTarget,
} from '../../src/search/matcher';
import { MAX_RESULT_COUNT } from '../../src/search/searchChunks';
import { SearchIndex } from '../../src/search/SearchIndex';
import { MemoryDatabases } from '../../test/MemoryDatabases';
import type { CheckResult, Corpus, CorpusSite } from './corpus';
import { createRipgrepArguments } from './ripgrep';

const SEED = 1;
const SAMPLE_COUNT = 20;

function createSubstrings(lines: string[]): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(), fc.nat(), fc.constantFrom(2, 3, 4, 6, 12, 40))
    .map(([lineSeed, startSeed, length]) => {
      const characters = [...(lines[lineSeed % lines.length] ?? '')];
      const start = startSeed % (characters.length - 1);
      return characters.slice(start, start + length).join('');
    });
}

function sampleQueries(queries: fc.Arbitrary<string>): string[] {
  const options = { seed: SEED, numRuns: SAMPLE_COUNT, unbiased: true };
  return fc.sample(queries, options);
}

/** Omits the words next to Chinese text, where ripgrep sees no word boundary. */
function listComparableWords(lines: string[]): string[] {
  const text = lines.join('\n');
  const excludedWords = new Set(
    text.toLowerCase().match(/\b\w+(?=\p{sc=Han})|(?<=\p{sc=Han})\w+/gu),
  );
  return (text.match(/\w{2,20}/g) ?? []).filter(
    word => !excludedWords.has(word.toLowerCase()),
  );
}

/** Samples substrings (of non-ASCII text and in upper case too) and words. */
function createTargets(site: CorpusSite): MatchTarget[] {
  const lines = site.documents
    .flatMap(document => document.text.split('\n'))
    .filter(line => [...line].length >= MIN_QUERY_LENGTH);
  const nonAsciiRuns = lines.flatMap(
    line => line.match(/.[^\0-\x7F]+.?/gu) ?? [],
  );
  const words = listComparableWords(lines);
  const substrings = [
    ...sampleQueries(createSubstrings(lines)),
    ...sampleQueries(createSubstrings(nonAsciiRuns)),
    ...sampleQueries(createSubstrings(lines)).map(text => text.toUpperCase()),
  ];
  const wholeWords = sampleQueries(
    fc.nat().map(seed => words[seed % words.length] ?? ''),
  );
  return [false, true].flatMap(isCaseSensitive => [
    ...substrings.map(query => createMatchTarget(query, { isCaseSensitive })),
    ...wholeWords.map(query =>
      createMatchTarget(query, { isCaseSensitive, isWholeWord: true }),
    ),
  ]);
}

/** Returns `relPath:line` for each matching line, in the order of `relPaths`. */
function runRipgrep(
  directory: string,
  relPaths: string[],
  target: MatchTarget,
): string[] {
  const { stdout, stderr, error } = spawnSync(
    'rg',
    [...createRipgrepArguments(target), '--with-filename', '--', ...relPaths],
    { cwd: directory, encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error || stderr) {
    throw new Error(`rg failed: ${error?.message ?? stderr}`);
  }
  return stdout.split('\n').flatMap(line => /^.+?:\d+(?=:)/.exec(line) ?? []);
}

async function compareSite(site: CorpusSite, targets: MatchTarget[]) {
  const index = new SearchIndex(new MemoryDatabases());
  const folderId = site.name;
  const relPaths = site.documents.map(document => document.relPath);
  await index.writeDocuments(
    folderId,
    site.documents.map(document => ({ ...document, contentHash: 'unused' })),
  );
  await index.optimizeIndex();
  const failures: string[] = [];
  for (const target of targets) {
    const expected = runRipgrep(site.directory, relPaths, target);
    const results = await index.searchFolder({ folderId, relPaths, target });
    const actual = results.lines.map(
      ({ relPath, line }) => `${relPath}:${line}`,
    );
    if (
      !isDeepStrictEqual(actual, expected.slice(0, MAX_RESULT_COUNT)) ||
      results.isTruncated !== expected.length > MAX_RESULT_COUNT
    ) {
      failures.push(
        `${site.name} ${JSON.stringify(target)}: ${actual.length} lines, ripgrep has ${expected.length}`,
      );
    }
  }
  return failures;
}

/** Compares the results of the search index with ripgrep's, line by line. */
export default async function checkSearch(
  corpus: Corpus,
): Promise<CheckResult> {
  const failures: string[] = [];
  let queryCount = 0;
  for (const site of corpus.sites) {
    const targets = createTargets(site);
    queryCount += targets.length;
    failures.push(...(await compareSite(site, targets)));
  }
  return {
    summary: `${queryCount - failures.length} of ${queryCount} queries equal ripgrep's results`,
    failures,
  };
}
