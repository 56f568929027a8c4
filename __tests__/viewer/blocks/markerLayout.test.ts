import { groupMarkers } from '../../../src/viewer/blocks/markerLayout';

function createRange(line) {
  return { relPath: 'a.md', startLine: line, endLine: line };
}

const offsets = [1, 2, 9].map(line => ({
  passage: createRange(line),
  top: line * 21,
}));

function listGroups(lines) {
  return groupMarkers(lines.map(createRange), offsets, 16).map(group => [
    group.top,
    group.notes.length,
  ]);
}

test('each marker is beside its passage', () => {
  expect(listGroups([9, 1])).toEqual([
    [21, 1],
    [189, 1],
  ]);
});

test('the notes of adjacent code lines share a marker', () => {
  expect(listGroups([1, 2])).toEqual([[21, 2]]);
});

test('a note on no passage has the default offset', () => {
  expect(listGroups([5])).toEqual([[16, 1]]);
});
