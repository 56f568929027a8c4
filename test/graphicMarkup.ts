import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Graphic, SvgNode } from '../src/services/sandbox';

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');
const HYPHENATED_PROP_PATTERN =
  /^(fill|stroke|font|stop|clip|letter|text)[A-Z]/;

function escapeXml(text: string): string {
  return text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);
}

function serializeNode({ tag, props, text, children = [] }: SvgNode): string {
  const attributes = Object.entries(props).map(([name, value]) => {
    const attributeName = HYPHENATED_PROP_PATTERN.test(name)
      ? name.replace(/[A-Z]/, letter => `-${letter.toLowerCase()}`)
      : name;
    return ` ${attributeName}="${escapeXml(String(value))}"`;
  });
  const content = text ? escapeXml(text) : children.map(serializeNode).join('');
  return `<${tag}${attributes.join('')}>${content}</${tag}>`;
}

export function serializeGraphic({ width, height, nodes }: Graphic): string {
  return `<svg width="${width}" height="${height}">${nodes.map(serializeNode).join('')}</svg>`;
}

/** The segments side by side on the baseline of a line, as the app places them. */
export function serializeFormula(segments: Graphic[]): string {
  let left = 0;
  const groups = segments.map(({ width, height, depth, nodes }) => {
    const transform = `translate(${left} ${1 - height + depth})`;
    left += width;
    return serializeNode({ tag: 'g', props: { transform }, children: nodes });
  });
  return `<svg width="1" height="1" overflow="visible">${groups.join('')}</svg>`;
}

/** Declares the app's font files as a phone has them: one family for each file. */
export function createAppFontStyleSheet(): string {
  const rules = readdirSync(FONT_DIRECTORY).map(fileName => {
    const data = readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64');
    const family = path.parse(fileName).name;
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
  });
  return `${rules.join('\n')} html { font-synthesis: none; text-rendering: geometricPrecision }`;
}
