import fc from 'fast-check';
import { DocumentParser } from '../../../src/documents/DocumentParser';
import { parseDocument } from '../../../src/documents/parseDocument';
import { findRowIndex } from '../../../src/viewer/rows/findRow';
import { revealLine } from '../../../src/viewer/rows/revealLine';
import {
  createRowStore,
  setDisclosureOpen,
  setPartials,
  updateRows,
} from '../../../src/viewer/rows/rowStore';
import { joinLines } from '../../../test/generateText';

const options = { relPath: 'page.mdx', kind: 'mdx' };

function createStore(text) {
  return createRowStore(parseDocument(text, options));
}

function findRow(store, line, partialPath?) {
  const { rows } = store.getState();
  return rows[findRowIndex(rows, line, partialPath)];
}

/** Returns the rows after each slice. */
function buildInSlices(text) {
  const parser = new DocumentParser(text, options);
  const store = createRowStore(parser.document);
  const snapshots = [];
  while (!parser.document.isComplete) {
    updateRows(store, parser.parseNextSlice());
    snapshots.push(store.getState().rows);
  }
  return snapshots;
}

function describeRows(rows) {
  return rows.map(row =>
    JSON.stringify([
      row.key,
      row.type,
      row.passage,
      row.chunk,
      row.frames.map(frame => [frame.key, frame.hasNext]),
      row.previousSharedCount,
      row.nextSharedCount,
      row.gap,
      row.markerStartLine,
      row.coveredEndLine,
      row.tabs?.model.tabs.length,
    ]),
  );
}

const longBlocks = {
  list: count => joinLines(count, number => `- entry ${number}`),
  fence: count =>
    `\`\`\`\n${joinLines(count, number => `line ${number}`)}\n\`\`\``,
  table: count =>
    `| a |\n| - |\n${joinLines(count, number => `| cell ${number} |`)}`,
  paragraphs: count => joinLines(count, number => `Paragraph ${number}\n`),
};

