import path from 'node:path';

/** Gradle and Xcode copy this file into the app. */
export const SANDBOX_PAGE_PATH = path.join(
  __dirname,
  '../assets/generated/sandbox.html',
);
