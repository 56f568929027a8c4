import { expect, type Page } from '@playwright/test';
import katex from 'katex';
import { pathToFileURL } from 'node:url';
import { FORMULA_FONT_SIZE } from '../src/services/sandbox';
import { measureMismatch } from '../test/comparePixels';
import {
  createAppFontStyleSheet,
  serializeFormula,
} from '../test/graphicMarkup';
import { findUnsupportedSvg } from '../test/nativeSvgSupport';
import type { SandboxPage } from '../test/SandboxPage';
import { flattenNodes, renderGraphics, test } from './sandboxFixture';

const MAX_MISMATCH = 0.01;
const tex = String.raw;

const inlineFormulas = {
  superscript: tex`E=mc^2`,
  'nested scripts': tex`x_{i_j}^{2^n} + f''(y)`,
  'small fraction': tex`r = \frac{n}{60}`,
  'Greek letters': tex`\alpha\beta\gamma \Gamma\Omega \varepsilon`,
  'inline sum': tex`\sum_{i=1}^{n} i^2`,
  'negated relations': tex`a \neq b \notin C \not\subset D`,
  'several segments': tex`a+b+c+d+e+f=g+h+i+j+k`,
  accents: tex`\hat a \bar b \dot c \tilde n \vec v`,
  'text faces': tex`\text{if } \textbf{bold} \textit{ and } \texttt{mono}`,
  alphabets: tex`\mathbb{R} \mathcal{L} \mathfrak{g} \mathscr{F} \mathsf{T}`,
  'bold symbols': tex`\mathbf{x} \boldsymbol{\theta y} \mathit{fit}`,
  colours: tex`\color{red} x + \textcolor{#0000ff}{y}`,
};

const blockFormulas = {
  'quadratic formula': tex`x = \frac{-b \pm \sqrt{b^2-4ac}}{2a}`,
  'continued fraction': tex`\cfrac{1}{1+\cfrac{2}{3+\cfrac{4}{5}}}`,
  'nested roots': tex`\sqrt[3]{1+\sqrt{\frac{x}{y}}}`,
  integral: tex`\int_{-\infty}^{\infty} e^{-x^2}\,dx = \sqrt{\pi}`,
  'contour integrals': tex`\oint_C \iint_S \oiint_V F`,
  limits: tex`\lim_{n\to\infty} \prod_{k=1}^{n} \bigcup_j A_j`,
  binomial: tex`\binom{n}{k} \left\lfloor \frac{a}{b} \right\rceil`,
  matrix: tex`\begin{pmatrix} a & b \\ c & d \end{pmatrix}`,
  'tall delimiters': tex`\begin{bmatrix} 1 \\ 2 \\ 3 \\ 4 \end{bmatrix} \begin{Vmatrix} a \\ \vdots \\ z \end{Vmatrix}`,
  cases: tex`|x| = \begin{cases} x & \text{if } x \ge 0 \\ -x & \text{otherwise} \end{cases}`,
  alignment: tex`\begin{aligned} a &= b + c \\ d + e &= f \end{aligned}`,
  'numbered equations': tex`\begin{align} a &= b \\ c &= d \end{align}`,
  'ruled array': tex`\begin{array}{c|c} a & b \\ \hline c & d \end{array}`,
  braces: tex`\overbrace{a+b+c}^{n} - \underbrace{x+y}_{m}`,
  'extensible arrows': tex`A \xrightarrow{f \circ g} B \xleftrightarrow[h]{} C`,
  'wide accents': tex`\widehat{xyz} \widetilde{abc} \overrightarrow{AB}`,
  lines: tex`\overline{a+b} \underline{c+d} \rule{1em}{0.3em}`,
  boxes: tex`\boxed{x^2} \colorbox{aqua}{a} \fcolorbox{red}{yellow}{b}`,
  cancellation: tex`\cancel{5x} + \xcancel{ab} + \sout{c}`,
  phantom: tex`a\phantom{bcd}e \mathrlap{/}{=}`,
  stacks: tex`\overset{!}{=} \sum_{\substack{i<n \\ j<m}} \tiny a \Huge b`,
  'commutative diagram': tex`\begin{CD} A @>f>> B \\ @VgVV @VVhV \\ C @= D \end{CD}`,
};

