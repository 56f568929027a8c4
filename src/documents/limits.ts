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
 * A longer group of tabs or steps, or file tree, shows only its children. Each
 * slice that extends such a group reads it, and builds its rows, from its start.
 */
export const MAX_GROUP_LINE_COUNT = 4_000;

/** A longer run of blank lines ends any list or other container around it. */
export const MAX_BLANK_LINE_COUNT = 1_000;

/** A table with more columns shows as plain text. */
export const MAX_TABLE_COLUMN_COUNT = 1_000;
