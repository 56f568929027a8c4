import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from '../paths';
import type { CheckResult, Corpus } from './corpus';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

const jestReportSchema = z.object({
  numPassedTests: z.number(),
  testResults: z.array(
    z.object({
      message: z.string(),
      assertionResults: z.array(
        z.object({
          fullName: z.string(),
          failureMessages: z.array(z.string()),
        }),
      ),
    }),
  ),
});

/** Renders every row of every document under React Native's test renderer. */
export default function checkRendering(corpus: Corpus): CheckResult {
  const { stdout } = spawnSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      '--json',
      '--silent',
      '--selectProjects=ios',
      `--roots=${path.join(PROJECT_DIRECTORY, 'test', 'corpus')}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, CORPUS_DIRECTORY: corpus.directory },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  const report = jestReportSchema.parse(JSON.parse(stdout));
  const documentCount = corpus.sites.flatMap(site => site.documents).length;
  const failures = report.testResults.flatMap(
    ({ message, assertionResults }) =>
      assertionResults.length === 0
        ? [message]
        : assertionResults.flatMap(({ fullName, failureMessages }) =>
            failureMessages.map(text => `${fullName}: ${text.slice(0, 400)}`),
          ),
  );
  if (failures.length === 0 && report.numPassedTests !== documentCount) {
    failures.push(`Expected ${documentCount} rendered documents`);
  }
  return {
    summary: `${report.numPassedTests} of ${documentCount} documents render with no error or warning`,
    failures,
  };
}
