import { act, fireEvent, screen } from '@testing-library/react-native';
import { createMatcher, createMatchTarget } from '../../../src/search/matcher';
import { renderDocument } from '../../../test/renderDocument';

const relPath = 'page.mdx';

function createNote(startLine, endLine = startLine, fields = {}) {
  const id = `note-${startLine}`;
  return { id, relPath, startLine, endLine, status: 'open', ...fields };
}

async function renderWithMarks(text, state) {
  const environment = await renderDocument(text);
  await act(() => environment.marks.setState(state));
  return environment;
}

function createMatch(query, current = null) {
  return {
    match: { matcher: createMatcher(createMatchTarget(query)), current },
  };
}

describe('selection', () => {
  test.each([
    ['paragraph', 'a\n\ntarget\n', 3],
    ['heading', 'a\n\n## target', 3],
    ['list item', '- a\n- target\n- c', 2],
    ['table row', '| h |\n| - |\n| a |\n| target |', 4],
    ['code line', '```\na\ntarget\n```', 3],
    ['paragraph in a component', '<Note>\na\n\ntarget\n</Note>', 4],
    ['accordion title', '<Accordion title="target">\na\n</Accordion>', 1],
  ])('a long press selects a %s', async (_name, text, line) => {
    const { onPassageLongPress } = await renderDocument(text);
    await fireEvent(screen.getByText('target'), 'longPress');
    expect(onPassageLongPress).toHaveBeenCalledWith({
      relPath,
      startLine: line,
      endLine: line,
      hostLine: line,
    });
  });

  test('an accessibility action selects a passage', async () => {
    const { onPassageLongPress } = await renderDocument('Body');
    await fireEvent(screen.getByText('Body'), 'accessibilityAction', {
      nativeEvent: { actionName: 'select' },
    });
    expect(onPassageLongPress).toHaveBeenCalledTimes(1);
  });

  test('only the selected passages are tinted', async () => {
    const selection = { relPath, startLine: 1, endLine: 3 };
    await renderWithMarks('a\n\nb\n\nc', { selection });
    expect(screen.getAllByTestId('selection-tint')).toHaveLength(2);
  });

  test('a tap on a link extends a selection', async () => {
    const { onLinkPress, onPassagePress } = await renderWithMarks(
      'a\n\n[b](./b)',
      { selection: { relPath, startLine: 1, endLine: 1 } },
    );
    await fireEvent.press(screen.getByRole('link'));
    expect(onPassagePress).toHaveBeenCalledTimes(1);
    expect(onLinkPress).not.toHaveBeenCalled();
  });
});

describe('notes', () => {
  test('a note over several passages tints each and has one marker', async () => {
    await renderWithMarks('a\n\nb\n\nc', { notes: [createNote(3, 5)] });
    expect(screen.getAllByTestId('note-tint')).toHaveLength(2);
    expect(screen.getByRole('button')).toHaveAccessibleName('Note on L3-L5');
  });

  test('a stale note has a warning marker', async () => {
    const notes = [createNote(1, 1, { status: 'stale' })];
    await renderWithMarks('a', { notes });
    expect(screen.getByRole('button')).toHaveAccessibleName('Stale note on L1');
  });

  test('one marker reaches all the notes of a passage', async () => {
    const { onMarkerPress } = await renderWithMarks('a\nb', {
      notes: [createNote(1), createNote(2)],
    });
    await fireEvent.press(screen.getByRole('button', { name: /2 notes/ }));
    expect(onMarkerPress).toHaveBeenCalledWith(['note-1', 'note-2']);
  });

  test('a note on hidden markup has its marker on the next row', async () => {
    await renderWithMarks("import A from 'a'\n\nBody", {
      notes: [createNote(1)],
    });
    expect(screen.getByRole('button')).toHaveAccessibleName('Note on L1');
  });

  test('a note of another file does not show', async () => {
    const notes = [createNote(1, 1, { relPath: '_part.mdx' })];
    await renderWithMarks('a', { notes });
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('a closed accordion shows that it holds a note', async () => {
    await renderWithMarks('<Accordion title="Why">\na\n</Accordion>\n\nb', {
      notes: [createNote(2)],
    });
    expect(screen.getByRole('button')).toHaveAccessibleName('Why, has a note');
  });

  test('a closed tab shows that it holds a note', async () => {
    await renderWithMarks(
      '<Tabs>\n<Tab title="A">a</Tab>\n<Tab title="B">b</Tab>\n</Tabs>\n\nc',
      { notes: [createNote(3)] },
    );
    expect(screen.getByRole('tab', { name: 'B, has a note' })).toBeTruthy();
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('matches', () => {
  const listTexts = testID =>
    screen.queryAllByTestId(testID).map(text => text.children.join(''));

  test('a match can span differently styled text', async () => {
    await renderWithMarks('Open the **valve**', createMatch('the val'));
    expect(listTexts('other-match')).toEqual(['the ', 'val']);
  });

  test('one match of a paragraph is current', async () => {
    const current = { relPath, line: 1, index: 1 };
    await renderWithMarks('pump Pump\n\nPUMP', createMatch('pump', current));
    expect(listTexts('current-match')).toEqual(['Pump']);
    expect(listTexts('other-match')).toEqual(['pump', 'PUMP']);
  });

  test('matches show in code and in tables', async () => {
    await renderWithMarks(
      '```js\nconst pump\n```\n\n| pump |\n| - |',
      createMatch('pump'),
    );
    expect(listTexts('other-match')).toEqual(['pump', 'pump']);
  });
});
