import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createSections } from '../../test/generateText';
import { pressButton } from '../../test/renderApp';
import { installBackButton, openViewer, pressLink } from '../../test/viewer';

const FILES = {
  'b.md': '# Boiler\n\nSecond page',
  'a.md': '# Aerator\n\nFirst page',
  'c.md': '# Cistern\n\nThird page',
};

describe('previous and next', () => {
  test.each([
    ['Previous document', 'First page'],
    ['Next document', 'Third page'],
  ])(
    '"%s" follows the tree, and is disabled at its end',
    async (name, text) => {
      await openViewer(FILES);

      await pressButton(name);

      expect(await screen.findByText(text)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('the end of the page names both documents', async () => {
    await openViewer(FILES);
    await screen.findByRole('link', { name: 'Previous: Aerator' });

    await pressLink('Next: Cistern');

    expect(await screen.findByText('Third page')).toBeOnTheScreen();
  });
});

describe('drawer', () => {
  function swipeRight(translationX) {
    const event = { translationX, velocityX: 0 };
    return act(() =>
      fireGestureHandler(getByGestureTestId('drawer-gesture'), [
        event,
        event,
        event,
      ]),
    );
  }

  test('choosing a file opens it and closes the drawer', async () => {
    await openViewer(FILES);
    await pressButton('Show files');

    await pressButton(/Cistern/);

    expect(await screen.findByText('Third page')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Go to file')).toBeNull();
  });

  test('a swipe past half of its width opens it', async () => {
    await openViewer(FILES);

    await swipeRight(250);

    expect(await screen.findByLabelText('Go to file')).toBeOnTheScreen();
  });

  test("Android's Back closes it and stays in the document", async () => {
    const pressBack = installBackButton();
    await openViewer(FILES);
    await pressButton('Show files');
    await screen.findByLabelText('Go to file');

    await pressBack();

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Go to file')).toBeNull();
  });
});

describe('outline', () => {
  test('it marks the heading that was jumped to', async () => {
    await openViewer({ 'a.md': createSections(15) });
    await pressButton('Outline');
    await screen.findByRole('button', { name: 'Section 1', selected: true });

    await pressButton('Section 12');
    await screen.findByText('Body 12');
    await pressButton('Outline');

    expect(
      await screen.findByRole('button', { name: 'Section 12', selected: true }),
    ).toBeOnTheScreen();
  });

  test('it lists the headings of a partial in place', async () => {
    await openViewer({
      'a.mdx':
        "import Part from './_part.mdx'\n\n## Before\n\n<Part />\n\n## After",
      '_part.mdx': '## Included',
    });
    await screen.findByText('Included');

    await pressButton('Outline');

    const buttons = await screen.findAllByRole('button', {
      name: /^(Before|Included|After)$/,
    });
    expect(
      buttons.map(button => within(button).getByText(/./).children[0]),
    ).toEqual(['Before', 'Included', 'After']);
  });

  test('it starts at the front-matter title', async () => {
    await openViewer({ 'a.md': '---\ntitle: Valves\n---\nText\n\n## Inlet' });

    await pressButton('Outline');

    expect(
      await screen.findByRole('button', { name: 'Valves', selected: true }),
    ).toBeOnTheScreen();
  });

  test('it says when a page has no headings', async () => {
    await openViewer({ 'a.md': 'Text' });

    await pressButton('Outline');

    expect(
      await screen.findByText('This page has no headings.'),
    ).toBeOnTheScreen();
  });
});

describe('window sizes', () => {
  const phoneWindow = Dimensions.get('window');
  const setWindowWidth = width =>
    act(() => Dimensions.set({ window: { ...phoneWindow, width } }));
  afterEach(() => setWindowWidth(phoneWindow.width));

  test.each([
    [839, false, false],
    [840, true, false],
    [1100, true, true],
  ])(
    'at %d wide, the tree shows: %s, and the outline: %s',
    async (width, hasTree, hasOutline) => {
      await openViewer(FILES);

      await setWindowWidth(width);

      expect(screen.getByText('Second page')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Go to file') !== null).toBe(hasTree);
      expect(screen.queryByText('On this page') !== null).toBe(hasOutline);
    },
  );

  test('a phone in landscape starts without the tree pane', async () => {
    await openViewer(FILES);

    await act(() =>
      Dimensions.set({ window: { ...phoneWindow, width: 844, height: 390 } }),
    );

    expect(screen.queryByLabelText('Go to file')).toBeNull();
    await pressButton('Show files');
    expect(await screen.findByLabelText('Go to file')).toBeOnTheScreen();
  });

  test('a narrow header keeps the toggle without its text', async () => {
    await openViewer(FILES);

    await setWindowWidth(320);

    expect(screen.getByRole('radio', { name: 'Source' })).toBeOnTheScreen();
    expect(screen.queryByText('Source')).toBeNull();
  });

  test('the tree pane collapses, and Back moves to the header', async () => {
    await openViewer(FILES);
    await setWindowWidth(900);

    await pressButton('Hide files');

    await waitFor(() =>
      expect(screen.queryByLabelText('Go to file')).toBeNull(),
    );
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
