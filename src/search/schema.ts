/** Increase after a change to the tables or to `foldCase`: the index is rebuilt. */
export const SCHEMA_VERSION = 4;

const CONTENTLESS = "content='', contentless_delete=1, detail=none";

/**
 * A chunk is a run of whole lines, and most documents are one chunk. Only a
 * document's last chunk has a `content_hash`, so an interrupted write leaves the
 * document unindexed. The text has its own table to keep `chunks` small, and the
 * two FTS5 tables only record which chunks contain a term.
 */
export const SCHEMA_STATEMENTS = [
  `CREATE TABLE chunks (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    folder_id TEXT NOT NULL,
    rel_path TEXT NOT NULL,
    start_line INTEGER NOT NULL,
    content_hash TEXT
  )`,
  'CREATE INDEX chunks_by_path ON chunks (folder_id, rel_path)',
  'CREATE TABLE chunk_texts (id INTEGER PRIMARY KEY, text TEXT NOT NULL)',
  `CREATE VIRTUAL TABLE trigrams
    USING fts5(text, ${CONTENTLESS}, tokenize='trigram case_sensitive 1')`,
  // FTS5 builds a skip list only for a list of chunks that spans several pages.
  "INSERT INTO trigrams (trigrams, rank) VALUES ('pgsz', 480)",
  // Fewer merges while indexing: a large run ends with `mergeSegments` anyway.
  "INSERT INTO trigrams (trigrams, rank) VALUES ('automerge', 12)",
  'CREATE VIRTUAL TABLE trigram_terms USING fts5vocab(trigrams, row)',
  `CREATE VIRTUAL TABLE words
    USING fts5(text, ${CONTENTLESS}, tokenize='ascii tokenchars _')`,
  'CREATE VIRTUAL TABLE word_terms USING fts5vocab(words, row)',
  // A snapshot of `word_terms` in JSON arrays. It lacks the words of later chunks.
  'CREATE TABLE vocabulary (last_chunk_id INTEGER NOT NULL, terms TEXT NOT NULL)',
  `CREATE TRIGGER delete_chunk AFTER DELETE ON chunks BEGIN
    DELETE FROM chunk_texts WHERE id = old.id;
    DELETE FROM trigrams WHERE rowid = old.id;
    DELETE FROM words WHERE rowid = old.id;
  END`,
  `PRAGMA user_version = ${SCHEMA_VERSION}`,
];

/**
 * Returns the text for `trigrams`, which serves queries with and without case.
 * The padding makes each character the start of a trigram.
 */
export function toTrigramText(text: string, foldedText: string): string {
  return `${text}\n${foldedText}\n\n`;
}

/**
 * Returns the text for `words`, which holds ASCII words only. Its tokenizer
 * would otherwise join a word to adjacent non-ASCII punctuation or CJK text.
 */
export function toWordText(foldedText: string): string {
  return foldedText.replace(/[\u0080-\uFFFF]+/g, ' ');
}
