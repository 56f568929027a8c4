import { statSync } from 'node:fs';
import path from 'node:path';
import {
  FileTooLargeError,
  MAX_FILE_BYTES,
  MEGABYTE,
} from '../src/directories/readText';
import { hasErrorCode } from '../src/services/folderAccess';
import { countFindings, inspectDirectory } from './inspection/inspectDirectory';
import { inspectFile } from './inspection/inspectFile';

function describeError(error: unknown): string {
  if (error instanceof FileTooLargeError) {
    const size = (error.sizeBytes / MEGABYTE).toFixed(1);
    return `the file is ${size} MB, and the limit is ${MAX_FILE_BYTES / MEGABYTE} MB`;
  }
  if (hasErrorCode(error, 'INVALID_ENCODING')) {
    return 'the file is not UTF-8 text; save it as UTF-8';
  }
  return hasErrorCode(error, 'NOT_FOUND')
    ? 'no such file or directory'
    : 'it could not be read';
}

async function inspectPath(inputPath: string): Promise<unknown> {
  const stats = statSync(inputPath, { throwIfNoEntry: false });
  return stats?.isDirectory()
    ? countFindings([await inspectDirectory(inputPath)])
    : inspectFile(inputPath);
}

const [argument, ...extraArguments] = process.argv.slice(2);
if (argument === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s inspect -- PATH');
  process.exitCode = 2;
} else {
  // npm runs a script in the package's root, not where the user typed it.
  inspectPath(path.resolve(process.env.INIT_CWD ?? '', argument)).then(
    result => console.log(JSON.stringify(result, null, 2)),
    (error: unknown) => {
      console.error(`Cannot inspect ${argument}: ${describeError(error)}.`);
      process.exitCode = 1;
    },
  );
}
