import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { DocumentKind } from '../../src/database/entities';
import { getDocumentKind } from '../../src/directories/fileTypes';
import { normalizeText } from '../../src/utils/normalizeText';

export interface CorpusDocument {
  relPath: string;
  absolutePath: string;
  kind: DocumentKind;
  /** The text after `normalizeText`. */
  text: string;
}

export interface CorpusSite {
  name: string;
  /** The directory that a user would pick. */
  directory: string;
  documents: CorpusDocument[];
}

export interface Corpus {
  directory: string;
  sites: CorpusSite[];
}

export interface CheckResult {
  summary: string;
  /** The check passes when this is empty. */
  failures: string[];
}

export type Check = (corpus: Corpus) => CheckResult | Promise<CheckResult>;

export function readDocuments(directory: string): CorpusDocument[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relPath => getDocumentKind(relPath) !== null)
    .sort()
    .map(relPath => {
      const absolutePath = path.join(directory, relPath);
      return {
        relPath: relPath.split(path.sep).join('/'),
        absolutePath,
        kind: getDocumentKind(relPath) ?? 'md',
        text: normalizeText(readFileSync(absolutePath, 'utf8')),
      };
    });
}

/** Reads every document under `sites/NAME/docs` of `directory`. */
export function readCorpus(directory: string): Corpus {
  const sitesDirectory = path.join(directory, 'sites');
  const sites = readdirSync(sitesDirectory)
    .sort()
    .map(name => ({ name, directory: path.join(sitesDirectory, name, 'docs') }))
    .filter(site => existsSync(site.directory))
    .map(site => ({ ...site, documents: readDocuments(site.directory) }));
  return { directory, sites };
}
