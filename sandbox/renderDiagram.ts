import mermaid, { MermaidError, type InitializeConfig } from 'mermaid';
import {
  DIAGRAM_FONT_SIZE,
  type DiagramTheme,
  type Graphic,
} from '../src/services/sandbox';
import { convertSvg } from './svg/convertSvg';

/** Directives and front matter in a diagram cannot change these keys. */
const LOCKED_CONFIG_KEYS = [
  'secure',
  'securityLevel',
  'maxTextSize',
  'maxEdges',
  'theme',
  'themeVariables',
  'darkMode',
  'fontFamily',
];

/** The slots beyond the app's accents keep Mermaid's own light colours. */
const SCALE_SLOT_COUNT = 12;

function createAccentVariables({ accents, solidText }: DiagramTheme) {
  // The first series of a chart is usually its bars, and the others are lines.
  const plotColors = accents.map((accent, index) =>
    index === 0 ? accent.solid : accent.line,
  );
  return {
    borderColorArray: accents.map(accent => accent.solid),
    bkgColorArray: accents.map(accent => accent.fill),
    xyChart: { plotColorPalette: plotColors.join() },
    ...Object.fromEntries(
      accents.map((accent, index) => [`cScale${index}`, accent.solid]),
    ),
    ...Object.fromEntries(
      Array.from({ length: SCALE_SLOT_COUNT }, (_, index) => [
        `cScaleLabel${index}`,
        solidText,
      ]),
    ),
  };
}

function createThemeVariables(theme: DiagramTheme) {
  return {
    fontFamily: 'Arimo',
    fontSize: `${DIAGRAM_FONT_SIZE}px`,
    strokeWidth: 1.25,
    radius: 8,
    background: theme.background,
    primaryColor: theme.nodeFill,
    mainBkg: theme.nodeFill,
    primaryBorderColor: theme.nodeBorder,
    nodeBorder: theme.nodeBorder,
    nodeTextColor: theme.nodeText,
    primaryTextColor: theme.text,
    textColor: theme.text,
    titleColor: theme.text,
    lineColor: theme.line,
    edgeLabelBackground: theme.background,
    clusterBkg: theme.groupFill,
    clusterBorder: theme.groupBorder,
    noteBkgColor: theme.noteFill,
    noteBorderColor: theme.noteBorder,
    noteTextColor: theme.text,
    signalColor: theme.line,
    actorLineColor: theme.groupBorder,
    pieOpacity: 1,
    pieStrokeColor: theme.background,
    pieOuterStrokeColor: theme.background,
    excludeBkgColor: theme.groupFill,
    ...createAccentVariables(theme),
  };
}

function createConfig(theme: DiagramTheme): InitializeConfig {
  return {
    securityLevel: 'stricter',
    secure: LOCKED_CONFIG_KEYS,
    suppressErrorRendering: true,
    output: { cssVariables: false },
    theme: theme.isDark ? 'redux-dark-color' : 'redux-color',
    themeVariables: createThemeVariables(theme),
    fontFamily: 'Arimo',
    // The defaults suit a desktop column, and would shrink the labels here.
    flowchart: { minNodeWidth: 0, nodeSpacing: 28, rankSpacing: 36 },
    gantt: { useWidth: 960 },
    xyChart: { width: 520, height: 380 },
    sequence: { width: 104, height: 40, actorMargin: 32, diagramMarginX: 8 },
  };
}

export async function renderDiagram(
  source: string,
  theme: DiagramTheme,
): Promise<Graphic> {
  mermaid.initialize(createConfig(theme));
  try {
    const { svg } = await mermaid.render('diagram', source);
    return convertSvg(svg);
  } catch (error) {
    throw error instanceof MermaidError
      ? new Error(describeError(error), { cause: error })
      : error;
  }
}

function describeError(error: MermaidError): string {
  return error.code === 'UNSUPPORTED_DIAGRAM'
    ? 'The first line does not name a diagram type that Mermaid knows.'
    : `Line ${error.line}: ${error.shortMessage}`;
}
