import { expect } from '@playwright/test';
import { createDiagramTheme } from '../src/graphics/diagramTheme';
import { darkPalette } from '../src/theme/colors';
import { measureMismatch } from '../test/comparePixels';
import {
  createAppFontStyleSheet,
  serializeGraphic,
} from '../test/graphicMarkup';
import { findUnsupportedSvg } from '../test/nativeSvgSupport';
import type { SandboxPage } from '../test/SandboxPage';
import {
  flattenNodes,
  lightDiagramTheme,
  renderGraphics,
  test,
} from './sandboxFixture';

const MAX_MISMATCH = 0.01;

function wrapInSvg(content: string, attributes = 'viewBox="0 0 160 100"') {
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="320" height="200" font-family="Arimo-Regular" ${attributes}>${content}</svg>`;
}

async function renderDiagramNodes(
  sandbox: SandboxPage,
  source: string,
  theme = lightDiagramTheme,
) {
  const [graphic] = await renderGraphics(sandbox, {
    kind: 'diagram',
    source,
    theme,
  });
  return flattenNodes(graphic.nodes);
}

test.describe('a diagram', () => {
  const darkTheme = createDiagramTheme({ isDark: true, colors: darkPalette });
  const flowchart =
    'flowchart LR\n  A[Pressure relief valve] --> B[Secondary overflow tank]';

  for (const [name, theme, lineColor] of [
    ['light', lightDiagramTheme, 'rgb(82, 94, 113)'],
    ['dark', darkTheme, 'rgb(169, 181, 198)'],
  ] as const) {
    test(`has whole labels and a visible arrow in the ${name} theme`, async ({
      sandbox,
    }) => {
      const nodes = await renderDiagramNodes(sandbox, flowchart, theme);
      expect(nodes.flatMap(node => node.text ?? []).join(' ')).toBe(
        'Pressure relief valve Secondary overflow tank',
      );
      const paths = nodes.filter(node => node.tag === 'path');
      expect(paths.map(({ props }) => props.stroke ?? props.fill)).toEqual([
        lineColor,
        lineColor,
      ]);
    });
  }

  test('keeps the theme of the app when it names another', async ({
    sandbox,
  }) => {
    const directive = '%%{init: {"theme": "forest"}}%%\n';
    expect(
      await renderDiagramNodes(sandbox, directive + flowchart, darkTheme),
    ).toEqual(await renderDiagramNodes(sandbox, flowchart, darkTheme));
  });

  test('keeps characters that XML escapes', async ({ sandbox }) => {
    const nodes = await renderDiagramNodes(
      sandbox,
      'flowchart LR\nA["a < b & 端口"]',
    );
    expect(nodes.flatMap(node => node.text ?? [])).toEqual(['a < b & 端口']);
  });

  test('keeps a node that is a link', async ({ sandbox }) => {
    const source = 'flowchart LR\nA[Guide]\nclick A "guide.md"';
    const nodes = await renderDiagramNodes(sandbox, source);
    expect(nodes.flatMap(node => node.text ?? [])).toEqual(['Guide']);
  });

  for (const [name, source, message] of [
    ['a syntax error', 'flowchart LR\n  A[Open --> B', /^Line 2: Unclosed/],
    ['an unknown type', 'flowchrat LR', /diagram type/],
  ] as const) {
    test(`with ${name} gets an error that names the cause`, async ({
      sandbox,
    }) => {
      expect(
        await sandbox.render({
          kind: 'diagram',
          source,
          theme: lightDiagramTheme,
        }),
      ).toEqual({ status: 'failed', message: expect.stringMatching(message) });
    });
  }
});

test.describe('an SVG image', () => {
  test.use({
    viewport: { width: 360, height: 240 },
  });

  const contentByFeature = {
    'a style sheet':
      '<style>.a { fill: oklch(0.5 0.2 20); transform: rotate(10deg) }</style><rect class="a" x="20%" width="3em" height="50"/>',
    'symbols and references':
      '<symbol id="s" viewBox="0 0 10 10"><circle cx="5" cy="5" r="5"/></symbol><use xlink:href="#s" x="20" width="40" height="40" fill="blue"/><use href="#s" x="80" y="30" width="60" height="60"/>',
    'reversed markers':
      '<marker id="m" viewBox="0 0 10 10" refX="5" refY="5" markerWidth="8" markerHeight="8" orient="auto-start-reverse"><path d="M0 0L10 5L0 10z" fill="context-stroke"/></marker><path d="M30 30L130 70" stroke="blue" stroke-width="3" marker-start="url(#m)" marker-end="url(#m)"/>',
    'an inherited gradient':
      '<linearGradient id="a"><stop stop-color="red"/><stop offset="100%" stop-color="navy"/></linearGradient><linearGradient id="b" href="#a" x2="0" y2="1"/><rect width="120" height="80" fill="url(#b)"/>',
    'a clip path by reference':
      '<defs><circle id="c" cx="40" cy="40" r="30"/></defs><clipPath id="p"><use href="#c" x="30"/></clipPath><rect width="160" height="50" clip-path="url(#p)"/>',
    'a mask':
      '<mask id="m"><circle cx="60" cy="50" r="40" fill="white"/></mask><rect width="160" height="60" mask="url(#m)"/>',
    'anchored text and spans':
      '<text x="80" y="30" font-size="24" text-anchor="middle" dominant-baseline="hanging">  One <tspan fill="red">two</tspan>\n <tspan x="80" dy="1.2em">A &amp; B</tspan></text>',
  };

  for (const [feature, content] of Object.entries(contentByFeature)) {
    test(`with ${feature} looks the same in native elements`, async ({
      sandbox,
      page,
    }) => {
      const source = wrapInSvg(content);
      const [graphic] = await renderGraphics(sandbox, {
        kind: 'image',
        source,
      });
      expect(findUnsupportedSvg(graphic.nodes)).toEqual([]);
      await page.setContent(
        `<style>${createAppFontStyleSheet()} body > svg { display: block }</style>`,
      );
      expect(
        await measureMismatch(page, source, serializeGraphic(graphic)),
      ).toBeLessThan(MAX_MISMATCH);
    });
  }

  test('keeps HTML labels, wrapped as in their box', async ({ sandbox }) => {
    const source = wrapInSvg(
      '<switch><foreignObject x="10" y="10" width="100" height="80"><div xmlns="http://www.w3.org/1999/xhtml" style="font-size: 24px; line-height: 30px">Relief valve</div></foreignObject><text y="90">Fallback</text></switch>',
    );
    const [graphic] = await renderGraphics(sandbox, { kind: 'image', source });
    const words = flattenNodes(graphic.nodes).filter(node => node.text);
    expect(words.map(word => word.text)).toEqual(['Relief', 'valve']);
    expect(words[1].props.y).toBeGreaterThan(Number(words[0].props.y));
  });

  test('loses a path whose data would crash Android', async ({ sandbox }) => {
    const source = wrapInSvg('<path d="M0 0 L NaN 4"/><path d="M0 0H9V9z"/>');
    const [graphic] = await renderGraphics(sandbox, { kind: 'image', source });
    const paths = flattenNodes(graphic.nodes).flatMap(
      node => node.props.d ?? [],
    );
    expect(paths).toEqual(['M0 0H9V9z']);
  });

  for (const [name, source, message] of [
    ['is not XML', '<svg><g></svg>', /not a valid SVG/],
    [
      'refers to itself',
      wrapInSvg('<g id="a"><use href="#a"/><use href="#a"/></g>'),
      /too many shapes/,
    ],
  ] as const) {
    test(`that ${name} gets an error that names the cause`, async ({
      sandbox,
    }) => {
      expect(await sandbox.render({ kind: 'image', source })).toEqual({
        status: 'failed',
        message: expect.stringMatching(message),
      });
    });
  }
});
