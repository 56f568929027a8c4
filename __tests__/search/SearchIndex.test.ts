import fc from 'fast-check';
import { createMatcher, createMatchTarget } from '../../src/search/matcher';
import { SearchIndex } from '../../src/search/SearchIndex';
import { joinLines } from '../../test/generateText';
import { MemoryDatabases } from '../../test/MemoryDatabases';

function toDocuments(files) {
  return Object.entries(files).map(([relPath, text]) => ({
    relPath,
    contentHash: `hash of ${relPath}`,
    text,
  }));
}

async function createIndex(files) {
  const databases = new MemoryDatabases();
  const index = new SearchIndex(databases);
  const onReset = jest.fn();
  index.subscribeToReset(onReset);
  await index.writeDocuments('docs', toDocuments(files));
  const searchFolder = (query, { relPaths, signal, ...options } = {}) =>
    index.searchFolder({
      folderId: 'docs',
      relPaths: relPaths ?? Object.keys(files),
      target: createMatchTarget(query, options),
      signal,
    });
  const findLocations = async (query, options) =>
    (await searchFolder(query, options)).lines.map(
      ({ relPath, line }) => `${relPath}:${line}`,
    );
  return { databases, index, onReset, searchFolder, findLocations };
}

function createEntries(count) {
  return joinLines(count, number => `- entry ${number}`);
}

