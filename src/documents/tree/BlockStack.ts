import { getGroupName, startsGroup } from '../dialects';
import { MAX_NESTING_DEPTH } from '../limits';
import type { Tag } from '../syntax/tokens';
import type { BlockNode, DocumentTree } from '../types';

/** The fields that every block has. */
export type BlockFields = Pick<
  BlockNode,
  'key' | 'startLine' | 'endLine' | 'origin' | 'children'
>;

/** An open container. */
export interface Frame {
  node: BlockNode;
  /**
   * What closes it: a token of markdown-it, a closing tag, or for a wrapper
   * that the source leaves out, the first node that does not belong in it.
   */
  closer: 'token' | 'tag' | 'sibling';
  tag?: Tag;
  /** Set when its closing tag comes inside a container that is still open. */
  hasClosingTag?: boolean;
}

/** Adds nodes at the end of a tree, and keeps its path of open containers. */
export class BlockStack {
  readonly frames: Frame[] = [];
  private nodeCount = 0;

  constructor(
    private readonly document: DocumentTree,
    private readonly keyPrefix: string,
  ) {}

  get top(): Frame | undefined {
    return this.frames[this.frames.length - 1];
  }

  get isFull(): boolean {
    return this.frames.length >= MAX_NESTING_DEPTH;
  }

  /** The innermost open node that the source wrote. */
  get parent(): BlockNode | null {
    for (let index = this.frames.length - 1; index >= 0; index--) {
      const frame = this.frames[index];
      if (frame && frame.closer !== 'sibling') {
        return frame.node;
      }
    }
    return null;
  }

  /** The list that receives the next node. */
  get siblings(): BlockNode[] {
    return (this.top?.node ?? this.document).children;
  }

  createFields(startLine: number, endLine = startLine): BlockFields {
    return {
      key: this.keyPrefix + this.nodeCount++,
      startLine,
      endLine: Math.max(startLine, endLine),
      origin: this.document.origin,
      children: [],
    };
  }

  append(node: BlockNode): void {
    const groupName = this.getGroupName(node);
    while (
      this.top?.closer === 'sibling' &&
      !belongsInWrapper(this.top.node, node, groupName)
    ) {
      this.pop();
    }
    this.openWrappers(node, groupName);
    this.siblings.push(node);
    this.extendToLine(node.endLine);
  }

  open(frame: Frame): void {
    this.append(frame.node);
    this.frames.push(frame);
  }

  pop(): Frame | undefined {
    const frame = this.frames.pop();
    this.extendToLine(frame?.node.endLine ?? 0);
    return frame;
  }

  /** Makes the innermost open node reach `line`. */
  extendToLine(line: number): void {
    const node = this.top?.node;
    if (node && node.endLine < line) {
      node.endLine = line;
    }
  }

  /** Makes every open node reach the end of its children. */
  extendOpenNodes(): void {
    const line = this.top?.node.endLine ?? 0;
    for (const { node } of this.frames) {
      node.endLine = Math.max(node.endLine, line);
    }
  }

  private getGroupName(node: BlockNode): string | null {
    const canBeGrouped = node.type === 'code' || node.type === 'component';
    return canBeGrouped && node.origin.hasDialects ? getGroupName(node) : null;
  }

  /** Opens the row, cell, item or dialect group that `node` needs around it. */
  private openWrappers(node: BlockNode, groupName: string | null) {
    const { startLine } = node;
    if (this.top?.node.type === 'table' && node.type !== 'tableRow') {
      this.openWrapper({ type: 'tableRow', ...this.createFields(startLine) });
    }
    if (this.top?.node.type === 'tableRow' && node.type !== 'tableCell') {
      this.openWrapper({
        type: 'tableCell',
        ...this.createFields(startLine),
        isHeader: false,
        alignment: null,
        columnSpan: 1,
      });
    }
    if (this.top?.node.type === 'list' && node.type !== 'listItem') {
      this.openWrapper({
        type: 'listItem',
        ...this.createFields(startLine),
        ordinal: null,
        isChecked: null,
      });
    }
    const isInGroup =
      this.top?.closer === 'sibling' && this.top.node.type === 'component';
    if (groupName !== null && !isInGroup) {
      this.openWrapper({
        type: 'component',
        ...this.createFields(startLine),
        name: groupName,
        props: [],
        isJsx: false,
      });
    }
  }

  private openWrapper(node: BlockNode) {
    this.siblings.push(node);
    this.frames.push({ node, closer: 'sibling' });
  }
}

function belongsInWrapper(
  wrapper: BlockNode,
  node: BlockNode,
  groupName: string | null,
): boolean {
  switch (wrapper.type) {
    case 'component':
      return wrapper.name === groupName && !startsGroup(node);
    case 'tableRow':
      return node.type !== 'tableRow';
    case 'tableCell':
      return node.type !== 'tableRow' && node.type !== 'tableCell';
    default:
      return node.type !== 'listItem';
  }
}
