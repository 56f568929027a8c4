import { getComponentModel } from '../../src/documents/components/getComponentModel';
import type { AnyComponentNode } from '../../src/documents/components/models';
import { getInlineNodes } from '../../src/documents/inline/getInlineNodes';
import type { PartialMap } from '../../src/documents/partials/types';
import type { DocumentTree, InlineNode } from '../../src/documents/types';
import { walkBlocks } from '../../src/documents/walkBlocks';

export interface DocumentFindings {
  componentTags: string[];
  placeholderTags: string[];
  hrefs: string[];
  /** The lines of visible prose that still hold dialect markup. */
  unparsedLines: string[];
}

const COUNTED_TAG_PATTERN = /^([A-Z]|include$)/;

const UNPARSED_MARKUP_PATTERNS = [
  /^(:::|!!! *\w|\?\?\?\+? +\w|===[!+]* +"|\/\/\/( *\w|$)|<<< |-+8<-+)/,
  /\{:? *#[\w-]+ *\}|\{:? *\.[a-z][\w-]*[^{}]*\}|\[#[\w-]+\]$/i,
  /^import\s.*\bfrom\s+['"]|^export\s+(const|default|function)\s/,
  /<\/[A-Z][\w.]*>|<[A-Z][\w.]*\s+\w+=/,
];

function flattenInline(nodes: InlineNode[]): InlineNode[] {
  return nodes.flatMap(node => [node, ...flattenInline(node.children)]);
}

/** Code spans quote markup on purpose, so each one counts as a plain word. */
function getProseText(node: InlineNode): string {
  if (node.type === 'text' || node.type === 'expression') {
    return node.content;
  }
  const isCode =
    node.type === 'inlineCode' ||
    (node.type === 'styled' && node.style === 'monospace');
  return isCode ? 'code' : node.children.map(getProseText).join('');
}

/** Collects the components, links and leftover markup of one document. */
export function collectFindings(
  document: DocumentTree,
  partials: PartialMap,
): DocumentFindings {
  const findings: DocumentFindings = {
    componentTags: [],
    placeholderTags: [],
    hrefs: [],
    unparsedLines: [],
  };

  function addComponent(node: AnyComponentNode, isPartial: boolean) {
    const model = getComponentModel(node);
    if ('href' in model && model.href !== null) {
      findings.hrefs.push(model.href);
    }
    if (COUNTED_TAG_PATTERN.test(node.name)) {
      findings.componentTags.push(node.name);
      if (model.kind === 'placeholder' && !isPartial) {
        findings.placeholderTags.push(node.name);
      }
    }
  }

  function addInlineNodes(nodes: InlineNode[]) {
    for (const node of flattenInline(nodes)) {
      if (node.type === 'inlineComponent') {
        addComponent(node, false);
      } else if (node.type === 'link') {
        findings.hrefs.push(node.url);
      }
    }
    const lines = nodes.map(getProseText).join('').split('\n');
    findings.unparsedLines.push(
      ...lines.filter(line =>
        UNPARSED_MARKUP_PATTERNS.some(pattern => pattern.test(line.trim())),
      ),
    );
  }

  walkBlocks(document.children, node => {
    if (node.type === 'component') {
      addComponent(node, partials.has(node.key));
    } else if (node.type === 'paragraph' || node.type === 'heading') {
      addInlineNodes(getInlineNodes(node));
    }
  });
  return findings;
}
