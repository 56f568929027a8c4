/** Writes the data of the open-source licences screen. Run it after a change of dependencies. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { collectLicenses } from './licenses/collectLicenses';

const projectRoot = path.join(__dirname, '..');
const outputPath = path.join(projectRoot, 'src/licenses/licenses.json');

async function generateLicenses(): Promise<void> {
  const json = JSON.stringify(collectLicenses(projectRoot));
  await writeFile(outputPath, await format(json, { parser: 'json' }));
}

void generateLicenses();
