import { screen, waitFor } from '@testing-library/react-native';
import { interceptServiceCalls } from '../../test/interceptServiceCalls';
import { getLibrary, waitForSync } from '../../test/renderApp';
import { openAnnotatedFolder, USER_ACTIONS } from '../../test/userActions';

const FAILURE_MESSAGE = /could not|did not|were not|No app|stale until/;

async function waitUntilIdle() {
  await waitFor(() => expect(getLibrary().queryClient.isMutating()).toBe(0));
  await waitForSync();
}

function isShown(pattern) {
  return (
    screen.queryAllByText(pattern).length > 0 ||
    screen.queryAllByLabelText(pattern).length > 0
  );
}

function expectOutcome({ expected }, failingCallName) {
  const hasOutcome =
    isShown(expected) || (failingCallName !== null && isShown(FAILURE_MESSAGE));
  const isLoading =
    screen.container.queryAll(({ props }) => props['aria-busy']).length > 0;
  expect({ failingCallName, hasOutcome, isLoading }).toEqual({
    failingCallName,
    hasOutcome: true,
    isLoading: false,
  });
}

function expectIntactNotes(notes, { retainedBodies = ['Intact', 'Detached'] }) {
  expect(notes.map(({ body }) => body)).toEqual(
    expect.arrayContaining(
      retainedBodies.map(body => expect.stringContaining(body)),
    ),
  );
  expect(notes).not.toContainEqual(
    expect.objectContaining({ relPath: 'guide.mdx', status: 'stale' }),
  );
}

/**
 * Checks `action` in a new app, where each call named `failingCallName` fails.
 * Resolves to the names of the calls that it made.
 */
async function checkAction(action, failingCallName) {
  const context = await openAnnotatedFolder();
  await action.arrange?.(context);
  if (!action.isBusy) {
    await waitUntilIdle();
  }
  const callNames = new Set();
  interceptServiceCalls(context.services, (error, callName) => {
    callNames.add(callName);
    if (callName === failingCallName) {
      throw error;
    }
  });

  await action.perform();
  await waitUntilIdle();

  await waitFor(() => expectOutcome(action, failingCallName));
  context.services.databases.clearFaults();
  expectIntactNotes(
    await getLibrary().database.execute('SELECT * FROM notes'),
    action,
  );
  await screen.unmount();
  return callNames;
}

// Jest also fails a test during which a promise rejection is unhandled.
test.each(USER_ACTIONS)(
  '$name shows its result or a failure and keeps the notes, whichever service call fails',
  async action => {
    const callNames = await checkAction(action, null);

    expect(callNames.size).toBeGreaterThan(0);
    for (const callName of callNames) {
      await checkAction(action, callName);
    }
  },
  180_000,
);
