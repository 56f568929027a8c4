import path from 'node:path';

/** Gradle and Xcode copy this file's directory into the app. */
export const SANDBOX_PAGE_PATH = path.join(
  __dirname,
  '../dist/sandbox/index.html',
);
