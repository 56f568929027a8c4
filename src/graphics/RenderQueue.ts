import type {
  RenderRequest,
  RenderResult,
  RequestMessage,
  SandboxHostProps,
} from '../services/sandbox';
import { parsePageMessage } from './parsePageMessage';
import { ResultCache } from './ResultCache';

export const START_TIMEOUT_MS = 30_000;
export const RENDER_TIMEOUT_MS = 8_000;

/** The system can suspend or end a WebView at any time, so one failure proves nothing. */
const MAX_ATTEMPT_COUNT = 2;

/** About 2,000 short formulas or 300 diagrams. */
const MAX_CACHE_SIZE = 4_000_000;

const TIMEOUT_MESSAGE = 'It took too long to draw.';
const TERMINATION_MESSAGE = 'The renderer stopped while drawing it.';
const START_FAILURE_MESSAGE =
  'The renderer could not start. Open the document again to retry.';

/** One run of the sandbox page. A restart creates a new one. */
export interface SandboxInstance extends SandboxHostProps {
  id: number;
}

interface Job {
  key: string;
  request: RenderRequest;
  attemptCount: number;
}

function getRequestKey(request: RenderRequest): string {
  const isDark = request.kind === 'diagram' && request.theme.isDark;
  return `${request.kind} ${isDark ? 'dark' : 'light'} ${request.source}`;
}

/** Sends the requests of mounted views to the sandbox, one at a time. */
export class RenderQueue {
  private readonly listenersByKey = new Map<string, Set<() => void>>();
  private readonly cache: ResultCache;
  /** In the order in which they will be sent. */
  private readonly pendingJobs = new Map<string, Job>();
  /** The failures that say nothing about their source, and are not kept. */
  private readonly transientKeys = new Set<string>();
  private activeJob: (Job & { id: number }) | null = null;
  private instance: SandboxInstance | null = null;
  private postMessage: ((message: string) => void) | null = null;
  private isReady = false;
  private isDispatchScheduled = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private nextId = 1;

  constructor(
    /** Receives the instance to mount a host for, or null to unmount it. */
    private readonly onInstanceChange: (next: SandboxInstance | null) => void,
    maxCacheSize = MAX_CACHE_SIZE,
  ) {
    this.cache = new ResultCache(maxCacheSize, key =>
      this.listenersByKey.has(key),
    );
  }

  getResult(request: RenderRequest): RenderResult | undefined {
    return this.cache.get(getRequestKey(request));
  }

  /** Calls `listener` when the result arrives. Returns the unsubscribe function. */
  subscribe(request: RenderRequest, listener: () => void): () => void {
    const key = getRequestKey(request);
    const listeners = this.listenersByKey.get(key) ?? new Set();
    const notify = () => listener();
    this.listenersByKey.set(key, listeners.add(notify));
    this.cache.markUsed(key);
    const isQueued = this.pendingJobs.has(key) || this.activeJob?.key === key;
    if (!isQueued && !this.cache.get(key)) {
      this.pendingJobs.set(key, { key, request, attemptCount: 0 });
      this.scheduleDispatch();
    }
    return () => {
      listeners.delete(notify);
      if (listeners.size === 0) {
        this.releaseKey(key);
      }
    };
  }

  /** Moves a pending request behind all the others. */
  deferRequest(request: RenderRequest): void {
    const job = this.pendingJobs.get(getRequestKey(request));
    if (job) {
      this.pendingJobs.delete(job.key);
      this.pendingJobs.set(job.key, job);
    }
  }

  /** Unmounts the host. The next request starts a new one. */
  stopSandbox(): void {
    clearTimeout(this.timer);
    this.activeJob = null;
    this.instance = null;
    this.postMessage = null;
    this.isReady = false;
    this.onInstanceChange(null);
  }

  private releaseKey(key: string): void {
    this.listenersByKey.delete(key);
    this.pendingJobs.delete(key);
    if (this.transientKeys.delete(key)) {
      this.cache.delete(key);
    }
  }

  /** Lets all the views of one commit subscribe and defer before one is chosen. */
  private scheduleDispatch(): void {
    if (!this.isDispatchScheduled) {
      this.isDispatchScheduled = true;
      void Promise.resolve().then(() => {
        this.isDispatchScheduled = false;
        this.dispatchJob();
      });
    }
  }

  private dispatchJob(): void {
    const job = this.pendingJobs.values().next().value;
    if (!job || this.activeJob) {
      return;
    }
    if (!this.instance) {
      this.startSandbox();
    } else if (this.isReady) {
      const message: RequestMessage = {
        id: this.nextId++,
        request: job.request,
      };
      this.pendingJobs.delete(job.key);
      this.activeJob = { ...job, id: message.id };
      this.startTimer(RENDER_TIMEOUT_MS);
      this.postMessage?.(JSON.stringify(message));
    }
  }

  private startSandbox(): void {
    // A host can still report events after it has been replaced.
    const whileCurrent =
      <Arguments extends unknown[]>(handler: (...values: Arguments) => void) =>
      (...values: Arguments) => {
        if (this.instance === instance) {
          handler(...values);
        }
      };
    const instance: SandboxInstance = {
      id: this.nextId++,
      onConnect: whileCurrent(postMessage => {
        this.postMessage = postMessage;
      }),
      onMessage: whileCurrent(text => this.handleMessage(text)),
      onTerminate: whileCurrent(() => this.restartSandbox(TERMINATION_MESSAGE)),
    };
    this.instance = instance;
    this.startTimer(START_TIMEOUT_MS);
    this.onInstanceChange(instance);
  }

  private startTimer(timeoutMs: number): void {
    this.timer = setTimeout(
      () => this.restartSandbox(TIMEOUT_MESSAGE),
      timeoutMs,
    );
  }

  private handleMessage(text: string): void {
    const message = parsePageMessage(text);
    const job = this.activeJob;
    if (message?.type === 'ready' && !this.isReady) {
      clearTimeout(this.timer);
      this.isReady = true;
    } else if (message?.type === 'reply' && message.id === job?.id) {
      clearTimeout(this.timer);
      this.activeJob = null;
      this.settleJob(job, message.result, text.length);
    }
    this.scheduleDispatch();
  }

  private restartSandbox(failureMessage: string): void {
    const { activeJob, isReady } = this;
    this.stopSandbox();
    if (activeJob) {
      this.retryJob(activeJob, failureMessage);
    } else if (!isReady) {
      for (const job of [...this.pendingJobs.values()]) {
        this.retryJob(job, START_FAILURE_MESSAGE);
      }
    }
    this.scheduleDispatch();
  }

  /** A retry goes last, so that the other blocks do not wait for it. */
  private retryJob(job: Job, failureMessage: string): void {
    const attemptCount = job.attemptCount + 1;
    this.pendingJobs.delete(job.key);
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      if (failureMessage === START_FAILURE_MESSAGE) {
        this.transientKeys.add(job.key);
      }
      const result = { status: 'failed', message: failureMessage } as const;
      this.settleJob(job, result, failureMessage.length);
    } else if (this.listenersByKey.has(job.key)) {
      this.pendingJobs.set(job.key, { ...job, attemptCount });
    }
  }

  private settleJob(job: Job, result: RenderResult, size: number): void {
    this.cache.set(job.key, result, size);
    this.listenersByKey.get(job.key)?.forEach(notify => notify());
  }
}
