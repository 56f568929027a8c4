import { fireEvent, screen, within } from '@testing-library/react-native';
import { fonts } from '../../../src/theme';
import { renderDocument } from '../../../test/renderDocument';

describe('text', () => {
  test('a heading has the heading role', async () => {
    await renderDocument('## Limits {#quota}\n\nBody');
    expect(screen.getByRole('heading')).toHaveTextContent('Limits');
  });

  test('a page without its own title opens with that of the front matter', async () => {
    await renderDocument(
      '---\ntitle: Valves\ndescription: All sizes\n---\nBody',
    );
    expect(screen.getByRole('heading')).toHaveTextContent('Valves');
    expect(screen.getByText('All sizes')).toBeOnTheScreen();
  });

  test('the front-matter title is not repeated above a level-1 heading', async () => {
    await renderDocument('---\ntitle: Valves\n---\n# Inlet');
    expect(screen.getByRole('heading')).toHaveTextContent('Inlet');
  });

  test('a soft line break is a space', async () => {
    await renderDocument('one\ntwo');
    expect(screen.getByText('one two', { normalizer: String })).toBeTruthy();
  });

  test.each([
    ['**x**', fonts.semibold],
    ['*x*', fonts.italic],
    ['**a *x***', fonts.semiboldItalic],
    ['*a **x***', fonts.semiboldItalic],
    ['## a *x*', fonts.semiboldItalic],
    ['a `x`', fonts.mono],
    ['**a `x`**', fonts.monoSemibold],
  ])('%s has the one font family %s', async (text, fontFamily) => {
    await renderDocument(text);
    expect(screen.getByText('x')).toHaveStyle({ fontFamily });
  });

  test('the text size setting scales text', async () => {
    await renderDocument('Body', { textScale: 2 });
    expect(screen.getByText('Body')).toHaveStyle({
      fontSize: 32,
      lineHeight: 52,
    });
  });

  test('right-to-left text has its own direction', async () => {
    await renderDocument('- 12 שסתומים\n- valves שסתומים');
    const style = { writingDirection: 'rtl' };
    expect(screen.getByText('12 שסתומים')).toHaveStyle(style);
    expect(screen.getByText('valves שסתומים')).not.toHaveStyle(style);
  });

  test('an expression shows as code, and an export does not show', async () => {
    await renderDocument('export const x = alert(1)\n\nTotal {1 + 2}');
    expect(screen.getByText('{1 + 2}')).toHaveStyle({ fontFamily: fonts.mono });
    expect(screen.queryByText(/alert/)).toBeNull();
  });

  test('an invalid inline formula shows its error below the text', async () => {
    await renderDocument('Rate $\\invalid$ here');
    expect(await screen.findByText('Unexpected token')).toBeOnTheScreen();
  });
});

describe('links and footnotes', () => {
  test('a link reports its address and the line that it is on', async () => {
    const { onLinkPress } = await renderDocument('Intro\n\n[Pumps](./pumps)');
    await fireEvent.press(screen.getByRole('link', { name: 'Pumps' }));
    expect(onLinkPress).toHaveBeenCalledWith(
      './pumps',
      expect.objectContaining({ relPath: 'page.mdx', hostLine: 3 }),
    );
  });

  test('repeated references show one number and lead to the footnote', async () => {
    const { onLinkPress } = await renderDocument(
      'Hot[^t] and cold[^t].\n\n[^t]: In kelvin.\n',
    );
    const references = screen.getAllByRole('link', { name: 'Footnote 1' });
    await fireEvent.press(references[1]);
    expect(references).toHaveLength(2);
    expect(onLinkPress).toHaveBeenCalledWith('#fn-t', expect.anything());
  });

  test('a footnote leads back to its reference', async () => {
    const { onLinkPress } = await renderDocument('Hot[^t]\n\n[^t]: Kelvin.');
    await fireEvent.press(screen.getByRole('link', { name: 'Back to text' }));
    expect(onLinkPress).toHaveBeenCalledWith('#fnref-t', expect.anything());
  });
});

describe('lists and alerts', () => {
  test('an ordered list keeps its numbers around nested lists', async () => {
    await renderDocument('7. drain\n   - open\n     - wait\n8. refill\n');
    const texts = screen.getAllByText(/./).map(text => text.children.join(''));
    expect(texts).toEqual(['7.', 'drain', 'open', 'wait', '8.', 'refill']);
  });

  test('an empty item keeps its number', async () => {
    await renderDocument('1. a\n2.\n3. c');
    expect(screen.getByText('2.')).toBeOnTheScreen();
  });

  test('tasks are read-only checkboxes', async () => {
    await renderDocument('- [x] prime\n- [ ] start');
    const [first, second] = screen.getAllByRole('checkbox', { disabled: true });
    expect(first).toBeChecked();
    expect(second).not.toBeChecked();
  });

  test('each of the five alerts has its own title and colour', async () => {
    const titles = ['Note', 'Tip', 'Important', 'Warning', 'Caution'];
    await renderDocument(
      titles.map(title => `> [!${title.toUpperCase()}]\n> x`).join('\n\n'),
    );
    const colors = titles.map(
      title => screen.getByText(title).props.style[0].color,
    );
    expect(new Set(colors).size).toBe(5);
  });
});

