/**
 * The component names that dialect rules give to their nodes. No tag can have
 * one of them, so they cannot collide with a site's own components.
 */
export const DIALECT_ELEMENTS = {
  abbreviation: ':abbreviation',
  admonition: ':admonition',
  codeGroup: ':codeGroup',
  container: ':::',
  contents: ':contents',
  icon: ':icon',
  include: ':include',
  slashBlock: '///',
  tab: ':tab',
  tabs: ':tabs',
} as const;