function createFiles(count, text) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${index}.md`, text]),
  );
}

function countTextReads(databases) {
  const counter = { readCount: 0 };
  databases.beforeStatement = (_, sql) => {
    counter.readCount += Number(sql.includes('JOIN chunk_texts'));
  };
  return counter;
}

function failOnce(databases, message) {
  databases.beforeStatement = () => {
    databases.clearFaults();
    throw new Error(message);
  };
}

describe('searching', () => {
  test('orders results by relPaths, then by line', async () => {
    const { findLocations } = await createIndex({
      'a.md': 'deploy\n\nDeploy and deploy',
      'b.md': 'none\nredeploy',
    });
    expect(
      await findLocations('deploy', { relPaths: ['b.md', 'a.md'] }),
    ).toEqual(['b.md:2', 'a.md:1', 'a.md:3']);
  });

  test('ignores documents outside relPaths', async () => {
    const { findLocations } = await createIndex({ 'a.md': 'pump' });
    expect(await findLocations('pump', { relPaths: [] })).toEqual([]);
  });

  test('ignores other folders', async () => {
    const { index, findLocations } = await createIndex({ 'a.md': 'valve' });
    await index.writeDocuments('other', toDocuments({ 'a.md': 'pump' }));
    expect(await findLocations('pump')).toEqual([]);
  });

  test.each([
    '100%',
    'a_b',
    '"x',
    'a*',
    'c++',
    'NOT',
    "');",
    '.*',
    '\\d',
    '^(',
  ])('matches %s literally', async query => {
    const { findLocations } = await createIndex({
      'a.md': `1000 aab x ab cc 7\nuse ${query} here`,
    });
    expect(await findLocations(query)).toEqual(['a.md:2']);
    expect(await findLocations(query, { isWholeWord: true })).toEqual([
      'a.md:2',
    ]);
  });

  test.each(['8443', '部署'])(
    'finds %s in CJK text, as a whole word too',
    async query => {
      const { findLocations } = await createIndex({
        'a.md': '端口：8443，请先部署服务。',
      });
      expect(await findLocations(query)).toEqual(['a.md:1']);
      expect(await findLocations(query, { isWholeWord: true })).toEqual([
        'a.md:1',
      ]);
    },
  );

  test('ignores non-ASCII case unless isCaseSensitive', async () => {
    const { findLocations } = await createIndex({ 'a.md': 'ÜBERPRÜFUNG' });
    expect(await findLocations('überprüfung')).toEqual(['a.md:1']);
    expect(
      await findLocations('überprüfung', { isCaseSensitive: true }),
    ).toEqual([]);
  });

  test('finds a document of two characters', async () => {
    const { findLocations } = await createIndex({ 'a.md': 'ok' });
    expect(await findLocations('ok')).toEqual(['a.md:1']);
  });

  test.each(['a\0b', 'a\nb', 'zq'])('finds nothing for %j', async query => {
    const { findLocations } = await createIndex({ 'a.md': 'a\nb' });
    expect(await findLocations(query)).toEqual([]);
  });

  test('reaches line 11,999 of a long document', async () => {
    const { findLocations } = await createIndex({
      'a.md': createEntries(12_000),
    });
    expect(await findLocations('entry 11999')).toEqual(['a.md:11999']);
  });

  test('finds a match at the end of a line of 300,000 characters', async () => {
    const { findLocations } = await createIndex({
      'a.md': `${'x'.repeat(300_000)}pump\npump\n`,
    });
    expect(await findLocations('pump')).toEqual(['a.md:1', 'a.md:2']);
  });

  test.each([
    [500, false],
    [501, true],
  ])(
    'returns 500 of %i lines with isTruncated %s',
    async (count, isTruncated) => {
      const { searchFolder } = await createIndex({
        'a.md': createEntries(count),
      });
      const results = await searchFolder('entry');
      expect(results.lines).toHaveLength(500);
      expect(results.isTruncated).toBe(isTruncated);
    },
  );

  test('stops reading text at the result cap', async () => {
    const { databases, searchFolder } = await createIndex(
      createFiles(100, createEntries(50)),
    );
    const counter = countTextReads(databases);
    await searchFolder('entry');
    expect(counter.readCount).toBe(1);
  });

  test.each([
    ['absent', {}],
    ['zq', {}],
    ['ent', { isWholeWord: true }],
    ['ENT', { isCaseSensitive: true }],
  ])('reads no text for %s with %j', async (query, options) => {
    const { databases, searchFolder } = await createIndex({ 'a.md': 'entry' });
    const counter = countTextReads(databases);
    await searchFolder(query, options);
    expect(counter.readCount).toBe(0);
  });

  test('rejects when the signal aborts', async () => {
    const { searchFolder } = await createIndex({ 'a.md': 'pump' });
    const controller = new AbortController();
    const results = searchFolder('pump', { signal: controller.signal });
    controller.abort();
    await expect(results).rejects.toThrow('aborted');
  });

  test('finds the same lines as the matcher on the whole text', async () => {
    const unit = fc.constantFrom(...'aAbi1_ -"*\nİıΣςéſ部한🦄𐐀𐐨\u0301\uFE0F');
    const { index, searchFolder } = await createIndex({ 'a.md': '' });
    await fc.assert(
      fc.asyncProperty(
        fc.array(unit, { minLength: 8, maxLength: 60 }),
        fc.nat(6),
        fc.integer({ min: 2, max: 5 }),
        fc.record({ isCaseSensitive: fc.boolean(), isWholeWord: fc.boolean() }),
        async (characters, start, length, options) => {
          const text = characters.join('');
          const query = characters.slice(start, start + length).join('');
          await index.writeDocuments('docs', toDocuments({ 'a.md': text }));
          const { lines } = await searchFolder(query, options);
          const expectedLines = createMatcher(
            createMatchTarget(query, options),
          ).findMatchingLines(text);
          expect(lines.map(({ line }) => line)).toEqual(
            expectedLines.map(({ line }) => line),
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('searching after optimizeIndex', () => {
  async function createOptimizedIndex(files) {
    const context = await createIndex(files);
    await context.index.optimizeIndex();
    return context;
  }

  test.each([
    ['lantern', {}],
    ['anter', {}],
    ['a lantern', {}],
    ['lantern', { isCaseSensitive: true }],
  ])(
    'reads no text that has only the trigrams of %s with %j',
    async (query, options) => {
      const { databases, searchFolder } = await createOptimizedIndex({
        'a.md': 'a lane, a plant, an intern',
      });
      const counter = countTextReads(databases);
      await searchFolder(query, options);
      expect(counter.readCount).toBe(0);
    },
  );

  test.each([3, 300])('finds a fragment of %i words', async wordCount => {
    const { findLocations } = await createOptimizedIndex(
      Object.fromEntries(
        Array.from({ length: wordCount }, (_, index) => [
          `${index}.md`,
          `rePump${index}`,
        ]),
      ),
    );
    expect(await findLocations('pump')).toHaveLength(wordCount);
  });

  test('finds a word that was written afterwards', async () => {
    const { index, findLocations } = await createOptimizedIndex({
      'a.md': 'pump',
      'b.md': 'valve',
    });
    await index.writeDocuments('docs', toDocuments({ 'b.md': 'pumps' }));
    expect(await findLocations('pump')).toEqual(['a.md:1', 'b.md:1']);
  });

  test('finds a fragment beyond the FTS5 token length limit', async () => {
    const { findLocations } = await createOptimizedIndex({
      'a.md': `${'x'.repeat(40_000)}pump`,
    });
    expect(await findLocations('pump')).toEqual(['a.md:1']);
  });

  test('finds the same lines as the matcher on the whole text', async () => {
    const unit = fc.constantFrom(
      ...'abABi1_ -İſ\u212Aé部\n\u0301',
      'pump',
      'Seal',
    );
    const { index, searchFolder } = await createIndex({ 'a.md': '' });
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit, minLength: 20, maxLength: 60 }),
        fc.nat(10),
        fc.integer({ min: 4, max: 10 }),
        fc.boolean(),
        async (text, start, length, isCaseSensitive) => {
          const query = text.slice(start, start + length);
          await index.writeDocuments('docs', toDocuments({ 'a.md': text }));
          await index.optimizeIndex();
          const { lines } = await searchFolder(query, { isCaseSensitive });
          const expectedLines = createMatcher(
            createMatchTarget(query, { isCaseSensitive }),
          ).findMatchingLines(text);
          expect(lines.map(({ line }) => line)).toEqual(
            expectedLines.map(({ line }) => line),
          );
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('writing', () => {
  test('reports the hash of each document, empty and long ones too', async () => {
    const { index } = await createIndex({
      'a.md': '',
      'b.md': createEntries(9000),
    });
    expect(Object.fromEntries(await index.getIndexedHashes('docs'))).toEqual({
      'a.md': 'hash of a.md',
      'b.md': 'hash of b.md',
    });
  });

  test('replaces the text of a rewritten document', async () => {
    const { index, findLocations } = await createIndex({ 'a.md': 'old pump' });
    await index.writeDocuments('docs', toDocuments({ 'a.md': '\nnew pump' }));
    expect(await findLocations('pump')).toEqual(['a.md:2']);
  });

  test('removes only the given documents', async () => {
    const { index, findLocations } = await createIndex({
      'a.md': 'pump',
      'b.md': 'pump',
    });
    await index.removeDocuments('docs', ['a.md']);
    expect(await findLocations('pump')).toEqual(['b.md:1']);
  });

  test('leaves nothing of a folder that is removed during a long write', async () => {
    const { index } = await createIndex({});
    await Promise.all([
      index.writeDocuments(
        'docs',
        toDocuments({ 'a.md': createEntries(50_000) }),
      ),
      index.removeFolder('docs'),
    ]);
    expect((await index.getIndexedHashes('docs')).size).toBe(0);
  });

  test('reports an empty hash after an interrupted write', async () => {
    const { databases, index } = await createIndex({});
    let chunkCount = 0;
    databases.beforeStatement = (_, sql) => {
      chunkCount += Number(sql.includes('INTO chunk_texts'));
      if (chunkCount === 12) {
        throw new Error('disk I/O error');
      }
    };
    const documents = toDocuments({ 'a.md': createEntries(50_000) });
    await expect(index.writeDocuments('docs', documents)).rejects.toThrow();
    databases.clearFaults();
    expect((await index.getIndexedHashes('docs')).get('a.md')).toBe('');
  });

  test('merges all segments in optimizeIndex and keeps the results', async () => {
    const { databases, index, findLocations } = await createIndex({
      'a.md': 'pump',
    });
    await index.writeDocuments('docs', toDocuments({ 'b.md': 'pumps' }));
    await index.optimizeIndex();
    databases.releaseConnections();
    const database = await databases.openDatabase('search');
    expect(
      await database.execute('SELECT DISTINCT segid FROM trigrams_idx'),
    ).toHaveLength(1);
    expect(await findLocations('pump', { relPaths: ['a.md', 'b.md'] })).toEqual(
      ['a.md:1', 'b.md:1'],
    );
  });

  test('keeps the index when the disk is full', async () => {
    const { databases, index, findLocations } = await createIndex({
      'a.md': 'pump',
    });
    databases.failWrites('search');
    await expect(index.removeFolder('docs')).rejects.toThrow('full');
    expect(await findLocations('pump')).toEqual(['a.md:1']);
  });
});

describe('recovery', () => {
  test('keeps its content after a restart', async () => {
    const { databases } = await createIndex({ 'a.md': 'pump' });
    databases.releaseConnections();
    expect(
      (await new SearchIndex(databases).getIndexedHashes('docs')).size,
    ).toBe(1);
  });

  test.each([
    'PRAGMA user_version = 99',
    'PRAGMA user_version = 0',
    'DROP TABLE chunks',
  ])('starts empty after %s', async sql => {
    const { databases } = await createIndex({ 'a.md': 'pump' });
    databases.releaseConnections();
    await (await databases.openDatabase('search')).execute(sql);
    databases.releaseConnections();
    const index = new SearchIndex(databases);
    const onReset = jest.fn();
    index.subscribeToReset(onReset);
    expect((await index.getIndexedHashes('docs')).size).toBe(0);
    expect(onReset).toHaveBeenCalledTimes(1);
  });

  test('resets once when concurrent searches find corrupt FTS5 data', async () => {
    const { databases, onReset, findLocations } = await createIndex({
      'a.md': 'pump',
    });
    databases.releaseConnections();
    const database = await databases.openDatabase('search');
    await database.execute('DELETE FROM trigrams_data WHERE id > 10');
    expect(
      await Promise.all([findLocations('pump'), findLocations('ump')]),
    ).toEqual([[], []]);
    expect(onReset).toHaveBeenCalledTimes(1);
  });

  test('repeats a write on the rebuilt index', async () => {
    const { databases, index } = await createIndex({ 'a.md': 'pump' });
    failOnce(databases, 'database disk image is malformed');
    await index.writeDocuments('docs', toDocuments({ 'b.md': 'valve' }));
    expect([...(await index.getIndexedHashes('docs')).keys()]).toEqual([
      'b.md',
    ]);
  });

  test('opens again after a failed open', async () => {
    const databases = new MemoryDatabases();
    const index = new SearchIndex(databases);
    failOnce(databases, 'disk I/O error');
    await expect(index.getIndexedHashes('docs')).rejects.toThrow('I/O');
    expect((await index.getIndexedHashes('docs')).size).toBe(0);
  });
});