/** KaTeX's own style sheet, with every formula placed on one known baseline. */
async function openComparisonPage(page: Page) {
  await page.goto(pathToFileURL(require.resolve('katex/README.md')).href);
  await page.setContent(`<!doctype html>
    <link rel="stylesheet" href="dist/katex.css">
    <style>
      ${createAppFontStyleSheet()}
      body { margin: 0 40px; font-size: ${FORMULA_FONT_SIZE}px; white-space: nowrap }
      body::before { content: ''; display: inline-block; height: 240px }
      body .katex-display, body .katex-display > .katex,
      body .katex-display > .katex > .katex-html { display: inline }
      body .katex-display > .katex > .katex-html > .katex-tag { position: static; margin-left: 1em }
    </style>`);
}

test.describe('a formula matches the HTML of KaTeX', () => {
  let page: Page;

  test.beforeAll(async ({ browser }) => {
    page = await browser.newPage({
      viewport: { width: 1200, height: 440 },
    });
    await openComparisonPage(page);
  });
  test.afterAll(() => page.close());

  async function compareFormula(
    sandbox: SandboxPage,
    kind: 'inlineFormula' | 'blockFormula',
    source: string,
    expectedSource = source,
  ) {
    const graphics = await renderGraphics(sandbox, { kind, source });
    expect(findUnsupportedSvg(graphics.flatMap(part => part.nodes))).toEqual(
      [],
    );
    const html = katex.renderToString(expectedSource, {
      displayMode: kind === 'blockFormula',
      output: 'html',
      strict: 'ignore',
    });
    return measureMismatch(page, html, serializeFormula(graphics));
  }

  for (const [name, source] of Object.entries(inlineFormulas)) {
    test(`inline: ${name}`, async ({ sandbox }) => {
      const mismatch = await compareFormula(sandbox, 'inlineFormula', source);
      expect(mismatch).toBeLessThan(MAX_MISMATCH);
    });
  }

  for (const [name, source] of Object.entries(blockFormulas)) {
    test(`block: ${name}`, async ({ sandbox }) => {
      const mismatch = await compareFormula(sandbox, 'blockFormula', source);
      expect(mismatch).toBeLessThan(MAX_MISMATCH);
    });
  }

  test('the comparison notices one wrong exponent', async ({ sandbox }) => {
    expect(
      await compareFormula(sandbox, 'inlineFormula', 'E=mc^2', 'E=mc^3'),
    ).toBeGreaterThan(MAX_MISMATCH);
  });
});

test('a long inline formula has segments between which it can wrap', async ({
  sandbox,
}) => {
  const source = inlineFormulas['several segments'];
  const graphics = await renderGraphics(sandbox, {
    kind: 'inlineFormula',
    source,
  });
  expect(graphics.length).toBeGreaterThan(1);
});

test('a formula takes the colour of the text around it', async ({
  sandbox,
}) => {
  const [graphic] = await renderGraphics(sandbox, {
    kind: 'inlineFormula',
    source: tex`\sqrt{\frac{a}{b}}`,
  });
  const paints = flattenNodes(graphic.nodes)
    .filter(node => node.tag === 'text' || node.tag === 'path')
    .map(({ props }) => props.stroke ?? props.fill);
  expect(new Set(paints)).toEqual(new Set(['currentColor']));
});

for (const [name, source, message] of [
  ['an unknown command', tex`\frobnicate{x}`, /Undefined control sequence/],
  ['an unclosed group', tex`\frac{1}{`, /end of input/],
  ['a recursive macro', tex`\def\a{\a\a}\a`, /Too many expansions/],
  ['a formula of 12,000 symbols', 'x+'.repeat(6000), /too many shapes/],
  ['an empty formula', ' ', /empty/],
] as const) {
  test(`${name} gets an error that names the cause`, async ({ sandbox }) => {
    expect(await sandbox.render({ kind: 'blockFormula', source })).toEqual({
      status: 'failed',
      message: expect.stringMatching(message),
    });
  });
}
