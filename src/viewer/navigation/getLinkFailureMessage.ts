import type { LinkTarget } from '../../documents/links/targets';
import { getBaseName } from '../../utils/paths';

type UnopenableTarget = Exclude<LinkTarget, { type: 'document' | 'external' }>;

export function getLinkFailureMessage(target: UnopenableTarget): string {
  switch (target.type) {
    case 'unresolved':
      return `“${target.path}” is not in this folder.`;
    case 'outside':
      return `“${target.path}” is outside this folder, so it cannot be opened.`;
    case 'ambiguous':
      return `“${target.path}” could mean ${target.candidatePaths.length} different documents. Use Go to file to choose one.`;
    case 'file':
      return `“${getBaseName(target.path)}” is not a Markdown document.`;
    case 'blocked':
      return 'This kind of link is not opened, for your safety.';
  }
}
