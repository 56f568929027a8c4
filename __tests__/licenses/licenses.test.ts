import path from 'node:path';
import { collectLicenses } from '../../scripts/licenses/collectLicenses';
import licenseData from '../../src/licenses/licenses.json';

const componentNames = licenseData.components.map(component => component.name);

it('matches the installed dependencies (update it with `npm run licenses`)', () => {
  expect(licenseData).toEqual(collectLicenses(path.join(__dirname, '../..')));
});

it('covers the app, the sandbox page, the fonts and native libraries', () => {
  expect(componentNames).toEqual(
    expect.arrayContaining(['scheduler', 'mermaid', 'Inter fonts', 'SQLite']),
  );
});

it.each(['jest', 'metro', 'typescript'])('omits the build tool %s', name => {
  expect(componentNames).not.toContain(name);
});
