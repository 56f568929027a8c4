import { parseDocument } from '../../../src/documents/parseDocument';
import {
  getColumnWidth,
  layOutFrames,
} from '../../../src/viewer/blocks/frameLayout';
import { createRowStore } from '../../../src/viewer/rows/rowStore';

function layOutLastRow(text, layoutScale) {
  const document = parseDocument(text, { relPath: 'a.md', kind: 'md' });
  const row = createRowStore(document).getState().rows.at(-1);
  return layOutFrames(row, getColumnWidth(320), layoutScale);
}

test('three list levels keep their indents at 200% text on a narrow screen', () => {
  const { parts } = layOutLastRow('7. drain\n   - open\n     - wait', 2);
  expect(parts).toHaveLength(3);
});

test.each([1, 2])('deep nesting leaves a usable column at scale %d', scale => {
  const { contentWidth } = layOutLastRow(`${'> - '.repeat(20)}text`, scale);
  expect(contentWidth).toBeGreaterThan(130);
});

test('the innermost item keeps its marker at any depth', () => {
  const { parts } = layOutLastRow(`${'> '.repeat(30)}5. text`, 1);
  expect(parts.at(-1).frame.node.ordinal).toBe(5);
});

test('the column is at most 720 wide', () => {
  expect(getColumnWidth(1400)).toBe(720);
});
