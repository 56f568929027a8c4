/** The sandbox page: answers each request with graphics or an error message. */
import type {
  PageMessage,
  RenderRequest,
  RenderResult,
  RequestMessage,
} from '../src/services/sandbox';
import { checkElementCount, countNodes } from './elementLimit';
import { renderDiagram } from './renderDiagram';
import { renderBlockFormula, renderInlineFormula } from './renderFormula';
import { convertSvg } from './svg/convertSvg';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

function postToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(json);
  } else {
    window.parent.postMessage(json, '*');
  }
}

async function renderGraphics(request: RenderRequest) {
  switch (request.kind) {
    case 'diagram':
      return [await renderDiagram(request.source, request.theme)];
    case 'inlineFormula':
      return renderInlineFormula(request.source);
    case 'blockFormula':
      return [renderBlockFormula(request.source)];
    case 'image':
      return [convertSvg(request.source)];
  }
}

async function renderRequest(request: RenderRequest): Promise<RenderResult> {
  try {
    const graphics = await renderGraphics(request);
    checkElementCount(countNodes(graphics.flatMap(graphic => graphic.nodes)));
    const [first, ...rest] = graphics;
    return first
      ? { status: 'rendered', graphics: [first, ...rest] }
      : { status: 'failed', message: 'There is nothing to draw.' };
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return { status: 'failed', message };
  }
}

function handleMessage(event: Event): void {
  if (!(event instanceof MessageEvent) || typeof event.data !== 'string') {
    return;
  }
  // A page that is not in a frame is its own parent, and receives its replies.
  const message = JSON.parse(event.data) as RequestMessage | PageMessage;
  if ('request' in message) {
    void renderRequest(message.request).then(result =>
      postToHost({ type: 'reply', id: message.id, result }),
    );
  }
}

async function startPage(): Promise<void> {
  // Android dispatches messages on the document; iOS and frames on the window.
  // The capture phase of the window sees both.
  window.addEventListener('message', handleMessage, { capture: true });
  await Promise.all(Array.from(document.fonts, font => font.load()));
  postToHost({ type: 'ready' });
}

window.addEventListener('load', () => void startPage());
