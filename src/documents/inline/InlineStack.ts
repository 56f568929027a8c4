import { MAX_NESTING_DEPTH } from '../limits';
import type { InlineNode } from '../types';

interface Frame {
  /** What `close` is called with. */
  id: string;
  node: InlineNode | null;
  /** The list that receives its content: that of its parent if it has no node. */
  children: InlineNode[];
}

/** Adds inline nodes in source order, and keeps the path of open ones. */
export class InlineStack {
  readonly nodes: InlineNode[] = [];
  private readonly frames: Frame[] = [];
  private nodeCount = 0;

  private get siblings(): InlineNode[] {
    return this.frames[this.frames.length - 1]?.children ?? this.nodes;
  }

  createKey(): string {
    return String(this.nodeCount++);
  }

  append(node: InlineNode | null): void {
    if (node) {
      this.siblings.push(node);
    }
  }

  appendText(content: string): void {
    const { siblings } = this;
    const lastNode = siblings[siblings.length - 1];
    if (lastNode?.type === 'text') {
      lastNode.content += content;
      return;
    }
    // The line break in the source after `<br>` adds no space.
    const startsLine = lastNode
      ? lastNode.type === 'lineBreak'
      : siblings === this.nodes;
    const text = startsLine ? content.replace(/^[ \n]+/, '') : content;
    if (text !== '') {
      siblings.push({
        type: 'text',
        key: this.createKey(),
        children: [],
        content: text,
      });
    }
  }

  appendLineBreak(): void {
    this.append({ type: 'lineBreak', key: this.createKey(), children: [] });
  }

  /** Opens `node`. Without one, the content goes to the enclosing node. */
  open(id: string, node: InlineNode | null): void {
    if (this.frames.length >= MAX_NESTING_DEPTH) {
      return;
    }
    const isNestedLink =
      node?.type === 'link' &&
      this.frames.some(frame => frame.node?.type === 'link');
    const addedNode = isNestedLink ? null : node;
    this.append(addedNode);
    this.frames.push({
      id,
      node: addedNode,
      children: addedNode?.children ?? this.siblings,
    });
  }

  /** Closes the innermost frame with `id`, and the frames inside it. */
  close(id: string): void {
    const index = this.frames.map(frame => frame.id).lastIndexOf(id);
    if (index >= 0) {
      this.frames.length = index;
    }
  }
}
