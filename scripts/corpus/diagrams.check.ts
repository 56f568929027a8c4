import { chromium } from '@playwright/test';
import MarkdownIt from 'markdown-it';
import { getLaunchOptions } from '../../e2e/chromium';
import { createDiagramTheme } from '../../src/graphics/diagramTheme';
import type { DiagramTheme } from '../../src/services/sandbox';
import { darkTheme, lightTheme } from '../../src/theme/ThemeContext';
import { findUnsupportedSvg } from '../../test/nativeSvgSupport';
import { SandboxPage } from '../../test/SandboxPage';
import type { CheckResult, Corpus } from './corpus';

const MIN_RENDERED_PERCENTAGE = 99;

/** Mermaid's own documentation names its fences `mermaid-example`. */
const DIAGRAM_INFO_PATTERN = /^\s*mermaid(-example)?(\s|$)/;

function findDiagrams(corpus: Corpus) {
  const markdown = new MarkdownIt();
  return corpus.sites.flatMap(site =>
    site.documents
      .filter(({ text }) => text.includes('mermaid'))
      .flatMap(({ relPath, text }) =>
        markdown
          .parse(text, {})
          .filter(
            token =>
              token.type === 'fence' && DIAGRAM_INFO_PATTERN.test(token.info),
          )
          .map(token => ({
            location: `${site.name}/${relPath}:${(token.map?.[0] ?? 0) + 1}`,
            source: token.content,
          })),
      ),
  );
}

/** Returns why a phone would not draw the diagram, or undefined. */
async function findProblem(
  sandbox: SandboxPage,
  source: string,
  theme: DiagramTheme,
): Promise<string | undefined> {
  const result = await sandbox.render({ kind: 'diagram', source, theme });
  return result.status === 'failed'
    ? result.message
    : findUnsupportedSvg(result.graphics[0].nodes)[0];
}

export default async function checkDiagrams(
  corpus: Corpus,
): Promise<CheckResult> {
  const diagrams = findDiagrams(corpus);
  const problems: string[] = [];
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const sandbox = await SandboxPage.open(await browser.newPage());
    for (const { location, source } of diagrams) {
      const problem =
        (await findProblem(sandbox, source, createDiagramTheme(lightTheme))) ??
        (await findProblem(sandbox, source, createDiagramTheme(darkTheme)));
      if (problem !== undefined) {
        problems.push(`${location}: ${problem}`);
      }
    }
  } finally {
    await browser.close();
  }
  const renderedCount = diagrams.length - problems.length;
  const isPassing =
    100 * renderedCount >= MIN_RENDERED_PERCENTAGE * diagrams.length;
  return {
    summary: `${renderedCount} of ${diagrams.length} diagrams render in both themes with natively supported SVG`,
    failures: isPassing ? [] : problems,
  };
}
