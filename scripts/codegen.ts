/**
 * Runs React Native's iOS code generator into dist/codegen, as `pod install`
 * does, and checks that the Turbo Module implements the generated protocol.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/codegen');
const SPEC_HEADER_PATH = path.join(
  OUTPUT_DIRECTORY,
  'build/generated/ios/ReactCodegen/PilcrowFolderAccessSpec/PilcrowFolderAccessSpec.h',
);
const IMPLEMENTATION_PATH = path.join(
  PROJECT_DIRECTORY,
  'modules/folder-access/ios/PilcrowFolderAccess.mm',
);

/** Returns the instance method signatures in Objective-C `source`, on one line each. */
function findSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

function readProtocolSignatures(): string[] {
  const header = readFileSync(SPEC_HEADER_PATH, 'utf8');
  const protocol = /@protocol [^]+?@end/.exec(header)?.[0] ?? '';
  const signatures = findSignatures(protocol);
  if (signatures.length === 0) {
    throw new Error(`${SPEC_HEADER_PATH} declares no protocol method`);
  }
  return signatures;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
execFileSync(
  process.execPath,
  [
    require.resolve('react-native/scripts/generate-codegen-artifacts'),
    `--path=${PROJECT_DIRECTORY}`,
    '--targetPlatform=ios',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  ],
  { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
);

const expectedSignatures = readProtocolSignatures();
const actualSignatures = findSignatures(
  readFileSync(IMPLEMENTATION_PATH, 'utf8'),
);
const missingSignatures = expectedSignatures.filter(
  signature => !actualSignatures.includes(signature),
);
if (missingSignatures.length > 0) {
  throw new Error(
    `${IMPLEMENTATION_PATH} does not implement:\n${missingSignatures.join('\n')}`,
  );
}
console.log(
  `PilcrowFolderAccess implements the ${expectedSignatures.length} generated methods.`,
);
