import { expect } from '@playwright/test';
import type { RenderRequest } from '../src/services/sandbox';
import { SandboxPage } from '../test/SandboxPage';
import { test } from './loopbackServer';
import { lightDiagramTheme } from './sandboxFixture';

const SCRIPT = 'window.hasScriptRun=true';

function createRequests(url: string): RenderRequest[] {
  const diagrams = [
    `flowchart LR\nA --> B\nclick A "${url}/link"\nclick B "javascript:${SCRIPT}"`,
    `flowchart LR\nA@{ img: "${url}/node.png", label: "Image", w: 60, h: 60 }`,
    `flowchart LR\nA["<img src='${url}/label.png' onerror='${SCRIPT}'><script>${SCRIPT}</script>"]`,
    `%%{init: {"securityLevel": "loose", "htmlLabels": true, "imageLabels": true}}%%\nflowchart LR\nA["<img src='${url}/init.png' onerror='${SCRIPT}'>"]\nclick A call eval("${SCRIPT}")`,
    `---\nconfig:\n  themeCSS: "@import url(${url}/a.css); rect { fill: url(${url}/b.svg#x) }"\n---\nflowchart LR\nA --> B`,
    `sequenceDiagram\nparticipant A\nlink A: Home @ ${url}/menu\nproperties A: {"icon": "${url}/icon.png"}`,
  ];
  const formulas = [
    String.raw`\href{${url}/href}{x} \url{${url}/url}`,
    String.raw`\href{javascript:${SCRIPT}}{x}`,
    String.raw`\includegraphics[height=1em]{${url}/graphic.png}`,
    String.raw`\htmlStyle{background: url(${url}/style.png)}{x}`,
    String.raw`\text{<img src="${url}/text.png" onerror="${SCRIPT}">}`,
  ];
  const images = [
    `<image href="${url}/image.png" width="9" height="9" onerror="${SCRIPT}"/><use href="${url}/use.svg#a"/>`,
    `<script>${SCRIPT}</script><script href="${url}/a.js"/><svg onload="${SCRIPT}"/>`,
    `<style>@import url(${url}/c.css); @font-face { font-family: Arimo; src: url(${url}/f.ttf) } rect { fill: url(${url}/p.svg#p); mask: url(${url}/m.png) }</style><rect width="9" height="9"/><text>a</text>`,
    `<foreignObject width="9" height="9"><div xmlns="http://www.w3.org/1999/xhtml"><meta http-equiv="refresh" content="0;url=${url}/refresh"/><link rel="preconnect" href="${url}"/><iframe src="${url}/frame"/></div></foreignObject>`,
  ];
  return [
    ...diagrams.map(source => ({
      kind: 'diagram' as const,
      source,
      theme: lightDiagramTheme,
    })),
    ...formulas.map(source => ({ kind: 'blockFormula' as const, source })),
    ...images.map(content => ({
      kind: 'image' as const,
      source: `<svg xmlns="http://www.w3.org/2000/svg">${content}</svg>`,
    })),
  ];
}

test('links, images and directives cause no request and run no script', async ({
  page,
  server,
}) => {
  const sandbox = await SandboxPage.open(page);
  const pageUrl = page.url();

  for (const request of createRequests(server.url)) {
    const result = await sandbox.render(request);
    expect(result.status, request.source).toBe('rendered');
    // The app would fetch a URL in a prop. Visible text may hold one.
    const props = JSON.stringify(result, (key, value) =>
      key === 'text' ? '' : value,
    );
    expect(props, request.source).not.toContain(server.url);
  }
  await page.waitForLoadState('networkidle');

  expect(server.connectionCount).toBe(0);
  expect(await page.evaluate('window.hasScriptRun')).toBeUndefined();
  expect(page.url()).toBe(pageUrl);
});

test('the policy of the page blocks markup that reaches it unfiltered', async ({
  page,
  server,
}) => {
  await SandboxPage.open(page);

  await page.evaluate(
    html =>
      new Promise(resolve => {
        document.body.innerHTML = html;
        document.images[0].addEventListener('error', resolve);
      }),
    `<img src="${server.url}/a.png" onerror="${SCRIPT}">`,
  );

  expect(server.connectionCount).toBe(0);
  expect(await page.evaluate('window.hasScriptRun')).toBeUndefined();
});

test('the test server notices a request from an ordinary page', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  expect(server.connectionCount).toBeGreaterThan(0);
});
