import { MAX_GROUP_LINE_COUNT } from '../limits';
import type { ComponentNode } from '../types';
import type { Renderer } from './componentRules';
import {
  createAccordionModel,
  createAudienceModel,
  createBadgeModel,
  createCalloutModel,
  createCardModel,
  createSectionModel,
} from './containerModels';
import { createFieldListModel, createFieldModel } from './fieldModels';
import { createFileTreeModel } from './fileTreeModel';
import { readIconName } from './iconNames';
import { readIncludeReference } from './includeReference';
import {
  createCodeModel,
  createDiagramModel,
  createImageModel,
  createLinkModel,
  createVideoModel,
} from './mediaModels';
import type { AnyComponentNode, ComponentModel } from './models';
import { createPlaceholderModel } from './placeholderModel';
import { findRule, readNumber, readText } from './readProps';
import { createStepsModel } from './stepsModel';
import { createTabsModel } from './tabsModel';

/** Returns null when the props hold nothing that the renderer can show. */
type ModelFactory<Node = AnyComponentNode> = (
  node: Node,
) => ComponentModel | null;

/** In a line of text, a renderer that needs blocks shows only the children. */
function requireBlock(createModel: ModelFactory<ComponentNode>): ModelFactory {
  return node => {
    if (node.type === 'component') {
      return createModel(node);
    }
    return node.children.length > 0 ? { kind: 'wrapper' } : null;
  };
}

function requireShortBlock(
  createModel: ModelFactory<ComponentNode>,
): ModelFactory {
  return requireBlock(node =>
    node.endLine - node.startLine < MAX_GROUP_LINE_COUNT
      ? createModel(node)
      : createSectionModel(node),
  );
}

const MODEL_FACTORIES: Readonly<Record<Renderer, ModelFactory>> = {
  accordion: createAccordionModel,
  audience: createAudienceModel,
  badge: createBadgeModel,
  button: node => createLinkModel(node, true),
  callout: node => createCalloutModel(node),
  card: createCardModel,
  cardGroup: () => ({ kind: 'cardGroup' }),
  cardList: () => ({ kind: 'cardList' }),
  check: node => createCalloutModel(node, 'check'),
  code: requireBlock(createCodeModel),
  codeGroup: requireBlock(createTabsModel),
  contents: node => ({
    kind: 'contents',
    minLevel: readNumber(node, 'minHeadingLevel') ?? 2,
    maxLevel: readNumber(node, 'maxHeadingLevel') ?? 3,
  }),
  danger: node => createCalloutModel(node, 'danger'),
  diagram: requireBlock(createDiagramModel),
  directory: requireShortBlock(node => createFileTreeModel([node])),
  field: createFieldModel,
  fieldList: createFieldListModel,
  file: requireBlock(node => createFileTreeModel([node])),
  fileTree: requireShortBlock(node => createFileTreeModel(node.children)),
  frame: node => ({
    kind: 'frame',
    title: readText(node, 'title'),
    caption: readText(node, 'description'),
  }),
  icon: node => ({ kind: 'icon', name: readIconName(node) ?? '' }),
  image: createImageModel,
  include: requireBlock(node => {
    const reference = readIncludeReference(node);
    return reference && { kind: 'include', path: reference.path };
  }),
  info: node => createCalloutModel(node, 'info'),
  link: node => createLinkModel(node, false),
  note: node => createCalloutModel(node, 'note'),
  section: createSectionModel,
  step: createSectionModel,
  steps: requireShortBlock(createStepsModel),
  tab: createSectionModel,
  tabLabel: () => ({ kind: 'wrapper' }),
  tabs: requireBlock(createTabsModel),
  tip: node => createCalloutModel(node, 'tip'),
  tooltip: node => ({
    kind: 'tooltip',
    tip: [readText(node, 'title'), readText(node, 'description')]
      .filter(text => text !== null)
      .join(': '),
  }),
  video: createVideoModel,
  warning: node => createCalloutModel(node, 'warning'),
  wrapper: () => ({ kind: 'wrapper' }),
};

const cache = new WeakMap<
  AnyComponentNode,
  { model: ComponentModel; revision: string }
>();

/** Changes when a later slice extends the node. */
function getRevision(node: AnyComponentNode): string {
  return node.type === 'component'
    ? `${node.endLine}:${node.children.length}`
    : '';
}

/** Reads the node's props on the first call. Nothing is evaluated. */
export function getComponentModel(node: AnyComponentNode): ComponentModel {
  const revision = getRevision(node);
  const entry = cache.get(node);
  if (entry?.revision === revision) {
    return entry.model;
  }
  const rule = findRule(node);
  const model =
    (rule && MODEL_FACTORIES[rule.renderer](node)) ??
    createPlaceholderModel(node);
  cache.set(node, { model, revision });
  return model;
}
