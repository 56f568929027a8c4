import {
  RENDER_TIMEOUT_MS,
  RenderQueue,
  START_TIMEOUT_MS,
  type SandboxInstance,
} from '../../src/graphics/RenderQueue';
import type { RequestMessage } from '../../src/services/sandbox';

const rendered = {
  status: 'rendered',
  graphics: [{ width: 1, height: 1, depth: 0, nodes: [] }],
};

const createRequest = (source: string) =>
  ({ kind: 'inlineFormula', source }) as const;

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** A queue whose sandbox the test plays, step by step. */
function createQueue(maxCacheSize?: number) {
  const instances: SandboxInstance[] = [];
  const messages: RequestMessage[] = [];
  const queue = new RenderQueue(
    next => next && instances.push(next),
    maxCacheSize,
  );

  async function sendMessage(message: object) {
    instances.at(-1).onMessage(JSON.stringify(message));
    await advanceTime();
  }

  return {
    queue,
    instances,
    subscribe: (source: string, listener = () => {}) =>
      queue.subscribe(createRequest(source), listener),
    getResult: (source: string) => queue.getResult(createRequest(source)),
    getSentSources: () => messages.map(message => message.request.source),
    async loadPage() {
      await advanceTime();
      instances.at(-1).onConnect(text => messages.push(JSON.parse(text)));
      await sendMessage({ type: 'ready' });
    },
    sendReply: (id = messages.at(-1).id) =>
      sendMessage({ type: 'reply', id, result: rendered }),
    async terminatePage() {
      await advanceTime();
      instances.at(-1).onTerminate();
      await advanceTime();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('starts no sandbox before the first request', async () => {
  const { instances } = createQueue();
  await advanceTime(START_TIMEOUT_MS);
  expect(instances).toEqual([]);
});

test('sends one request at a time', async () => {
  const { subscribe, loadPage, sendReply, getSentSources } = createQueue();
  subscribe('a');
  subscribe('b');
  await loadPage();
  expect(getSentSources()).toEqual(['a']);
  await sendReply();
  expect(getSentSources()).toEqual(['a', 'b']);
});

test('renders a repeated source once and notifies each subscriber', async () => {
  const { subscribe, loadPage, sendReply, getSentSources } = createQueue();
  const listener = jest.fn();
  subscribe('a', listener);
  await loadPage();
  subscribe('a', listener);
  await sendReply();
  expect(getSentSources()).toEqual(['a']);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('sends a deferred request after the others', async () => {
  const { queue, subscribe, loadPage, getSentSources } = createQueue();
  subscribe('off screen');
  subscribe('visible');
  queue.deferRequest(createRequest('off screen'));
  await loadPage();
  expect(getSentSources()).toEqual(['visible']);
});

test('drops a request that has no subscriber left', async () => {
  const { subscribe, loadPage, sendReply, getSentSources } = createQueue();
  const unsubscribe = subscribe('unmounted');
  subscribe('mounted');
  unsubscribe();
  await loadPage();
  await sendReply();
  expect(getSentSources()).toEqual(['mounted']);
});

test('ignores a reply to another request', async () => {
  const { subscribe, loadPage, sendReply, getResult } = createQueue();
  subscribe('a');
  await loadPage();
  await sendReply(999);
  expect(getResult('a')).toBeUndefined();
});

describe('the cache', () => {
  const SIZE_OF_TWO_RESULTS = 300;

  async function renderSources(sources: string[], isKeptOnScreen: boolean) {
    const harness = createQueue(SIZE_OF_TWO_RESULTS);
    for (const source of sources) {
      const unsubscribe = harness.subscribe(source);
      if (!harness.getResult(source)) {
        await harness.loadPage();
        await harness.sendReply();
      }
      if (!isKeptOnScreen) {
        unsubscribe();
      }
    }
    return [...new Set(sources)].filter(harness.getResult);
  }

  test('evicts the least recently used result', async () => {
    expect(await renderSources(['a', 'b', 'a', 'c'], false)).toEqual([
      'a',
      'c',
    ]);
  });

  test('keeps the results that are on screen', async () => {
    expect(await renderSources(['a', 'b', 'c'], true)).toEqual(['a', 'b', 'c']);
  });
});

describe('after a failure', () => {
  test('a timeout restarts the sandbox and the next block renders', async () => {
    const { subscribe, loadPage, sendReply, getResult, instances } =
      createQueue();
    subscribe('endless');
    subscribe('next');
    await loadPage();
    await advanceTime(RENDER_TIMEOUT_MS);
    await loadPage();
    await sendReply();
    expect(instances).toHaveLength(2);
    expect(getResult('next')).toEqual(rendered);
  });

  test('a second timeout fails the block', async () => {
    const { subscribe, loadPage, getResult } = createQueue();
    subscribe('endless');
    await loadPage();
    await advanceTime(RENDER_TIMEOUT_MS);
    await loadPage();
    await advanceTime(RENDER_TIMEOUT_MS);
    expect(getResult('endless')).toEqual({
      status: 'failed',
      message: 'It took too long to draw.',
    });
  });

  test('a request that was running when the process ended is retried', async () => {
    const { subscribe, loadPage, terminatePage, sendReply, getResult } =
      createQueue();
    subscribe('a');
    await loadPage();
    await terminatePage();
    await loadPage();
    await sendReply();
    expect(getResult('a')).toEqual(rendered);
  });

  test('a process that ends while idle restarts only when needed', async () => {
    const { subscribe, loadPage, terminatePage, sendReply, instances } =
      createQueue();
    subscribe('a');
    await loadPage();
    await sendReply();
    await terminatePage();
    expect(instances).toHaveLength(1);
    subscribe('b');
    await advanceTime();
    expect(instances).toHaveLength(2);
  });

  test('an event from a replaced host is ignored', async () => {
    const { subscribe, loadPage, terminatePage, instances } = createQueue();
    subscribe('a');
    await loadPage();
    await terminatePage();
    instances[0].onTerminate();
    await advanceTime();
    expect(instances).toHaveLength(2);
  });

  test('a page that never loads fails all blocks after two starts', async () => {
    const { subscribe, getResult, instances } = createQueue();
    subscribe('a');
    subscribe('b');
    await advanceTime(10 * START_TIMEOUT_MS);
    expect(instances).toHaveLength(2);
    expect(getResult('a')?.status).toBe('failed');
    expect(getResult('b')?.status).toBe('failed');
  });

  test('a failure to start is forgotten when its block unmounts', async () => {
    const { subscribe, getResult } = createQueue();
    const unsubscribe = subscribe('a');
    await advanceTime(10 * START_TIMEOUT_MS);
    unsubscribe();
    expect(getResult('a')).toBeUndefined();
  });
});
