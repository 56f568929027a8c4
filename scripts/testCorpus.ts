import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { readCorpus, type Check, type Corpus } from './corpus/corpus';

const CHECK_DIRECTORY = path.join(__dirname, 'corpus');
const CHECK_SUFFIX = '.check.ts';
const MAX_PRINTED_FAILURE_COUNT = 50;

function listCheckNames(): string[] {
  return readdirSync(CHECK_DIRECTORY)
    .filter(fileName => fileName.endsWith(CHECK_SUFFIX))
    .map(fileName => fileName.slice(0, -CHECK_SUFFIX.length))
    .sort();
}

/** Runs the default export of `corpus/NAME.check.ts`. Returns true on a pass. */
async function runCheck(name: string, corpus: Corpus): Promise<boolean> {
  try {
    const url = pathToFileURL(path.join(CHECK_DIRECTORY, name + CHECK_SUFFIX));
    const checkModule = (await import(url.href)) as { default: Check };
    const { summary, failures } = await checkModule.default(corpus);
    console.log(`${failures.length > 0 ? 'FAIL' : 'PASS'} ${name}: ${summary}`);
    for (const failure of failures.slice(0, MAX_PRINTED_FAILURE_COUNT)) {
      console.log(`  ${failure}`);
    }
    if (failures.length > MAX_PRINTED_FAILURE_COUNT) {
      console.log(`  ... ${failures.length} failures in total`);
    }
    return failures.length === 0;
  } catch (error) {
    console.log(`FAIL ${name}:`, error);
    return false;
  }
}

async function runChecks([directory, ...names]: string[]): Promise<number> {
  const checkNames = listCheckNames();
  if (
    !directory ||
    !existsSync(path.join(directory, 'sites')) ||
    names.some(name => !checkNames.includes(name))
  ) {
    console.error(
      'Usage: npm run test:corpus -- DIRECTORY [CHECK...]\n' +
        'DIRECTORY must contain sites/NAME/docs and specs/.\n' +
        `CHECK is one of: ${checkNames.join(', ')}`,
    );
    return 2;
  }
  const corpus = readCorpus(path.resolve(directory));
  let exitCode = 0;
  for (const name of names.length > 0 ? names : checkNames) {
    if (!(await runCheck(name, corpus))) {
      exitCode = 1;
    }
  }
  return exitCode;
}

void runChecks(process.argv.slice(2)).then(exitCode => {
  process.exitCode = exitCode;
});
