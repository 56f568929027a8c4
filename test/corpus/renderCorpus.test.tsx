// Run by scripts/corpus/render.check.ts, which sets CORPUS_DIRECTORY.
import { act, screen } from '@testing-library/react-native';
import { readCorpus } from '../../scripts/corpus/corpus';
import { walkBlocks } from '../../src/documents/walkBlocks';
import { revealLine } from '../../src/viewer/rows/revealLine';
import { renderDocument } from '../renderDocument';

// React reports duplicate keys and invalid props through the console.
const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

describe.each(readCorpus(process.env.CORPUS_DIRECTORY).sites)('$name', site => {
  const files = Object.fromEntries(
    site.documents.map(({ relPath, text }) => [relPath, text]),
  );

  // The test renderer throws on a string outside <Text>.
  test.each(site.documents)('$relPath', async ({ relPath, text }) => {
    jest.clearAllMocks();
    const { rowStore } = await renderDocument(text, { relPath, files });
    const lines = [];
    walkBlocks(rowStore.getState().document.children, (node, ancestors) => {
      if (
        ancestors.some(({ type }) => type === 'component' || type === 'html')
      ) {
        lines.push(node.startLine);
      }
    });
    // Each tab and disclosure is opened in turn, so that every row renders.
    for (const line of lines) {
      await act(() => revealLine(rowStore, line));
    }
    await screen.unmount();

    expect(consoleError.mock.calls).toEqual([]);
    expect(consoleWarn.mock.calls).toEqual([]);
  });
});
