import { test as baseTest } from '@playwright/test';
import { createDiagramTheme } from '../src/graphics/diagramTheme';
import type { RenderRequest, SvgNode } from '../src/services/sandbox';
import { lightTheme } from '../src/theme/ThemeContext';
import { SandboxPage } from '../test/SandboxPage';

export const lightDiagramTheme = createDiagramTheme(lightTheme);

/** Adds `sandbox`: the built page, loaded once for each worker. */
export const test = baseTest.extend<object, { sandbox: SandboxPage }>({
  sandbox: [
    async ({ browser }, use) => {
      const page = await browser.newPage();
      await use(await SandboxPage.open(page));
      await page.close();
    },
    { scope: 'worker' },
  ],
});

export async function renderGraphics(
  sandbox: SandboxPage,
  request: RenderRequest,
) {
  const result = await sandbox.render(request);
  if (result.status === 'failed') {
    throw new Error(`The ${request.kind} failed: ${result.message}`);
  }
  return result.graphics;
}

export function flattenNodes(nodes: SvgNode[]): SvgNode[] {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children ?? [])]);
}
