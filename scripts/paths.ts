import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Gradle and Xcode copy this file into the app. */
export const SANDBOX_PAGE_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/generated/sandbox.html',
);
