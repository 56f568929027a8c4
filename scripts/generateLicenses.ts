/** Writes the data of the open-source licences screen. Run it after a change of dependencies. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { collectLicenses } from './licenses/collectLicenses';
import { PROJECT_DIRECTORY } from './paths';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/licenses/licenses.json');

async function generateLicenses(): Promise<void> {
  const json = JSON.stringify(collectLicenses(PROJECT_DIRECTORY));
  await writeFile(OUTPUT_PATH, await format(json, { parser: 'json' }));
}

void generateLicenses();