describe('long blocks', () => {
  test.each(Object.keys(longBlocks))(
    'a huge %s is divided into short rows',
    name => {
      const { rows } = createStore(longBlocks[name](5000)).getState();
      const lineCounts = rows.map(
        ({ passage }) => passage.endLine - passage.startLine + 1,
      );
      expect(Math.max(...lineCounts)).toBeLessThan(35);
    },
  );

  test.each(Object.keys(longBlocks))(
    'a slice of a huge %s keeps the rows of earlier slices',
    name => {
      const [previousRows, rows] = buildInSlices(
        longBlocks[name](20_000),
      ).slice(-2);
      const rebuiltRows = previousRows.filter((row, i) => row !== rows[i]);
      expect(rebuiltRows.length).toBeLessThan(5);
    },
  );

  test.each([
    ['Tabs', 'Tab'],
    ['Steps', 'Step'],
  ])('a huge <%s> shows the title of each <%s> as a section', (group, item) => {
    const items = `<${item} title="A">\nText\n</${item}>\n`.repeat(3_000);
    const rows = buildInSlices(`<${group}>\n${items}</${group}>`).at(-1);
    expect(rows.filter(row => row.type === 'entry')).toHaveLength(3_000);
  });

  test.each(['Tabs', 'Steps'])(
    'a slice of a huge <%s> keeps the rows of earlier slices',
    group => {
      const item = group.slice(0, -1);
      const [previousRows, rows] = buildInSlices(
        `<${group}>\n<${item} title="A">\n\n${longBlocks.paragraphs(10_000)}\n</${item}>\n</${group}>`,
      ).slice(-2);
      const rebuiltRows = previousRows.filter((row, i) => row !== rows[i]);
      expect(rebuiltRows.length).toBeLessThan(5);
    },
  );

  test('two huge tabs stay tabs, in slices as in one pass', () => {
    const tab = `<Tab>\n\n${longBlocks.paragraphs(2_500)}\n</Tab>\n`;
    const text = `<Tabs items={['Linux', 'macOS']}>\n${tab}${tab}</Tabs>`;
    const rows = buildInSlices(text).at(-1);
    expect(rows[0].tabs.model.tabs).toMatchObject([
      { label: 'Linux' },
      { label: 'macOS' },
    ]);
    expect(describeRows(rows)).toEqual(
      describeRows(createStore(text).getState().rows),
    );
  });

  test('a huge directory keeps its name', () => {
    const files = '<File name="a.ts" />\n'.repeat(4_500);
    const text = `<Files>\n<Folder name="src">\n${files}</Folder>\n</Files>`;
    const [row] = buildInSlices(text).at(-1);
    expect(row.title.content).toBe('src');
  });

  test('a huge file tree is a list, in slices as in one pass', () => {
    const text = `<FileTree>\n\n${longBlocks.list(6_000)}\n\n</FileTree>`;
    const rows = buildInSlices(text).at(-1);
    expect(rows.filter(row => row.type === 'paragraph')).toHaveLength(6_000);
    expect(describeRows(rows)).toEqual(
      describeRows(createStore(text).getState().rows),
    );
  });

  test('slices give the same rows as one pass', () => {
    const body = fc
      .tuple(fc.constantFrom(...Object.values(longBlocks)), fc.nat(1500))
      .map(([createBlock, count]) => createBlock(count));
    const container = fc.constantFrom(
      text => text,
      text => `<Note>\n\n${text}\n\n</Note>`,
      text => `<Unclosed>\n\n${text}`,
      text => `<Accordion title="A">\n\n${text}\n\n</Accordion>`,
      text => `<Frame caption="A">\n\n${text}\n\n</Frame>`,
      text => `<div class="grid cards">\n\n${text}\n\n</div>`,
      text => `<Card title="A">\n\n${text}\n\n</Card>`,
      text =>
        `<Steps>\n${`<Step title="A">\n\n${text}\n\n</Step>\n`.repeat(2)}</Steps>`,
      text =>
        `<Tabs>\n${`<Tab title="A">\n\n${text}\n\n</Tab>\n`.repeat(2)}</Tabs>`,
    );
    const blocks = fc.array(fc.tuple(container, body), { maxLength: 4 });
    fc.assert(
      fc.property(blocks, parts => {
        const text = `---\ntitle: T\n---\n${parts.map(([wrap, inner]) => wrap(inner)).join('\n\n---\n\n')}`;
        expect(describeRows(buildInSlices(text).at(-1))).toEqual(
          describeRows(createStore(text).getState().rows),
        );
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('findRowIndex', () => {
  test('finds the list item on a far line', () => {
    const row = findRow(createStore(longBlocks.list(12_000)), 11_999);
    expect(row.passage.startLine).toBe(11_999);
  });

  test('hidden markup belongs to the next row', () => {
    const store = createStore("a\n\nimport B from 'b'\n\nc");
    expect(findRow(store, 3).passage.startLine).toBe(5);
  });

  test('a line after the end belongs to the last row', () => {
    expect(findRow(createStore('a\n\nb'), 99).passage.startLine).toBe(3);
  });
});

describe('revealLine', () => {
  const nestedText = [
    '<Tabs>',
    '<Tab title="A">a</Tab>',
    '<Tab title="B">',
    '<Accordion title="C">',
    'target',
    '</Accordion>',
    '</Tab>',
    '</Tabs>',
  ].join('\n');

  test('opens the tab and the accordion around a line', () => {
    const store = createStore(nestedText);
    revealLine(store, 5);
    expect(findRow(store, 5).source.content).toBe('target');
  });

  test('leaves an accordion closed for the line of its title', () => {
    const store = createStore(nestedText);
    revealLine(store, 4);
    expect(findRow(store, 4)).toMatchObject({ isOpen: false });
  });

  test('opens the accordions around and inside a partial', () => {
    const store = createStore('<Accordion title="A">\n<Part />\n</Accordion>');
    const relPath = '_part.mdx';
    const partial = parseDocument(nestedText, {
      ...options,
      relPath,
      keyPrefix: 'part',
    });
    const { key } = store.getState().document.children[0].children[0];
    const content = { status: 'loaded', relPath, blocks: partial.children };
    setPartials(store, new Map([[key, content]]));
    revealLine(store, 5, relPath);
    expect(findRow(store, 5, relPath).passage).toEqual({
      relPath,
      startLine: 5,
      endLine: 5,
      hostLine: 2,
    });
  });
});

test('opening an accordion keeps the rows of other blocks', () => {
  const store = createStore('a\n\n<Accordion title="B">\nb\n</Accordion>\n\nc');
  const [first, header, last] = store.getState().rows;
  setDisclosureOpen(store, header.nodeKey, true);
  const { rows } = store.getState();
  expect(rows).toHaveLength(4);
  expect(rows[0]).toBe(first);
  expect(rows[3]).toBe(last);
});
