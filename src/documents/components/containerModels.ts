import { readIconName } from './iconNames';
import { readUrl } from './mediaModels';
import type {
  AccordionModel,
  AnyComponentNode,
  BadgeModel,
  CalloutModel,
  CardModel,
  SectionModel,
  WrapperModel,
} from './models';
import {
  formatScalar,
  getChildText,
  hasFlag,
  isTrue,
  readStrings,
  readText,
  readValue,
} from './readProps';
import { findTone } from './tones';

/** Type names that are not the word to show. */
const TITLES_BY_TYPE = new Map([
  ['default', 'Note'],
  ['faq', 'FAQ'],
  ['tldr', 'Summary'],
  ['warn', 'Warning'],
]);

function formatTypeName(type: string): string {
  return (
    TITLES_BY_TYPE.get(type) ??
    type.charAt(0).toUpperCase() + type.slice(1).replace(/-/g, ' ')
  );
}

export function createCalloutModel(
  node: AnyComponentNode,
  type = formatScalar(readValue(node, 'type')) ?? 'note',
): CalloutModel {
  const isCollapsible = hasFlag(node, 'collapsible');
  return {
    kind: 'callout',
    tone: findTone(type) ?? 'note',
    title: readText(node, 'title') ?? formatTypeName(type),
    isCollapsible,
    isOpen: !isCollapsible || isTrue(readValue(node, 'open')),
  };
}

export function createAccordionModel(node: AnyComponentNode): AccordionModel {
  return {
    kind: 'accordion',
    title: readText(node, 'title') ?? 'Details',
    description: readText(node, 'description'),
    isOpen: isTrue(readValue(node, 'open')),
  };
}

/** The site hides what is written for agents; a reviewer can still open it. */
export function createAudienceModel(
  node: AnyComponentNode,
): AccordionModel | WrapperModel {
  return readValue(node, 'type') === 'agents'
    ? {
        kind: 'accordion',
        title: 'For AI agents',
        description: null,
        isOpen: false,
      }
    : { kind: 'wrapper' };
}

export function createCardModel(node: AnyComponentNode): CardModel {
  return {
    kind: 'card',
    title: readText(node, 'title'),
    description: readText(node, 'description'),
    href: readUrl(node, 'href'),
    icon: readIconName(node),
    imageUrl: readUrl(node, 'image'),
  };
}

export function createSectionModel(
  node: AnyComponentNode,
): SectionModel | WrapperModel {
  const title = readText(node, 'title');
  return title === null
    ? { kind: 'wrapper' }
    : {
        kind: 'section',
        title,
        description: readText(node, 'description'),
        labels: readStrings(node, 'tags'),
      };
}

export function createBadgeModel(node: AnyComponentNode): BadgeModel | null {
  const label = getChildText(node) || readText(node, 'title');
  return label === null
    ? null
    : { kind: 'badge', label, tone: findTone(readText(node, 'type')) };
}
