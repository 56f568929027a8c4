import { getBaseName } from '../utils/paths';
import { isWordBoundary } from '../utils/wordBoundary';
import { foldCase } from './foldCase';

export interface FilterableDocument {
  relPath: string;
  title: string | null;
}

interface SearchFields {
  name: string;
  title: string;
  path: string;
}

const SEPARATOR = '\0';

/** Folding is the slow part, and the same documents are filtered on each key. */
const fieldsCache = new WeakMap<
  readonly FilterableDocument[],
  SearchFields[]
>();

/** Ignores case, and treats "-" and "_" as spaces. */
function toSearchText(text: string): string {
  return foldCase(text.normalize('NFC'))
    .split('-')
    .join(' ')
    .split('_')
    .join(' ');
}

/** Converts all texts in one pass: on Hermes, each call has a high fixed cost. */
function toSearchTexts(texts: string[]): string[] {
  const joinedText = texts
    .map(text =>
      text.includes(SEPARATOR) ? text.split(SEPARATOR).join(' ') : text,
    )
    .join(SEPARATOR);
  return toSearchText(joinedText).split(SEPARATOR);
}

function getSearchFields(
  documents: readonly FilterableDocument[],
): SearchFields[] {
  let fields = fieldsCache.get(documents);
  if (!fields) {
    const paths = toSearchTexts(documents.map(({ relPath }) => relPath));
    const titles = toSearchTexts(documents.map(({ title }) => title ?? ''));
    fields = paths.map((path, index) => ({
      name: getBaseName(path),
      title: titles[index] ?? '',
      path,
    }));
    fieldsCache.set(documents, fields);
  }
  return fields;
}

function hasWordPrefix(text: string, phrase: string): boolean {
  const start = text.indexOf(phrase);
  return start >= 0 && isWordBoundary(text, start);
}

/** From the best kind of match to the worst. */
const RANKING_RULES: ((fields: SearchFields, phrase: string) => boolean)[] = [
  ({ name, title }, phrase) =>
    name === phrase || name.startsWith(`${phrase}.`) || title === phrase,
  ({ name }, phrase) => name.startsWith(phrase),
  ({ title }, phrase) => title.startsWith(phrase),
  ({ name, title }, phrase) =>
    hasWordPrefix(name, phrase) || hasWordPrefix(title, phrase),
  ({ name, title }, phrase) => name.includes(phrase) || title.includes(phrase),
  () => true,
];

/**
 * Returns the documents whose path or title contains every word of `query`,
 * best match first. Equal matches keep their order.
 */
export function filterDocuments<Document extends FilterableDocument>(
  documents: readonly Document[],
  query: string,
): Document[] {
  const terms = toSearchText(query).trim().split(/\s+/);
  const phrase = terms.join(' ');
  if (phrase === '') {
    return [...documents];
  }
  const documentsByRank = RANKING_RULES.map((): Document[] => []);
  getSearchFields(documents).forEach((fields, index) => {
    const document = documents[index];
    const { path, title } = fields;
    if (
      document &&
      terms.every(term => path.includes(term) || title.includes(term))
    ) {
      const rank = RANKING_RULES.findIndex(rule => rule(fields, phrase));
      documentsByRank[rank]?.push(document);
    }
  });
  return documentsByRank.flat();
}
