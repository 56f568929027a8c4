import type { RootContent } from 'hast';
import { createLowlight } from 'lowlight';
import { findLanguageName, languages } from './languages';
import { getTokenRole, type TokenRole } from './tokenRoles';

export interface CodeToken {
  text: string;
  role: TokenRole | null;
}

/** Some grammars take quadratic time in the line length, so longer lines stay plain. */
const MAX_LINE_LENGTH = 500;
/** Bounds the duration of one call. */
const MAX_TOTAL_LENGTH = 12_000;

let lowlight: ReturnType<typeof createLowlight> | undefined;

function registerLanguage(name: string) {
  lowlight ??= createLowlight();
  const language = languages[name];
  if (language && !lowlight.listLanguages().includes(name)) {
    lowlight.register(name, language.loadGrammar());
    language.embeds?.forEach(registerLanguage);
  }
  return lowlight;
}

function appendToken(tokens: CodeToken[], token: CodeToken): void {
  const lastToken = tokens[tokens.length - 1];
  if (lastToken?.role === token.role) {
    lastToken.text += token.text;
  } else if (token.text !== '') {
    tokens.push(token);
  }
}

function splitIntoLines(rootNodes: RootContent[]): CodeToken[][] {
  let tokens: CodeToken[] = [];
  const tokenLines = [tokens];
  function visitNodes(nodes: RootContent[], role: TokenRole | null) {
    for (const node of nodes) {
      if (node.type === 'element') {
        visitNodes(
          node.children,
          getTokenRole(node.properties.className, role),
        );
      } else if (node.type === 'text') {
        node.value.split('\n').forEach((text, index) => {
          if (index > 0) {
            tokens = [];
            tokenLines.push(tokens);
          }
          appendToken(tokens, { text, role });
        });
      }
    }
  }
  visitNodes(rootNodes, null);
  return tokenLines;
}

/** Replaces the lines that exceed a length limit with empty lines. */
function omitLongLines(lines: readonly string[]): string[] {
  let totalLength = 0;
  return lines.map(line => {
    if (line.length > MAX_LINE_LENGTH) {
      return '';
    }
    totalLength += line.length;
    return totalLength > MAX_TOTAL_LENGTH ? '' : line;
  });
}

/**
 * Returns the tokens of each line. A line in an unknown language, or beyond a
 * length limit, is one token without a role.
 */
export function highlightLines(
  lines: readonly string[],
  language: string,
): CodeToken[][] {
  const name = language && findLanguageName(language);
  const tokenLines = name
    ? splitIntoLines(
        registerLanguage(name).highlight(name, omitLongLines(lines).join('\n'))
          .children,
      )
    : [];
  return lines.map((text, index) => {
    const tokens = tokenLines[index];
    return tokens?.length ? tokens : [{ text, role: null }];
  });
}
