import MarkdownIt, { type Token } from 'markdown-it';
import { MAX_PARAGRAPH_LENGTH } from '../limits';
import type { Slice } from '../slices/Slicer';
import { createContentTokens } from '../syntax/contentTokens';
import { getMarkdown } from '../syntax/getMarkdown';
import { getTag } from '../syntax/tokens';
import type { BlockNode, DocumentTree } from '../types';
import { BlockStack, type BlockFields } from './BlockStack';
import { continueCodeNode, createCodeNode } from './codeNodes';
import { createTagNode, createTokenNode } from './containerNodes';
import { TagNester } from './TagNester';
import { TargetIndex } from './TargetIndex';

/** Nesting tokens that add no container to the tree. */
const TRANSPARENT_TOKEN_TYPES = new Set(
  ['paragraph', 'heading', 'thead', 'tbody', 'group'].flatMap(name => [
    `${name}_open`,
    `${name}_close`,
  ]),
);

const BLOCK_HTML_PATTERN =
  /<(?:ul|ol|dl|p|div|pre|table|details|blockquote)[\s>]/i;

/** Builds the document tree from the block tokens of successive slices. */
export class TreeBuilder {
  private readonly stack: BlockStack;
  private readonly targets: TargetIndex;
  private readonly nester: TagNester;
  /** For each open token, the index of its frame, or -1 if it is too deep for one. */
  private readonly frameIndexes: number[] = [];
  /** The link definitions of the current slice. */
  private links: Slice['links'] = {};
  /** The lines of the last token that had any. */
  private startLine = 0;
  private endLine = 0;

  constructor(
    private readonly document: DocumentTree,
    keyPrefix: string,
  ) {
    this.stack = new BlockStack(document, keyPrefix);
    this.targets = new TargetIndex(document);
    this.nester = new TagNester(this.stack, this.targets);
  }

  /** Returns the first line of the nodes that were replaced, or Infinity. */
  addSlice(slice: Slice, isLast: boolean): number {
    this.links = slice.links;
    this.nester.replacedLine = Infinity;
    this.addTokens(slice.tokens, slice.lineOffset);
    if (isLast) {
      this.nester.closeFrames(0);
    }
    this.stack.extendOpenNodes();
    return this.nester.replacedLine;
  }

  private addTokens(tokens: readonly Token[], lineOffset: number) {
    tokens.forEach((token, index) => {
      if (token.map) {
        this.startLine = token.map[0] + lineOffset + 1;
        this.endLine = token.map[1] + lineOffset;
      }
      if (token.nesting === 0) {
        this.addLeaf(token, tokens[index - 1]);
      } else if (TRANSPARENT_TOKEN_TYPES.has(token.type)) {
        return;
      } else if (token.nesting > 0) {
        this.openContainer(token, tokens[index + 1]);
      } else {
        this.closeContainer(token);
      }
    });
  }

  private openContainer(token: Token, nextToken: Token | undefined) {
    const { stack } = this;
    if (stack.isFull) {
      this.frameIndexes.push(-1);
      return;
    }
    const fields = stack.createFields(this.startLine);
    let node: BlockNode;
    if (token.type === 'element_open') {
      this.targets.addTag(getTag(token), this.startLine);
      node = createTagNode(getTag(token), fields, stack.parent);
    } else {
      node = createTokenNode(token, nextToken, fields, stack.parent);
    }
    if (node.type === 'footnote') {
      this.targets.addFootnote(node.label, node.startLine);
    } else if (node.type === 'table') {
      // The delimiter row has no token.
      node.endLine++;
    }
    stack.open({ node, closer: 'token' });
    this.frameIndexes.push(stack.frames.length - 1);
  }

  private closeContainer(token: Token) {
    const frameIndex = this.frameIndexes.pop() ?? -1;
    if (frameIndex >= 0) {
      this.nester.closeFrames(frameIndex, token.map ? this.endLine : 0);
    }
  }

  private addLeaf(token: Token, previousToken: Token | undefined) {
    const { stack, startLine, endLine } = this;
    const { content } = token;
    switch (token.type) {
      case 'inline':
        return this.addInline(content, previousToken);
      case 'tag':
        return this.nester.addTag(getTag(token), startLine, endLine);
      case 'fence':
      case 'code_block':
      case 'preformatted':
        return stack.append(createCodeNode(token, this.createFields()));
      case 'code_continuation':
        return this.continueCode(token);
      case 'math_block':
        return stack.append({ type: 'math', ...this.createFields(), content });
      case 'hr':
        return stack.append({ type: 'thematicBreak', ...this.createFields() });
      case 'hidden':
        return this.addHidden(content);
      case 'reference_definition':
        return this.targets.addLink(String(token.meta?.label), this.links);
      case 'module_statement':
        this.document.moduleStatements.push({
          source: content,
          startLine,
          endLine,
        });
    }
  }

  private createFields(): BlockFields {
    return this.stack.createFields(this.startLine, this.endLine);
  }

  private addInline(content: string, previousToken: Token | undefined) {
    const isCell =
      previousToken?.type === 'td_open' || previousToken?.type === 'th_open';
    const hasBlocks =
      content.length > MAX_PARAGRAPH_LENGTH ||
      (content.includes('<') && BLOCK_HTML_PATTERN.test(content));
    if (isCell && hasBlocks) {
      this.addCellBlocks(content);
      return;
    }
    this.targets.addContent(content, this.startLine);
    if (previousToken?.type === 'heading_open') {
      const level = Number(previousToken.tag.slice(1));
      this.stack.append(
        this.targets.addHeading(content, level, this.createFields()),
      );
    } else if (content !== '') {
      this.stack.append({ type: 'paragraph', ...this.createFields(), content });
    }
  }

  /** Divides a cell that holds block-level HTML or very long text into blocks. */
  private addCellBlocks(content: string) {
    const { kind, hasDialects } = this.document.origin;
    const tokens = createContentTokens(content, 0, {
      kind,
      markdown: getMarkdown(hasDialects),
      openTagNames: ['td'],
      createToken: type => new MarkdownIt.Token(type, '', 0),
    });
    this.addTokens(tokens, this.startLine - 1);
  }

  /** Markup with nothing to show, such as `<a id="x"></a>`, may be an anchor. */
  private addHidden(content: string) {
    if (!content.startsWith('<!--') && !content.startsWith('{')) {
      this.targets.addContent(content, this.startLine);
    }
  }

  private continueCode(token: Token) {
    const { siblings } = this.stack;
    const node = siblings[siblings.length - 1];
    if (node) {
      continueCodeNode(node, token, this.endLine);
      this.stack.extendToLine(this.endLine);
    }
  }
}
