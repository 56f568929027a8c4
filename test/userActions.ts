import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLines } from './noteFixtures';
import { openReport, storeNotes } from './noteScreens';
import {
  openDocument,
  openFolder,
  pressButton,
  rescanFolder,
} from './renderApp';
import { pressLink, selectLines } from './viewer';

const FILES = {
  'guide.mdx': `import Part from './part.md';\n\n[Site](https://example.com)\n\n${createLines(8, 'Step')}\n\n<Part />\n\n![Pump](pump.png)`,
  'part.md': 'Shared text.',
  'changed.md': 'Removed passage.',
  'pump.png': '',
};
const REPORT = '# Review notes\n\npart.md:L1\n\n> Shared text.\n\nImported';

/** Ends in the Folder Browser, with one open and one stale note. */
export async function openAnnotatedFolder() {
  const context = await openFolder(FILES);
  await storeNotes(context.folderId, [
    { relPath: 'guide.mdx', body: 'Intact' },
    { relPath: 'changed.md', startLine: 1, endLine: 1, body: 'Detached' },
  ]);
  context.directory.writeFile('changed.md', 'First line.\nSecond line.');
  await rescanFolder();
  return context;
}

async function openEditor() {
  await openDocument('guide.mdx');
  await pressButton('Note on L10-L12');
}

async function typeBody(body) {
  await fireEvent.changeText(await screen.findByLabelText('Note'), body);
}

async function openSearchWithCloudFile({ directory }) {
  directory.writeFile('cloud.md', 'Step in the cloud.');
  directory.setAvailability('cloud.md', 'remote');
  await rescanFolder();
  await pressButton('Search');
}

async function openReportFromFolder() {
  await pressButton('Notes');
  await openReport();
}

/**
 * `arrange` leads to the state before `perform`, which `isBusy` marks as not
 * idle. `expected` matches a text or label that shows success.
 */
export const USER_ACTIONS = [
  {
    name: 'picking a folder',
    arrange: async ({ services }) => {
      await pressButton('Back');
      services.folderAccess.addDirectory('other', { 'other.md': 'Text' });
    },
    perform: () => pressButton('Open folder'),
    expected: /^other\.md/,
  },
  {
    name: 'opening a folder',
    arrange: () => pressButton('Back'),
    perform: () => pressButton(/^docs,/),
    expected: /^guide\.mdx/,
  },
  {
    name: 'continuing to read',
    arrange: async () => {
      await openDocument('guide.mdx');
      await screen.findByText('Shared text.');
      await pressButton('Back');
      await pressButton('Back');
    },
    perform: () => pressButton(/guide\.mdx/),
    expected: /^Note on L10-L12/,
  },
  {
    name: 'opening a document',
    perform: () => openDocument('guide.mdx'),
    expected: /^Note on L10-L12/,
  },
  {
    name: 'opening an external link',
    arrange: async () => {
      await openDocument('guide.mdx');
      await pressLink('Site');
    },
    perform: () => pressButton('Open'),
    expected: /^Site$/,
  },
  {
    name: 'saving a new note',
    arrange: async () => {
      await openDocument('guide.mdx');
      await selectLines(5, 6);
      await pressButton('Add note');
      await typeBody('New');
    },
    perform: () => pressButton('Save'),
    expected: /^Note on L5-L6/,
  },
  {
    name: 'editing a note',
    arrange: async () => {
      await pressButton('Notes');
      await fireEvent.press((await screen.findAllByText('Edit'))[1]);
      await typeBody('Intact, edited');
    },
    perform: () => pressButton('Save'),
    expected: /Open: Intact, edited/,
  },
  {
    name: 'deleting a note',
    arrange: async () => {
      await openEditor();
      await pressButton('Delete');
    },
    perform: () => pressButton('Delete note'),
    expected: /^Shared text\.$/,
    retainedBodies: ['Detached'],
  },
  {
    name: 'choosing the new passage of a note',
    arrange: async () => {
      await openDocument('changed.md');
      await pressButton('Stale note on L1');
      await pressButton('Re-attach');
      await screen.findByText(/that this note belongs to/);
      await selectLines(1, 2);
    },
    perform: () => pressButton('Attach note'),
    expected: /^Re-attach note$/,
  },
  {
    name: 're-attaching a note',
    arrange: async () => {
      await pressButton('Notes');
      await pressButton('Re-attach');
      await selectLines(1, 2);
      await pressButton('Attach note');
    },
    perform: () => pressButton('Save'),
    expected: /^Note on L1-L2/,
  },
  {
    name: 'importing a report',
    arrange: async ({ services }) => {
      services.pickReport.mockImplementation(async () => REPORT);
      await pressButton('Notes');
    },
    perform: () => pressButton('Import report'),
    expected: /Open: Imported/,
  },
  {
    name: 'opening the report',
    arrange: () => pressButton('Notes'),
    perform: () => pressButton('Share report'),
    expected: /^Share$/,
  },
  {
    name: 'sharing the report',
    arrange: openReportFromFolder,
    perform: () => pressButton('Share'),
    expected: /^Share$/,
  },
  {
    name: 'copying the report',
    arrange: openReportFromFolder,
    perform: () => pressButton('Copy report'),
    expected: /^Copied$/,
  },
  {
    name: 'searching',
    arrange: () => pressButton('Search'),
    perform: async () =>
      fireEvent.changeText(
        await screen.findByLabelText('Search this folder'),
        'Shared',
      ),
    expected: /part\.md/,
  },
  {
    name: '"Download all"',
    arrange: openSearchWithCloudFile,
    perform: () => pressButton('Download all'),
    expected: /^Search every document$/,
  },
  {
    name: 'cancelling "Download all"',
    arrange: async context => {
      await openSearchWithCloudFile(context);
      const { folderAccess } = context.services;
      folderAccess.beforeCall = () => new Promise(() => {});
      await pressButton('Download all');
      await waitFor(() =>
        expect(folderAccess.calls.at(-1).relPath).toBe('cloud.md'),
      );
    },
    isBusy: true,
    perform: () => pressButton('Cancel'),
    expected: /^Download all$/,
  },
  {
    name: 'removing a folder',
    arrange: async () => {
      await pressButton('Back');
      await fireEvent(
        await screen.findByRole('button', { name: /^docs,/ }),
        'accessibilityAction',
      );
      await screen.findByText('Remove “docs”?');
    },
    isBusy: true,
    perform: () => pressButton('Remove'),
    expected: /^No folders yet$/,
    retainedBodies: [],
  },
  {
    name: 'choosing the folder again',
    arrange: async ({ services }) => {
      services.folderAccess.revokeAccess();
      await rescanFolder();
    },
    perform: () => pressButton('Choose folder again'),
    expected: /^guide\.mdx/,
  },
];
