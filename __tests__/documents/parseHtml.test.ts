import {
  describeBlocks,
  describeInline,
  parseInline,
  parseText,
} from '../../test/documentTree';

describe.each(['md', 'mdx'] as const)('HTML in .%s', kind => {
  it.each([
    '<script>alert(1)</script>',
    '<script>\n\nalert(1)\n\n</script>',
    '<SCRIPT type="module">alert(1)</SCRIPT >',
    '<script>alert(1)',
    '<style>{`a { color: red }`}</style>',
    '<iframe src="https://example.com">fallback</iframe>',
    '<iframe src="https://example.com" />',
    '<a id="anchor"></a>',
  ])('shows nothing of %j', html => {
    expect(describeBlocks(`${html}\n\nAfter`, kind)).toEqual([
      expect.stringMatching(/^paragraph \d+-\d+ After$/),
    ]);
  });

  it.each(['script', 'style'])('shows nothing of a <%s> of 200 KB', name => {
    const html = `<${name}>\n${'alert(1);\n\n'.repeat(20_000)}</${name}>`;

    expect(describeBlocks(`Before\n\n${html}\n\nAfter`, kind)).toEqual([
      'paragraph 1-1 Before',
      'paragraph 40006-40006 After',
    ]);
  });

  it.each([
    [
      'of 200 KB in a line',
      `<div><script>${'alert(1);\n\n'.repeat(20_000)}</script></div>`,
    ],
    [
      'of two paragraphs in a quote',
      '> <script>\n> alert(1)\n>\n> alert(2)\n> </script>',
    ],
  ])('shows nothing of a script %s', (_, html) => {
    const description = describeBlocks(`${html}\n\nAfter`, kind).join();

    expect(description).not.toContain('alert');
    expect(description).toContain('After');
  });

  it('keeps the prose between an unclosed iframe and the next one', () => {
    expect(
      describeBlocks(
        '<iframe src="a">\n\nProse\n\n<iframe src="b"></iframe>',
        kind,
      ),
    ).toEqual(['paragraph 3-3 Prose']);
  });

  it('keeps a comparison that looks like an unclosed tag', () => {
    expect(describeInline('if a<b and c>d', kind)).toBe('if a<b and c>d');
  });

  it('removes a script from inside a line', () => {
    expect(describeInline('a <script>alert(1)</script>b', kind)).toBe('a b');
  });

  it('removes a script of several paragraphs that starts inside a line', () => {
    expect(
      describeBlocks('<div>a <script>\n\nalert(1)\n\n</script></div>', kind),
    ).toEqual(['<div> 1-5', '  paragraph 1-5 a']);
  });

  it('keeps only the attributes that views use', () => {
    const [node] = parseText(
      '<details open onclick="alert(1)" style="color: red">\n</details>',
      kind,
    ).children;

    expect(node).toHaveProperty('attributes', { open: '' });
  });

  it.each([
    '<a href="javascript:alert(1)">text</a>',
    '<a href=" JaVa&#9;Script:alert(1)">text</a>',
    "<a href={'javascript:alert(1)'}>text</a>",
    '<a href="file:///secret">text</a>',
    '[text](javascript:alert(1))',
    '<img src="javascript:alert(1)" alt="text">',
    '![text](data:text/html,a)',
  ])('keeps only the text of %s', source => {
    expect(describeInline(source, kind)).toBe('text');
  });

  it.each([
    ['guide.md', { href: 'guide.md' }],
    ['javascript:alert(1)', {}],
  ])('checks the URL %s of a link around blocks', (url, attributes) => {
    const [node] = parseText(
      `<a href="${url}">\n<div>Text</div>\n</a>`,
      kind,
    ).children;

    expect(node).toHaveProperty('attributes', attributes);
  });

  it('maps phrasing elements to inline nodes', () => {
    expect(
      describeInline(
        '<kbd>K</kbd><sub>1</sub><sup>2</sup><br>\n<a href="a.md"><b>b</b></a><span>c</span>',
        kind,
      ),
    ).toBe(
      'keyboard(K)subscript(1)superscript(2)lineBreak()link:a.md(strong(b))c',
    );
  });

  it('reads the size and dark source of a picture', () => {
    const html =
      '<picture>\n<source media="(prefers-color-scheme: dark)" srcset="dark.png 2x">\n<img src="light.png" alt="Logo" width="120" height={40}>\n</picture>';

    expect(parseInline(html, kind)[0]).toMatchObject({
      url: 'light.png',
      darkUrl: 'dark.png',
      alt: 'Logo',
      width: 120,
      height: 40,
    });
  });

  it('links to the file of a video', () => {
    expect(
      describeInline(
        '<video controls><source src="media/tour.mp4" /></video>',
        kind,
      ),
    ).toBe('link:media/tour.mp4(Video: tour.mp4)');
  });

  it('nests Markdown inside details', () => {
    expect(
      describeBlocks(
        '<details><summary>More</summary>\n\n# Body\n\n</details>',
        kind,
      ),
    ).toEqual([
      '<details> 1-5',
      '  <summary> 1-1',
      '    paragraph 1-1 More',
      '  heading 3-3 Body',
    ]);
  });

  it('reads a table with omitted end tags', () => {
    const html =
      '<table>\n<thead><tr><th colspan="2">a</thead>\n<tr><td>b<td>c\n</table>';

    expect(describeBlocks(html, kind)).toEqual([
      'table 1-4',
      '  tableRow 2-2',
      '    tableCell 2-2',
      '      paragraph 2-2 a',
      '  tableRow 3-3',
      '    tableCell 3-3',
      '      paragraph 3-3 b',
      '    tableCell 3-3',
      '      paragraph 3-3 c',
    ]);
  });

  it('reads a list inside a Markdown table cell', () => {
    const [table] = parseText(
      '| a |\n| - |\n| <ol start="3"><li>x</li><li>y</li></ol> |',
      kind,
    ).children;

    expect(table.children[1].children[0].children).toMatchObject([
      {
        type: 'list',
        startLine: 3,
        children: [{ ordinal: 3 }, { ordinal: 4 }],
      },
    ]);
  });

  it('reads a heading element as a heading', () => {
    expect(
      parseText('<h2 align="center">\n  Setup\n</h2>', kind).headings,
    ).toMatchObject([{ level: 2, id: 'setup', startLine: 1, endLine: 3 }]);
  });

  it('reads preformatted text as code', () => {
    expect(
      parseText(
        '<pre><code class="language-js">a &lt; *b*\n\n  c</code></pre>',
        kind,
      ).children,
    ).toMatchObject([
      { type: 'code', info: 'js', lines: ['a < *b*', '', '  c'] },
    ]);
  });
});
