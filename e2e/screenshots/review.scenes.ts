import {
  addNote,
  getButton,
  openFolder,
  rescanFolder,
  writeFiles,
} from '../app';
import { test } from './fixture';
import {
  deleteFile,
  failDatabaseWrites,
  goBack,
  readDocument,
  setCloudOnly,
} from './steps';

const REVISED_PAGE = `---
title: Authentication
---

## Create a token

\`\`\`bash
tidepool token create --gateway north-pier
tidepool token show
\`\`\`

A token lasts 90 days.
`;

test('search', async ({ page, capture }) => {
  await openFolder(page, {
    files: { 'log.md': 'Reading accepted.\n'.repeat(600) },
  });
  const field = page.getByRole('searchbox');
  await getButton(page, 'Search').click();
  await capture('search-start');
  await field.fill('accepted');
  await capture('search-capped');
  await field.fill('tsunami');
  await capture('search-no-matches');
  await field.fill('deploy');
  await page.getByRole('checkbox', { name: 'Match whole word' }).click();
  await capture('search');

  await goBack(page);
  await setCloudOnly(page, 'guides/rollbacks.md');
  await rescanFolder(page);
  await getButton(page, 'Search').click();
  await field.fill('gateway');
  await capture('search-download-all');
});

test('note editor', async ({ page, capture }) => {
  await openFolder(page);
  await getButton(page, 'Notes').click();
  await capture('notes-empty');
  await goBack(page);

  await readDocument(page, 'guides/deploying.mdx');
  await page.getByText('Each deploy keeps').click({ delay: 700 });
  await capture('viewer-selection');
  await getButton(page, 'Add note').click();
  await page
    .getByRole('textbox')
    .fill('It keeps ten on the Coast plan. Link to the rollback guide here.');
  await capture('editor-new');
  await getButton(page, 'Narrow quote').click();
  await capture('editor-narrow');
  await getButton(page, 'Cancel').click();
  await capture('editor-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Save').click();
  await capture('viewer-note');

  await addNote(page, 'Each deploy keeps', 'Say how many seconds.');
  await getButton(page, /^2 notes on/).click();
  await capture('editor-chooser');
  await getButton(page, /Say how many/).click();
  await capture('editor-edit');
  await getButton(page, 'Delete').click();
  await capture('editor-delete');
  await failDatabaseWrites(page);
  await getButton(page, 'Delete note').click();
  await page.getByRole('textbox').fill('word '.repeat(410));
  await capture('editor-errors');
});

test('notes and report', async ({ page, capture }) => {
  await openFolder(page);
  await readDocument(page, 'guides/authentication.mdx');
  await addNote(page, 'Tokens never expire', 'They expire after 90 days now.');
  await goBack(page);
  await readDocument(page, 'guides/deploying.mdx');
  await addNote(
    page,
    'A production deploy',
    'Step 2 says that gateways move over gradually. Which is right?',
  );
  await addNote(page, 'Each deploy keeps', 'It keeps ten on the Coast plan.');
  await goBack(page);
  await writeFiles(page, {
    'guides/authentication.mdx': REVISED_PAGE,
  });
  await rescanFolder(page);

  await getButton(page, 'Notes').click();
  await capture('notes');
  await getButton(page, 'Share report').click();
  await capture('report');
  await page.getByRole('checkbox', { name: 'All files' }).click();
  await capture('report-empty');
  await goBack(page);

  await getButton(page, 'Re-attach').click();
  await capture('viewer-reattach');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Stale note on/).click();
  await capture('editor-stale');
  await getButton(page, 'Resolve').click();
  await goBack(page);
  await capture('notes-resolved');

  await goBack(page);
  await deleteFile(page, 'guides/deploying.mdx');
  await rescanFolder(page);
  await getButton(page, 'Notes').click();
  await capture('notes-file-missing');
  await getButton(page, 'Re-attach').first().click();
  await capture('notes-choose-file');
});
