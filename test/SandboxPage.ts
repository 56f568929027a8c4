import type { Page } from '@playwright/test';
import { pathToFileURL } from 'node:url';
import { SANDBOX_PAGE_PATH } from '../scripts/paths';
import { parsePageMessage } from '../src/graphics/parsePageMessage';
import type {
  PageMessage,
  RenderRequest,
  RenderResult,
} from '../src/services/sandbox';

/** Drives the built sandbox page in Chromium, as the Android WebView does. */
export class SandboxPage {
  private onMessage: (message: PageMessage | null) => void = () => {};

  private constructor(private readonly page: Page) {}

  static async open(page: Page): Promise<SandboxPage> {
    const sandbox = new SandboxPage(page);
    await page.exposeFunction('postToHost', (text: string) =>
      sandbox.onMessage(parsePageMessage(text)),
    );
    await page.addInitScript(
      'window.ReactNativeWebView = { postMessage: text => postToHost(text) }',
    );
    const ready = sandbox.waitForMessage();
    await page.goto(pathToFileURL(SANDBOX_PAGE_PATH).href);
    await ready;
    return sandbox;
  }

  /** Resolves to the result as the app sees it, after validation. */
  async render(request: RenderRequest): Promise<RenderResult> {
    const reply = this.waitForMessage();
    await this.page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify({ id: 1, request }),
    );
    const message = await reply;
    if (message?.type !== 'reply') {
      throw new Error(`Expected a reply, received ${JSON.stringify(message)}`);
    }
    return message.result;
  }

  private waitForMessage(): Promise<PageMessage | null> {
    return new Promise(resolve => {
      this.onMessage = resolve;
    });
  }
}
