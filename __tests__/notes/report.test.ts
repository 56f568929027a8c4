import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import { formatEntry, formatReport } from '../../src/notes/report/formatReport';
import { parseReport } from '../../src/notes/report/parseReport';
import { createNote } from '../../test/noteFixtures';

const date = new Date(2027, 0, 10);

async function formatText(notes) {
  return (await formatReport('docs', date, notes)).text;
}

const fragment = fc.oneof(
  fc.constantFrom(
    ...[
      '\n',
      '\n',
      '\n\n',
      '\r',
      ' ',
      '    ',
      '\t',
      '\\',
      '`',
      '```',
      '~~~',
      '*',
      '_',
      '__',
      '$',
    ],
    ...[
      '# ',
      '> ',
      '- ',
      '+ ',
      '1. ',
      '2)',
      '---',
      '===',
      '|',
      ':-',
      '[',
      ']',
      '(',
      ')',
      '!',
      '^',
    ],
    ...[
      '<b>',
      '<!--',
      '<',
      '&amp;',
      '&#10;',
      '![a](b)',
      '[a]: b',
      '[…]',
      '[!NOTE]',
      '\uFEFF',
      '\u2028',
    ],
    ...['a', 'word', 'a.md:L1-L2', ':L3', ' (stale)', '# Review notes'],
  ),
  fc
    .string({ unit: 'binary', maxLength: 2 })
    .filter(text => !text.includes('\0')),
);

const text = fc
  .array(fragment, { minLength: 1, maxLength: 8 })
  .map(fragments => fragments.join(''))
  .filter(value => value.trim() !== '');

const notes = fc.array(
  fc
    .record({
      relPath: text,
      startLine: fc.integer({ min: 1, max: 50 }),
      endLine: fc.integer({ min: 50, max: 51 }),
      quote: text,
      quoteSuffix: fc.option(text),
      body: text,
      status: fc.constantFrom('open', 'stale'),
      resolvedAt: fc.option(fc.nat()),
      initialMatchCount: fc.integer({ min: 1, max: 2 }),
    })
    .map(createNote),
  { maxLength: 3 },
);

describe('formatReport', () => {
  test('writes the heading, then each location, quote and body', async () => {
    const report = await formatReport('orbit docs', date, [
      createNote({ quote: 'One\n\nTwo' }),
      createNote({
        relPath: 'api/keys.mdx',
        endLine: 10,
        status: 'stale',
        body: 'Gone?',
      }),
    ]);

    expect(report).toEqual({
      fileName: 'review-notes-orbit-docs-2027-01-10.md',
      text: [
        '# Review notes – orbit docs – 2027-01-10',
        'guide.md:L10-L12',
        '> One\n>\n> Two',
        'Check this',
        'api/keys.mdx:L10 (stale)',
        '> Open the valve.',
        'Gone?\n',
      ].join('\n\n'),
    });
  });

  test.each([
    'docs/_partials/_rate_limits.mdx',
    'app/(guides)/[slug]/page.mdx',
    '01-intro/1.2 Flow & return.md',
    '指南/café.md',
  ])('leaves the path %s as an editor opens it', relPath => {
    expect(formatEntry(createNote({ relPath }))[0]).toBe(`${relPath}:L10-L12`);
  });

  test('leaves ordinary prose unescaped', () => {
    const body = 'Is a < b (see #4)? Use C:\\docs, max_size - or "50%"!';
    expect(formatEntry(createNote({ body }))[2]).toBe(body);
  });

  test('keeps path separators out of the file name', async () => {
    const { fileName } = await formatReport('../指南: a/b', date, []);
    expect(fileName).toBe('review-notes-指南-a-b-2027-01-10.md');
  });

  test('renders any note as plain paragraphs and one blockquote', async () => {
    const markdown = new MarkdownIt({ html: true }).use(footnotePlugin);
    await fc.assert(
      fc.asyncProperty(notes, async reportNotes => {
        const html = markdown.render(await formatText(reportNotes));
        const tags = html.match(/<(?!\/|p>|br>)[^>]*>/g);
        expect(tags).toEqual([
          '<h1>',
          ...reportNotes.map(() => '<blockquote>'),
        ]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('parseReport', () => {
  test('returns every path, range, quote, body and flag exactly', async () => {
    await fc.assert(
      fc.asyncProperty(notes, async reportNotes => {
        expect(await parseReport(await formatText(reportNotes))).toEqual(
          reportNotes.map(note => ({
            relPath: note.relPath,
            startLine: note.startLine,
            endLine: note.endLine,
            quote: note.quote,
            quoteSuffix: note.quoteSuffix,
            body: note.body,
            isStale: note.status === 'stale',
            isResolved: note.resolvedAt !== null,
            isQuoteRepeated: note.initialMatchCount > 1,
          })),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('reads CRLF and a byte order mark like a clean file', async () => {
    const report = await formatText([
      createNote({ quote: 'A\nB', body: 'C\nD' }),
    ]);
    expect(
      await parseReport(`\uFEFF${report.replaceAll('\n', '\r\n')}`),
    ).toEqual(await parseReport(report));
  });

  test.each(['', '# Guide\n\nguide.md:L1\n\n> A\n\nB'])(
    'rejects %j as no report',
    async input => {
      await expect(parseReport(input)).rejects.toMatchObject({ line: null });
    },
  );

  test.each([
    ['no body', 'a.md:L1\n\n> A'],
    ['no quote', 'a.md:L1\n\nB'],
    ['no location', '> A\n\nB'],
    ['line 0', 'a.md:L0\n\n> A\n\nB'],
    ['a reversed range', 'a.md:L5-L2\n\n> A\n\nB'],
    ['a body over the limit', `a.md:L1\n\n> A\n\n${'b'.repeat(2001)}`],
    [
      'a damaged location after it',
      'a.md:L1\n\n> A\n\nB\n\na.md line 2\n\n> C\n\nD',
    ],
  ])('names the line of an entry with %s', async (_, entry) => {
    await expect(
      parseReport(`# Review notes\n\n${entry}`),
    ).rejects.toMatchObject({ line: 3 });
  });
});
