import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lightPalette } from '../../src/theme/colors';
import { createServices } from '../../test/createServices';
import {
  getLibrary,
  openFolder,
  pressButton,
  renderApp,
  rescanFolder,
  waitForSync,
} from '../../test/renderApp';

const FILES = {
  'guides/ship.md': '# Shipping\n\nDeploy it.\nThen redeploy.',
  'README.md': 'How to deploy',
};

async function typeQuery(query) {
  await fireEvent.changeText(
    await screen.findByLabelText('Search this folder'),
    query,
  );
}

async function openSearch(query) {
  await pressButton('Search');
  await typeQuery(query);
}

function getResultLabels() {
  return screen
    .queryAllByRole('button', { name: /, line \d+: / })
    .map(button => button.props.accessibilityLabel);
}

/** Returns a promise and the function that resolves it. */
function createDeferred() {
  let resolve;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve: () => act(async () => resolve()) };
}

/** Makes the read of `relPath` wait for the returned `resolve`. */
function deferRead(services, relPath) {
  const deferred = createDeferred();
  services.folderAccess.beforeCall = call =>
    call.relPath === relPath ? deferred.promise : undefined;
  return deferred;
}

describe('results', () => {
  it('opens guide.md at line 40', async () => {
    await openFolder({ 'guide.md': `${'Text\n\n'.repeat(19)}\nNow deploy.` });
    await openSearch('deploy');

    await pressButton('guide.md, line 40: Now deploy.');

    expect(await screen.findByTestId('current-match')).toHaveTextContent(
      'deploy',
    );
  });

  it('lists the matching lines by file, in tree order', async () => {
    await openFolder(FILES);

    await openSearch('deploy');

    await screen.findByText('3 matches in 2 files');
    expect(getResultLabels()).toEqual([
      'README.md, line 1: How to deploy',
      'guides/ship.md, line 3: Deploy it.',
      'guides/ship.md, line 4: Then redeploy.',
    ]);
  });

  it('shows the title and the match count beside a file name', async () => {
    await openFolder(FILES);

    await openSearch('deploy');

    expect(
      await screen.findByRole('button', {
        name: 'guides/ship.md, Shipping, 2 matches',
      }),
    ).toHaveTextContent(/Shipping.*guides\/ship\.md.*2/);
  });

  it('highlights the match in its snippet', async () => {
    await openFolder(FILES);

    await openSearch('how to');

    expect(await screen.findByText('How to')).toHaveStyle({
      backgroundColor: lightPalette.noteHighlight,
    });
  });

  it('reads a CRLF file with a byte order mark like a clean one', async () => {
    await openFolder({ 'a.md': '\uFEFFpump\r\n\r\npump\r\n' });

    await openSearch('pump');

    await screen.findByText('2 matches in 1 file');
    expect(getResultLabels()).toEqual([
      'a.md, line 1: pump',
      'a.md, line 3: pump',
    ]);
  });

  it.each([
    ['Case', '2 matches in 2 files', 'guides/ship.md, line 4: Then redeploy.'],
    [
      'Match whole word',
      '2 matches in 2 files',
      'guides/ship.md, line 3: Deploy it.',
    ],
  ])('narrows the results with "%s"', async (name, summary, lastLabel) => {
    await openFolder(FILES);
    await openSearch('deploy');

    await fireEvent.press(screen.getByRole('checkbox', { name }));

    await screen.findByText(summary);
    expect(getResultLabels().at(-1)).toBe(lastLabel);
  });

  it('says "Showing first 500" and mounts only some of them', async () => {
    await openFolder({ 'a.md': 'pump\n'.repeat(501) });

    await openSearch('pump');

    expect(await screen.findByText('Showing first 500')).toBeOnTheScreen();
    expect(getResultLabels().length).toBeLessThan(100);
  });

  it('drops a deleted file and finds an edited one after a rescan', async () => {
    const { directory } = await openFolder(FILES);
    directory.deleteFile('README.md');
    directory.writeFile('guides/ship.md', '\ndeploy');
    await rescanFolder();

    await openSearch('deploy');

    await screen.findByText('1 match in 1 file');
    expect(getResultLabels()).toEqual(['guides/ship.md, line 2: deploy']);
  });

  it('ignores the late answer to an earlier query', async () => {
    await openFolder(FILES);
    const { searchIndex } = getLibrary();
    const lateAnswer = createDeferred();
    const searchFolder = searchIndex.searchFolder.bind(searchIndex);
    jest
      .spyOn(searchIndex, 'searchFolder')
      .mockImplementationOnce(async request => {
        const results = await searchFolder(request);
        await lateAnswer.promise;
        return results;
      });
    await openSearch('deploy');
    await typeQuery('redeploy');
    await screen.findByText('1 match in 1 file');

    await lateAnswer.resolve();
    await waitForSync();

    expect(getResultLabels()).toEqual([
      'guides/ship.md, line 4: Then redeploy.',
    ]);
  });
});

