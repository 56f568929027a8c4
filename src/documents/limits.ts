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

/** A table with more columns shows as plain text. */
export const MAX_TABLE_COLUMN_COUNT = 1_000;
