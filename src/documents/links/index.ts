export { createLinkLookup, type LinkLookup } from './linkLookup';
export { getImageColorScheme, resolveImage } from './resolveImage';
export { resolveLink } from './resolveLink';
export type { ImageTarget, ResolutionFailure } from './targets';