describe('states', () => {
  it('asks for two characters', async () => {
    await openFolder(FILES);

    await openSearch('d');

    expect(screen.getByText(/at least 2 characters/)).toBeOnTheScreen();
  });

  it('says "No matches"', async () => {
    await openFolder(FILES);

    await openSearch('zeppelin');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('says "Folder still indexing" until the first result arrives', async () => {
    const services = createServices();
    services.folderAccess.addDirectory('docs', FILES);
    const read = deferRead(services, 'README.md');
    await renderApp(services);
    await pressButton('Open folder');
    await openSearch('deploy');
    await screen.findByRole('heading', { name: 'Folder still indexing' });

    await read.resolve();

    await screen.findByText('3 matches in 2 files');
    await waitFor(() =>
      expect(screen.queryByText('Folder still indexing')).toBeNull(),
    );
  });

  it('shows the results so far while indexing', async () => {
    const { services, directory } = await openFolder(FILES);
    directory.writeFile('new.md', 'deploy');
    deferRead(services, 'new.md');
    await pressButton('Folder options');
    await pressButton('Rescan');

    await openSearch('deploy');

    await screen.findByText('3 matches in 2 files');
    expect(screen.getByText('Folder still indexing')).toBeOnTheScreen();
  });

  it('offers Retry after a failed search', async () => {
    const { services } = await openFolder(FILES);
    services.databases.beforeStatement = () => {
      throw new Error('disk I/O error');
    };
    await openSearch('deploy');
    await screen.findByText('Search did not work');
    services.databases.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('3 matches in 2 files')).toBeOnTheScreen();
  });

  it('rebuilds a corrupt index and shows its results', async () => {
    const { services } = await openFolder(FILES);
    services.databases.beforeStatement = name => {
      if (name === 'search') {
        services.databases.clearFaults();
        throw new Error('database disk image is malformed');
      }
    };

    await openSearch('deploy');

    expect(await screen.findByText('3 matches in 2 files')).toBeOnTheScreen();
  });

  it('counts the files that could not be read', async () => {
    await openFolder({ ...FILES, 'old.md': new Uint8Array([0xff, 0xfe]) });

    await openSearch('deploy');

    expect(screen.getByText(/^1 file could not be read/)).toBeOnTheScreen();
  });
});

describe('files that are not local', () => {
  async function searchWithRemoteFile() {
    const { services, directory } = await openFolder(FILES);
    directory.writeFile('cloud.md', 'deploy');
    directory.setAvailability('cloud.md', 'remote');
    await rescanFolder();
    await openSearch('deploy');
    await screen.findByText('3 matches in 2 files');
    return services;
  }

  it('counts them', async () => {
    await searchWithRemoteFile();

    expect(screen.getByText(/^1 file is not on this device/)).toBeOnTheScreen();
  });

  it('covers them after "Download all"', async () => {
    await searchWithRemoteFile();

    await pressButton('Download all');

    await screen.findByText('4 matches in 3 files');
    expect(screen.queryByText(/not on this device/)).toBeNull();
  });

  it('cancels a download', async () => {
    deferRead(await searchWithRemoteFile(), 'cloud.md');
    await pressButton('Download all');
    await screen.findByRole('progressbar', { name: 'Downloading files' });

    await pressButton('Cancel');
    await waitForSync();

    expect(screen.getByRole('button', { name: 'Download all' })).toBeEnabled();
  });

  it('says that a download needs a connection', async () => {
    const services = await searchWithRemoteFile();

    await act(async () => services.connectivity.setConnected(false));

    expect(screen.getByText(/Go online to download/)).toBeOnTheScreen();
  });
});

it('limits a query to 200 characters', async () => {
  await openFolder(FILES);

  await pressButton('Search');

  expect(await screen.findByLabelText('Search this folder')).toHaveProp(
    'maxLength',
    200,
  );
});
