import { act, renderHook } from '@testing-library/react-native';
import { ParseSession } from '../../src/viewer/document/ParseSession';
import { useFindInPage } from '../../src/viewer/find/useFindInPage';
import { createPositionStore } from '../../src/viewer/position/positionStore';
import { createMarkStore } from '../../src/viewer/rows/marks';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Resolves to the hook's result, with the search paused after its early matches. */
async function findEarlyMatches() {
  const relPath = 'a.md';
  const text = 'valve\n\n'.repeat(2_000);
  const session = new ParseSession(text, { relPath, kind: 'md' });
  await session.parseSlices(new AbortController().signal);
  session.setPartials(new Map());
  const positionStore = createPositionStore();
  const view = { relPath, isReady: true, session, positionStore };
  const marks = createMarkStore();
  const { result } = await renderHook(() => useFindInPage(view, marks));

  // A time slice then holds about a hundred blocks.
  jest.useFakeTimers({ doNotFake: ['Date'] });
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 0.1));
  await act(() => result.current.setQuery('valve'));
  while (result.current.result === null) {
    await act(() => jest.runOnlyPendingTimers());
  }
  return result;
}

test('Previous does not wrap until the search is complete', async () => {
  const find = await findEarlyMatches();

  await act(() => find.current.showPreviousMatch());

  expect(find.current.result).toMatchObject({
    currentIndex: 0,
    isComplete: false,
  });
});

test('the final matches keep the current one', async () => {
  const find = await findEarlyMatches();
  await act(() => find.current.showNextMatch());

  await act(() => jest.runAllTimersAsync());

  expect(find.current.result).toMatchObject({
    currentIndex: 1,
    isComplete: true,
  });
});
