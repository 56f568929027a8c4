import { getCodeModel } from '../../../src/documents/dialects/code/getCodeModel';
import { parseFenceInfo } from '../../../src/documents/dialects/code/parseFenceInfo';

function createFence(info, lines) {
  return { type: 'code', info, lines, contentStartLine: 11, endLine: 99 };
}

function listMarks(info, lines) {
  return getCodeModel(createFence(info, lines)).lines.map(line => line.mark);
}

describe('parseFenceInfo', () => {
  it.each([
    ['', '', null],
    ['JS', 'js', null],
    ['js title="a b.js"', 'js', 'a b.js'],
    ["js {1} title='a.js' showLineNumbers", 'js', 'a.js'],
    ['ts title=a.ts', 'ts', 'a.ts'],
    ['jsx filename="a.jsx" copy=false /useState/', 'jsx', 'a.jsx'],
    ['js:line-numbers{1,3} [app/[id].js]', 'js', 'app/[id].js'],
    ['json Two words wrap highlight={1}', 'json', 'Two words'],
    ['yaml .github/workflows/ci.yml', 'yaml', '.github/workflows/ci.yml'],
    ['bash /etc/pump/start.sh', 'bash', '/etc/pump/start.sh'],
    ['{ .yaml .copy title="a.yml" }', 'yaml', 'a.yml'],
    ['title="notes.txt"', '', 'notes.txt'],
    ['js Start a live preview wrap', 'js', 'Start a live preview'],
    ['js ins=/a b/', 'js', null],
    ['ts twoslash', 'ts', null],
    ['css "marked text"', 'css', null],
    ['rust,ignore', 'rust', null],
    ['c++', 'c++', null],
    ['package-install', 'bash', null],
  ])('reads the language and title of "%s"', (info, language, title) => {
    expect(parseFenceInfo(info)).toMatchObject({ language, title });
  });

  it.each([
    ['js', null],
    ['js showLineNumbers', 1],
    ['js showLineNumbers=false', null],
    ['js:line-numbers=5', 5],
    ['py linenums="7"', 7],
  ])('reads the first line number of "%s"', (info, firstLineNumber) => {
    expect(parseFenceInfo(info)).toMatchObject({ firstLineNumber });
  });
});

describe('getCodeModel', () => {
  it.each(['js {1,3-4}', 'js{1,3-999999999999}', 'py hl_lines="1 3-4"'])(
    'highlights the ranges of "%s"',
    info => {
      expect(listMarks(info, ['a', 'b', 'c', 'd'])).toEqual([
        'highlighted',
        null,
        'highlighted',
        'highlighted',
      ]);
    },
  );

  it('marks inserted and deleted ranges', () => {
    expect(listMarks('js ins={"New":1} del={2}', ['a', 'b'])).toEqual([
      'added',
      'removed',
    ]);
  });

  it('hides a magic comment and keeps the source line of each other line', () => {
    const fence = createFence('js', ['a', '// highlight-next-line', 'b', 'c']);

    expect(getCodeModel(fence).lines).toEqual([
      { text: 'a', sourceLine: 11, mark: null },
      { text: 'b', sourceLine: 13, mark: 'highlighted' },
      { text: 'c', sourceLine: 14, mark: null },
    ]);
  });

  it('highlights from a start comment to an end comment', () => {
    expect(
      listMarks('jsx', [
        '{/* highlight-start */}',
        'a',
        '# highlight-end',
        'b',
      ]),
    ).toEqual(['highlighted', null]);
  });

  it.each([
    ['a(); // [!code ++]', 'a();', 'added'],
    ['<a> <!-- [!code --] -->', '<a>', 'removed'],
    ['a: 1 # why [!code highlight]', 'a: 1 # why', 'highlighted'],
    ['a // [!code unknown]', 'a // [!code unknown]', null],
  ])('applies the notation in "%s"', (source, text, mark) => {
    expect(getCodeModel(createFence('js', [source])).lines).toMatchObject([
      { text, mark },
    ]);
  });

  it('applies a counted notation on its own line to the lines after it', () => {
    expect(listMarks('js', ['// [!code ++:2]', 'a', 'b', 'c'])).toEqual([
      'added',
      'added',
      null,
    ]);
  });

  it('continues a highlight when a slice extends the fence', () => {
    const fence = createFence('js', ['// highlight-start', 'a']);
    getCodeModel(fence);

    fence.lines.push('b');

    expect(getCodeModel(fence).lines).toMatchObject([
      { text: 'a' },
      { text: 'b', sourceLine: 13, mark: 'highlighted' },
    ]);
  });
});