describe('tables', () => {
  const listCellWidths = () =>
    screen.root
      .queryAll(node => node.props.role === 'cell')
      .map(cell => cell.props.style[1].width);
  const sumWidths = widths => widths.reduce((sum, width) => sum + width);

  test('a narrow table fills the column', async () => {
    await renderDocument('| a | b |\n| - | - |', { listWidth: 390 });
    expect(sumWidths(listCellWidths())).toBeCloseTo(390 - 44 - 2);
  });

  test('a wide table scrolls by itself, with aligned columns', async () => {
    const createRow = text => `|${` ${text} |`.repeat(12)}\n`;
    await renderDocument(
      createRow('h') + createRow('-') + createRow('pressure'),
      { listWidth: 360 },
    );
    const widths = listCellWidths();
    const [scrollView] = screen.root.queryAll(node => node.props.horizontal);
    expect(widths.slice(0, 12)).toEqual(widths.slice(12));
    expect(sumWidths(widths.slice(12))).toBeGreaterThan(360);
    expect(within(scrollView).getAllByText('pressure')).toHaveLength(12);
  });

  test('the chunks of a long table have equal column widths', async () => {
    const rows = Array.from({ length: 80 }, (_, index) => `| ${index} | x |`);
    await renderDocument(`| a | b |\n| - | - |\n${rows.join('\n')}`);
    expect(new Set(listCellWidths().filter((_, i) => i % 2 === 0)).size).toBe(
      1,
    );
  });

  test('a cell has the alignment of its column', async () => {
    await renderDocument('| a |\n| -: |\n| 12 |');
    expect(screen.getByText('12')).toHaveStyle({ textAlign: 'right' });
  });

  test('an HTML cell shows its nested blocks', async () => {
    await renderDocument(
      '<table><tr><td><ul><li>bolt</li></ul><pre>M8</pre></td></tr></table>',
    );
    expect(screen.getByText('bolt')).toBeOnTheScreen();
    expect(screen.getByText('M8')).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('a fence shows its title and highlighted code', async () => {
    await renderDocument('```js title="pump.js"\nconst rate = 1;\n```');
    expect(screen.getByText('pump.js')).toBeOnTheScreen();
    expect(screen.getByText('const')).toBeOnTheScreen();
  });

  test('Copy takes all chunks of a fence, without magic comments', async () => {
    const code = Array.from({ length: 90 }, (_, index) => `a${index}`).join(
      '\n',
    );
    const { services } = await renderDocument(
      `\`\`\`js\n// highlight-next-line\n${code}\n\`\`\``,
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));
    expect(services.copyText).toHaveBeenCalledWith(code);
  });

  test('an added and a removed line have a sign as well as a colour', async () => {
    await renderDocument('```js\na // [!code --]\nb // [!code ++]\n```');
    expect(screen.getByText('-')).toBeOnTheScreen();
    expect(screen.getByText('+')).toBeOnTheScreen();
  });

  test('a Mermaid example shows its source and its diagram', async () => {
    await renderDocument('```mermaid-example\nflowchart LR\n```');
    expect(screen.getByText('flowchart LR')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Diagram/ })).toBeTruthy();
  });

  test('a huge line is cut, and says where the rest is', async () => {
    await renderDocument(`\`\`\`js\n${'x'.repeat(300_000)}\n\`\`\``);
    expect(screen.getByText(/^x{1000} .*continues in Source/)).toBeTruthy();
  });
});

describe('HTML', () => {
  test('script content does not show', async () => {
    await renderDocument('<script>alert(1)</script>\n\nSafe', {
      relPath: 'page.md',
    });
    expect(screen.root).toHaveTextContent('Safe');
    expect(screen.queryByText(/alert/)).toBeNull();
  });

  test('details open on a tap of their summary', async () => {
    await renderDocument(
      '<details>\n<summary>More</summary>\n\nHidden\n\n</details>',
    );
    expect(screen.queryByText('Hidden')).toBeNull();
    await fireEvent.press(screen.getByRole('button', { name: 'More' }));
    expect(screen.getByText('Hidden')).toBeOnTheScreen();
  });

  test('a link around blocks can be followed', async () => {
    const { onLinkPress } = await renderDocument(
      '<a href="./pumps">\n\n## Pumps\n\n</a>',
    );
    await fireEvent.press(screen.getByRole('link', { name: 'Open' }));
    expect(onLinkPress).toHaveBeenCalledWith('./pumps', expect.anything());
  });

  test('the items of a card grid are boxes without rules', async () => {
    const { rowStore } = await renderDocument(
      '<div class="grid cards" markdown>\n\n- **Pumps**\n\n  ---\n\n  All sizes\n\n</div>',
      { relPath: 'page.md' },
    );
    const frameTypes = rowStore
      .getState()
      .rows.map(row => row.frames.map(frame => frame.type));
    expect(frameTypes).toEqual([['box'], ['box']]);
  });

  test('a heading has the alignment of its attribute', async () => {
    await renderDocument('<h1 align="center">Pumps</h1>');
    expect(screen.getByRole('heading')).toHaveStyle({ textAlign: 'center' });
  });

  test('a definition list shows its terms in bold', async () => {
    await renderDocument('<dl><dt>Head</dt><dd>Pressure</dd></dl>');
    expect(screen.getByText('Head')).toHaveStyle({
      fontFamily: fonts.semibold,
    });
    expect(screen.getByText('Pressure')).toHaveStyle({
      fontFamily: fonts.regular,
    });
  });
});
