import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderDocument } from '../../../test/renderDocument';

const files = { 'rig.png': '', 'night.png': '', 'flow.svg': '<svg />' };
const remoteImage = '![Usage](https://cdn.example.com/usage.png)';

async function findBitmap(name) {
  const button = await screen.findByRole('button', { name });
  return button.queryAll(node => node.type === 'Image')[0];
}

async function pressLoadButton() {
  await fireEvent.press(
    screen.getByRole('button', { name: 'Load remote image' }),
  );
}

beforeEach(() => {
  // React Native's own mock replies in a shape that only iOS reads.
  jest
    .spyOn(Image, 'getSize')
    .mockReset()
    .mockImplementation((_uri, onSuccess) => onSuccess(320, 240));
});

describe('folder images', () => {
  test('an image has its natural size', async () => {
    await renderDocument('![Rig](rig.png)', { files });
    expect(await findBitmap('Rig')).toHaveStyle({ width: 320, height: 240 });
  });

  test('an image shrinks to the column', async () => {
    await renderDocument('![Rig](rig.png)', { files, listWidth: 204 });
    expect(await findBitmap('Rig')).toHaveStyle({ width: 160, height: 120 });
  });

  test('an image has its declared width', async () => {
    await renderDocument('<img src="rig.png" alt="Rig" width="80" />', {
      files,
    });
    expect(await findBitmap('Rig')).toHaveStyle({ width: 80, height: 60 });
  });

  test('an image before text fits the line', async () => {
    await renderDocument('![Rig](rig.png) is ready', { files });
    const { height } = (await findBitmap('Rig')).props.style;
    expect(height).toBeLessThan(60);
  });

  test('a tap opens the zoom view', async () => {
    await renderDocument('![Rig](rig.png)', { files });
    await fireEvent.press(await screen.findByRole('button', { name: 'Rig' }));
    expect(await screen.findByRole('button', { name: /Close/ })).toBeTruthy();
  });

  test('a tap on a linked image follows the link', async () => {
    const { onLinkPress } = await renderDocument('[![Rig](rig.png)](./rig)', {
      files,
    });
    await fireEvent.press(await screen.findByRole('link', { name: 'Rig' }));
    expect(onLinkPress).toHaveBeenCalledWith('./rig', expect.anything());
  });

  test('an SVG file is drawn through the sandbox', async () => {
    await renderDocument('![Flow](flow.svg)', { files });
    expect(await screen.findByRole('button', { name: 'Flow' })).toBeTruthy();
    expect(Image.getSize).not.toHaveBeenCalled();
  });

  test('a bitmap without a size offers a retry', async () => {
    Image.getSize.mockImplementation((_uri, onSuccess) => onSuccess(0, 0));
    await renderDocument('![Rig](rig.png)', { files });
    expect(await screen.findByRole('button', { name: /Retry/ })).toBeTruthy();
  });

  test('an invalid SVG file offers a retry', async () => {
    await renderDocument('![Flow](flow.svg)', {
      files: { 'flow.svg': 'invalid' },
    });
    expect(await screen.findByRole('button', { name: /Retry/ })).toBeTruthy();
  });

  test('an image for the other theme does not show', async () => {
    await renderDocument(
      '![Day](rig.png#only-light)\n![Night](night.png#only-dark)',
      { files },
    );
    await findBitmap('Day');
    expect(screen.queryByRole('button', { name: 'Night' })).toBeNull();
  });

  test.each([
    ['gone.png', 'Image not found in this folder'],
    ['../../secret.png', 'Image is outside this folder'],
  ])('the unresolved path %s says why', async (path, message) => {
    await renderDocument(`![Rig](${path})`, { files });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('remote images', () => {
  test('nothing is requested before a tap', async () => {
    await renderDocument(`${remoteImage}\n\n${remoteImage} inline`);
    expect(screen.getByText('Usage · cdn.example.com')).toBeOnTheScreen();
    expect(Image.getSize).not.toHaveBeenCalled();
  });

  test.each([
    ['block', remoteImage],
    ['inline image', `See ${remoteImage} here`],
    ['badge', `[${remoteImage}](a.md) [${remoteImage}](b.md)`],
  ])(
    'a long press on a withheld %s selects it and loads nothing',
    async (_, text) => {
      const { onPassageLongPress } = await renderDocument(text);

      await userEvent.longPress(screen.getAllByRole('button')[0]);

      expect(onPassageLongPress).toHaveBeenCalled();
      expect(Image.getSize).not.toHaveBeenCalled();
    },
  );

  test('a tap loads the image', async () => {
    await renderDocument(remoteImage);
    await pressLoadButton();
    expect((await findBitmap('Usage')).props.source).toEqual({
      uri: 'https://cdn.example.com/usage.png',
    });
  });

  test('an SVG badge, which is no bitmap, loads as a vector', async () => {
    Image.getSize.mockImplementation((_uri, _onSuccess, onError) =>
      onError(new Error('Unknown format')),
    );
    const headers = { 'content-type': 'image/svg+xml' };
    jest
      .spyOn(global, 'fetch')
      .mockResolvedValueOnce(new Response('<svg />', { headers }));
    await renderDocument(remoteImage);
    await pressLoadButton();
    expect(await screen.findByRole('button', { name: 'Usage' })).toBeTruthy();
  });

  test('the setting loads it without a tap', async () => {
    await renderDocument(remoteImage, {
      settings: { allowRemoteImages: true },
    });
    expect(await findBitmap('Usage')).toBeOnTheScreen();
  });

  test('the placeholder stays while offline', async () => {
    const { services } = await renderDocument(remoteImage);
    await act(() => services.connectivity.setConnected(false));
    await pressLoadButton();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByText('Load remote image')).toBeOnTheScreen();
    expect(Image.getSize).not.toHaveBeenCalled();
  });
});
