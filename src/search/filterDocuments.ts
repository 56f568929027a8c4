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

/** Folding is the slow part, and the same documents are filtered on each key. */
const fieldsByDocument = new WeakMap<FilterableDocument, SearchFields>();

/** Ignores case, and treats "-" and "_" as spaces. */
function toSearchText(text: string): string {
  // On Hermes, `normalize` calls the platform's Unicode library.
  const foldedText = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : foldCase(text.normalize('NFC'));
  return foldedText.replace(/[-_]/g, ' ');
}

function getSearchFields(document: FilterableDocument): SearchFields {
  let fields = fieldsByDocument.get(document);
  if (!fields) {
    const path = toSearchText(document.relPath);
    const name = getBaseName(path);
    fields = { name, path, title: toSearchText(document.title ?? '') };
    fieldsByDocument.set(document, fields);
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
  for (const document of documents) {
    const fields = getSearchFields(document);
    const { path, title } = fields;
    if (terms.every(term => path.includes(term) || title.includes(term))) {
      const rank = RANKING_RULES.findIndex(rule => rule(fields, phrase));
      documentsByRank[rank]?.push(document);
    }
  }
  return documentsByRank.flat();
}
