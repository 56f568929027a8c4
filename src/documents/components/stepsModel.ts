import type { BlockNode, ComponentNode } from '../types';
import { groupBlocks, type HeadedGroup } from './groupBlocks';
import type { Step, StepsModel, WrapperModel } from './models';
import { getRenderer, readNumber, readText } from './readProps';

function isStepElement(block: BlockNode): boolean {
  return getRenderer(block) === 'step';
}

/** A step is a `<Step>`, a top-level heading or an item of an ordered list. */
function groupSteps(blocks: BlockNode[]): ReturnType<typeof groupBlocks> {
  if (blocks.some(isStepElement)) {
    return groupBlocks(blocks, isStepElement);
  }
  const level = blocks.reduce(
    (minLevel, block) =>
      block.type === 'heading' ? Math.min(minLevel, block.level) : minLevel,
    Infinity,
  );
  if (level !== Infinity) {
    return groupBlocks(
      blocks,
      block => block.type === 'heading' && block.level === level,
    );
  }
  return groupBlocks(
    blocks.flatMap(block =>
      block.type === 'list' && block.start !== null ? block.children : [block],
    ),
    block => block.type === 'listItem',
  );
}

function createStep(group: HeadedGroup, ordinal: number): Step {
  const { head, tail, startLine, endLine } = group;
  return {
    ordinal:
      (head.type === 'listItem' ? head.ordinal : null) ??
      (head.type === 'component' ? readNumber(head, 'stepNumber') : null) ??
      ordinal,
    title: head.type === 'component' ? readText(head, 'title') : null,
    blocks: [...(head.type === 'heading' ? [head] : head.children), ...tail],
    startLine,
    endLine,
  };
}

export function createStepsModel(
  node: ComponentNode,
): StepsModel | WrapperModel {
  const { leadingBlocks, groups } = groupSteps(node.children);
  const firstOrdinal = readNumber(node, 'start') ?? 1;
  const steps = groups.map((group, index) =>
    createStep(group, firstOrdinal + index),
  );
  return steps.length > 0
    ? { kind: 'steps', leadingBlocks, steps }
    : { kind: 'wrapper' };
}
