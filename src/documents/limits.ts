/** Content that is nested deeper than this shows as plain text. */
export const MAX_NESTING_DEPTH = 100;

/**
 * A longer paragraph is divided, so that neither inline parsing nor native text
 * layout ever takes long. This is about five phone screens of prose.
 */
export const MAX_PARAGRAPH_LENGTH = 5_000;

/**
 * A tag, expression, comment or formula that spans more characters than this
 * over several lines counts as unclosed. It bounds the lookahead of a slice.
 */
export const MAX_MARKUP_LENGTH = 64_000;

/**
 * Longer steps, or a longer file tree, show as sections and lists. Each slice
 * that extends such a group reads it, and builds its rows, from its start.
 */
export const MAX_GROUP_LINE_COUNT = 4_000;

/** A group with more tabs shows them as sections, because a tab bar mounts them all. */
export const MAX_TAB_COUNT = 200;

/** A slice can end in a longer run of blank lines, which also ends its list or quote. */
export const MAX_BLANK_LINE_COUNT = 1_000;

/** A table with more columns shows as plain text. */
export const MAX_TABLE_COLUMN_COUNT = 1_000;
