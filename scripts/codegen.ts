/**
 * Runs React Native's iOS code generator into dist/codegen, as `pod install`
 * does, and checks that the Turbo Module implements the generated protocol.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const projectRoot = path.join(__dirname, '..');
const outputDirectory = path.join(projectRoot, 'dist/codegen');
const specHeaderPath = path.join(
  outputDirectory,
  'build/generated/ios/ReactCodegen/PilcrowFolderAccessSpec/PilcrowFolderAccessSpec.h',
);
const implementationPath = path.join(
  projectRoot,
  'modules/folder-access/ios/PilcrowFolderAccess.mm',
);

/** Returns the instance method signatures in Objective-C `source`, on one line each. */
function findSignatures(source: string): string[] {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

function readProtocolSignatures(): string[] {
  const header = readFileSync(specHeaderPath, 'utf8');
  const protocol = /@protocol [^]+?@end/.exec(header)?.[0] ?? '';
  const signatures = findSignatures(protocol);
  if (signatures.length === 0) {
    throw new Error(`${specHeaderPath} declares no protocol method`);
  }
  return signatures;
}

rmSync(outputDirectory, { recursive: true, force: true });
execFileSync(
  process.execPath,
  [
    require.resolve('react-native/scripts/generate-codegen-artifacts'),
    `--path=${projectRoot}`,
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ],
  { cwd: projectRoot, stdio: ['ignore', 'ignore', 'inherit'] },
);

const expectedSignatures = readProtocolSignatures();
const actualSignatures = findSignatures(
  readFileSync(implementationPath, 'utf8'),
);
const missingSignatures = expectedSignatures.filter(
  signature => !actualSignatures.includes(signature),
);
if (missingSignatures.length > 0) {
  throw new Error(
    `${implementationPath} does not implement:\n${missingSignatures.join('\n')}`,
  );
}
console.log(
  `PilcrowFolderAccess implements the ${expectedSignatures.length} generated methods.`,
);
