import fc from 'fast-check';
import { simulateEdits } from '../../scripts/corpus/simulateEdits';
import { createAnchor } from '../../src/notes/anchoring/createAnchor';
import { reanchorPassage } from '../../src/notes/anchoring/reanchorPassage';
import { buildTextIndex } from '../../src/notes/anchoring/textIndex';
import { formatLineRange } from '../../src/notes/lineRange';
import { anchorMarkedText, createLines } from '../../test/noteFixtures';

/** Re-anchors the bracketed passage against each version in turn. */
async function followEdits(markedText, ...versions) {
  let result = { status: 'open', anchor: await anchorMarkedText(markedText) };
  for (const version of versions) {
    result = reanchorPassage(await buildTextIndex(version), result.anchor);
  }
  return `${result.status} ${formatLineRange(result.anchor)}`;
}

const longPassage = createLines(40, 'Step');
const filler = createLines(6, 'Filler');
const section = `${filler}\nSame.\n${filler}\n`;
const markedSection = section.replace('Same.', '[Same.]');

describe('createAnchor', () => {
  test('stores slices of the source and their lines', async () => {
    expect(
      await anchorMarkedText('# Title\n\nUse [**bold**\ntext] here.'),
    ).toMatchObject({
      startLine: 3,
      endLine: 4,
      quote: '**bold**\ntext',
      contextBefore: '# Title\n\nUse ',
      contextAfter: ' here.',
      initialMatchCount: 1,
    });
  });

  test('keeps selected blank lines in the range', async () => {
    expect(await anchorMarkedText('One\n[\nTwo\n]\nThree')).toMatchObject({
      startLine: 2,
      endLine: 4,
    });
  });

  test('leaves the indentation of the first line out of the quote', async () => {
    expect((await anchorMarkedText('[    return 1;]')).quote).toBe('return 1;');
  });

  test.each(['', 'x'])(
    'splits no surrogate pair at a limit (offset "%s")',
    async prefix => {
      const emoji = '😀'.repeat(400);
      const anchor = await anchorMarkedText(
        `${emoji} [${prefix}${emoji}${prefix}] ${emoji}`,
      );
      const slices = [
        anchor.quote,
        anchor.quoteSuffix,
        anchor.contextBefore,
        anchor.contextAfter,
      ];

      expect(slices.map(slice => slice.isWellFormed())).toEqual([
        true,
        true,
        true,
        true,
      ]);
      expect(anchor.quote.length).toBeLessThanOrEqual(500);
      expect(anchor.contextBefore.length).toBeLessThanOrEqual(80);
    },
  );

  test('rejects a span of whitespace', async () => {
    const index = await buildTextIndex('a\n\n\nb');
    expect(() => createAnchor(index, { start: 2, end: 3 })).toThrow(
      'only whitespace',
    );
  });
});

