import { FileTooLargeError } from '../../directories/readText';
import { hasErrorCode } from '../../services/folderAccess';
import { isOutsideFolder, listFileCandidates } from '../links/fileCandidates';
import type { LinkLookup } from '../links/linkLookup';
import { removePageExtension } from '../links/routes';
import type { PartialFailureReason } from './types';

export interface PartialSource {
  lookup: LinkLookup;
  /** Resolves to normalised text. Rejects as `FolderAccess.read` does. */
  readText: (relPath: string) => Promise<string>;
}

type ReadResult = { relPath: string; text: string } | PartialFailureReason;

/** The directories, relative to a site's root, that an import can start from. */
const SOURCE_DIRECTORIES = ['', 'src'];

/** Finds and reads the files that one document includes, each at most once. */
export class PartialFileReader {
  private readonly source: PartialSource;
  private readonly resultsByPath = new Map<string, ReadResult>();

  constructor(source: PartialSource) {
    this.source = source;
  }

  async readFile(sourcePath: string, path: string): Promise<ReadResult> {
    const candidates = listFileCandidates(sourcePath, path, SOURCE_DIRECTORIES);
    const documentPaths = candidates.flatMap(
      candidate => this.findDocumentPath(candidate) ?? [],
    );
    // A scan lists no code file or hidden file, so those are found by reading.
    for (const relPath of [...documentPaths, ...candidates]) {
      const result =
        this.resultsByPath.get(relPath) ?? (await this.readCandidate(relPath));
      this.resultsByPath.set(relPath, result);
      if (result !== 'missing') {
        return result;
      }
    }
    return isOutsideFolder(sourcePath, path) ? 'outside' : 'missing';
  }

  private findDocumentPath(candidate: string): string | undefined {
    const path = candidate.normalize('NFC');
    return this.source.lookup.documentsByStem
      .findValues(removePageExtension(path))
      .find(({ relPath }) => relPath.normalize('NFC') === path)?.relPath;
  }

  private async readCandidate(relPath: string): Promise<ReadResult> {
    try {
      return { relPath, text: await this.source.readText(relPath) };
    } catch (error) {
      if (error instanceof FileTooLargeError) {
        return 'tooLarge';
      }
      return hasErrorCode(error, 'NOT_FOUND') ? 'missing' : 'unreadable';
    }
  }
}
