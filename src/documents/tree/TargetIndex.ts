import GithubSlugger from 'github-slugger';
import { splitHeadingId } from '../dialects';
import { getInlineText } from '../getVisibleText';
import { parseInlineContent } from '../inline/getInlineNodes';
import { MAX_PARAGRAPH_LENGTH } from '../limits';
import { getMarkdown } from '../syntax/getMarkdown';
import { listMarkup } from '../syntax/listMarkup';
import { MarkupScanner } from '../syntax/MarkupScanner';
import type { Tag } from '../syntax/tokens';
import type { Definitions, DocumentTree, HeadingNode } from '../types';
import type { BlockFields } from './BlockStack';

/** Records what links can refer to: headings, anchors and definitions. */
export class TargetIndex {
  private readonly slugger = new GithubSlugger();
  private readonly definitions: Definitions;

  constructor(private readonly document: DocumentTree) {
    this.definitions = document.origin.definitions;
  }

  addHeading(source: string, level: number, fields: BlockFields): HeadingNode {
    const { content, id } = fields.origin.hasDialects
      ? splitHeadingId(source)
      : { content: source, id: null };
    const heading: HeadingNode = {
      type: 'heading',
      ...fields,
      level,
      alignment: null,
      content,
      id:
        id ??
        this.slugger.slug(
          getInlineText(
            parseInlineContent(
              content.slice(0, MAX_PARAGRAPH_LENGTH),
              fields.origin,
            ),
          ).trim(),
        ),
    };
    this.document.headings.push(heading);
    this.addAnchor(heading.id, heading.startLine);
    return heading;
  }

  addTag({ name: tagName, props }: Tag, line: number): void {
    for (const prop of props) {
      const isAnchor =
        prop.name === 'id' || (prop.name === 'name' && tagName === 'a');
      if (
        isAnchor &&
        prop.kind === 'literal' &&
        typeof prop.value === 'string'
      ) {
        this.addAnchor(prop.value, line);
      }
    }
  }

  /** Finds anchors and footnote references in inline `content`, without parsing it. */
  addContent(content: string, line: number): void {
    if (content.includes('<') && /\s(?:id|name)=/.test(content)) {
      const { kind, hasDialects } = this.document.origin;
      const scanner = new MarkupScanner(
        content,
        kind,
        getMarkdown(hasDialects),
      );
      for (const markup of listMarkup(content, scanner)) {
        if (markup.type === 'tag') {
          this.addTag(markup.tag, line);
        }
      }
    }
    if (content.includes('[^')) {
      for (const lexeme of content.match(/`[^`]+`|\[\^[^\s[\]^]+\]/g) ?? []) {
        if (lexeme.startsWith('[')) {
          this.addFootnoteReference(lexeme.slice(2, -1).toLowerCase(), line);
        }
      }
    }
  }

  addLink(label: string, links: Definitions['links']): void {
    const link = links[label];
    if (link && !this.definitions.links[label]) {
      this.definitions.links[label] = link;
      this.definitions.revision++;
    }
  }

  addFootnote(label: string, line: number): void {
    if (!this.definitions.footnoteLines.has(label)) {
      this.definitions.footnoteLines.set(label, line);
      this.definitions.revision++;
      this.addAnchor(`fn-${label}`, line);
    }
  }

  private addFootnoteReference(label: string, line: number) {
    const lines = this.definitions.footnoteReferenceLines.get(label);
    if (lines) {
      lines.push(line);
      return;
    }
    this.definitions.footnoteReferenceLines.set(label, [line]);
    this.addAnchor(`fnref-${label}`, line);
    if (this.definitions.footnoteLines.has(label)) {
      this.definitions.revision++;
    }
  }

  private addAnchor(id: string, line: number) {
    if (!this.document.anchorLines.has(id)) {
      this.document.anchorLines.set(id, line);
    }
  }
}
