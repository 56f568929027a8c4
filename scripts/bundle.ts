/** Writes the release bundle of each platform to dist/PLATFORM, as Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_PATH_BY_HOST[process.platform];
  if (!relativePath) {
    throw new Error(`No hermesc for platform "${process.platform}"`);
  }
  const packageDirectory = path.dirname(require.resolve('hermes-compiler'));
  return path.join(packageDirectory, 'hermesc', relativePath);
}

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const sourcePath = path.join(outputDirectory, 'index.bundle.js');
  const bytecodePath = path.join(outputDirectory, 'index.bundle.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The native builds also leave minification to hermesc.
  runCommand(process.execPath, [
    path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${sourcePath}`,
    `--sourcemap-output=${sourcePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    sourcePath,
  ]);

  const sizeMegabytes = (statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMegabytes} MB`,
  );
}

buildBundle('android');
buildBundle('ios');