describe('reanchorPassage', () => {
  test.each([
    [
      'moves with inserted lines',
      'A\n[B c.]\nD',
      'X\nY\nA\nB c.\nD',
      'open L4',
    ],
    [
      'follows a passage to another section',
      'A\n[B c.]\nD',
      'A\nD\nX\nB c.\nY',
      'open L4',
    ],
    [
      'follows a passage that had no context',
      '[Done.]',
      'Intro\n\nDone.',
      'open L3',
    ],
    [
      'follows a reflow',
      '[Flush the line twice.]',
      'Flush the\nline twice.',
      'open L1-L2',
    ],
    [
      'ignores new indentation',
      '[- a\n- b]',
      '<Tab>\n  - a\n  - b\n</Tab>',
      'open L2-L3',
    ],
    [
      'keeps blank lines at the edges',
      'A\n[\nB\n]\nC',
      'X\nA\n\nB\n\nC',
      'open L3-L5',
    ],
    [
      'finds a word in Chinese text',
      '请先[部署]服务。',
      '标题\n请先部署服务。',
      'open L2',
    ],
    [
      'lets context decide',
      '## In\nClose it.\n## Out\n[Close it.]',
      'X\nY\n## In\nClose it.\n## Out\nClose it.',
      'open L6',
    ],
    [
      'prefers context to an added copy',
      'A\n[B c.]\nD',
      'B c.\nX\nA\nB c.\nD',
      'open L4',
    ],
    [
      'accepts one side of the context while no match is lost',
      `Same.\n${filler}\nA\n[Same.]\nB`,
      `Same.\n${filler}\nA\nNew\nSame.\nB`,
      'open L10',
    ],
    [
      'is stale when the passage is deleted',
      'A\n[B c.]\nD',
      'A\nD',
      'stale L2',
    ],
    [
      'is stale when the fix leaves a duplicate',
      'Set [tiemout] first.\nLog each tiemout.',
      'Set timeout first.\nLog each tiemout.',
      'stale L1',
    ],
    [
      'is stale beside a similar sentence',
      '[Tank A holds 40 litres.]\nTank B holds 40 litres.',
      'Tank B holds 40 litres.',
      'stale L1',
    ],
    [
      'is stale when an adjacent duplicate takes its line',
      'A\n[Done.]\nDone.\nB',
      'A\nDone.\nB',
      'stale L2',
    ],
    [
      'is stale when the quote is only part of a word',
      'A [cat] sat.',
      'A category sat.',
      'stale L1',
    ],
    [
      'is stale when passage and context are copied',
      'A\n[B c.]\nD\n',
      'A\nB c.\nD\nA\nB c.\nD\n',
      'stale L2',
    ],
    [
      'is stale when a deletion joins other text into the quote',
      'Tip\n\n[Tip\n```]\nText\n```\nEnd',
      'Tip\n\n```\nEnd',
      'stale L3-L4',
    ],
    ['is stale when the file is emptied', '[Done.]', '', 'stale L1'],
  ])('%s', async (_, markedText, editedText, expected) => {
    expect(await followEdits(markedText, editedText)).toBe(expected);
  });

  test('opens a stale note when its passage returns', async () => {
    expect(await followEdits('A\n[B c.]\nD', 'A\nD', 'X\nA\nB c.\nD')).toBe(
      'open L3',
    );
  });

  test('does not move to a copy that was added before the passage was deleted', async () => {
    expect(
      await followEdits(
        'A\n[B c.]\nD',
        'A\nB c.\nD\nX\nB c.\nY',
        'A\nD\nX\nB c.\nY',
      ),
    ).toBe('stale L2');
  });

  test('finds a word that occurs thousands of times by its context', async () => {
    const text = createLines(3000, 'entry');
    const markedText = text.replace('entry 2500 ', '[entry] 2500 ');
    expect(await followEdits(markedText, `Title\n${text}`)).toBe('open L2501');
  });
});

describe('reanchorPassage among sections with identical context', () => {
  test.each([
    [
      'keeps its section after an edit above',
      `Title\n${section}${section}`,
      'open L21',
    ],
    [
      'keeps its section after an edit below',
      `${section}${section}End`,
      'open L20',
    ],
    ['is stale when one section is deleted', section, 'stale L20'],
    ['is stale when a section is added', section.repeat(3), 'stale L20'],
  ])('%s', async (_, editedText, expected) => {
    expect(await followEdits(section + markedSection, editedText)).toBe(
      expected,
    );
  });
});

describe('reanchorPassage with a passage over 500 characters', () => {
  test.each([
    [
      'moves both ends',
      `${createLines(5, 'New')}\n${longPassage}`,
      'open L6-L45',
    ],
    [
      'grows with a line added inside',
      longPassage.replace('Step 25', 'New\nStep 25'),
      'open L1-L41',
    ],
    [
      'shrinks at the end of the file',
      longPassage.replace(/Step 25.*\n/, ''),
      'open L1-L39',
    ],
    [
      'is stale when its end is deleted',
      createLines(35, 'Step'),
      'stale L1-L40',
    ],
  ])('%s', async (_, editedText, expected) => {
    expect(await followEdits(`[${longPassage}]`, editedText)).toBe(expected);
  });
});

test('random edits misplace no note, and 99% of untouched notes stay open', async () => {
  const word = fc.constantFrom(
    ...'open close the a valve pump tank line drain `flow` **check** 压力 then'.split(
      ' ',
    ),
  );
  const sentence = fc
    .array(word, { minLength: 3, maxLength: 12 })
    .map(words => `${words.join(' ')}.`);
  const line = fc.oneof(
    sentence,
    sentence,
    fc.constantFrom('', '', '- Done.', '```'),
  );
  const texts = fc.sample(fc.array(line, { minLength: 80, maxLength: 160 }), {
    seed: 1,
    numRuns: 20,
  });
  const documents = texts.map((lines, index) => ({
    relPath: `${index}.md`,
    text: lines.join('\n'),
  }));

  const result = await simulateEdits(documents, 500, 1);

  expect(result.misplacements).toEqual([]);
  expect(
    result.untouchedOpenCount / result.untouchedCount,
  ).toBeGreaterThanOrEqual(0.99);
});
