import {
  countFindings,
  inspectDirectory,
} from '../inspection/inspectDirectory';
import type { CheckResult, Corpus } from './corpus';

const MIN_STYLED_PERCENT = 92;
const MIN_RESOLVED_PERCENT = 97;
const MAX_UNPARSED_PERCENT = 1;

/** This snapshot is one directory of its site, and lacks most link targets. */
const INCOMPLETE_SITE_NAME = 'mermaid';

function toPercent(count: number, totalCount: number): number {
  return Math.round((count / totalCount) * 10_000) / 100;
}

/** Checks that components are styled, links resolve and no markup shows. */
export default async function checkSites(corpus: Corpus): Promise<CheckResult> {
  const sites = await Promise.all(
    corpus.sites.map(async ({ name, directory }) => ({
      name,
      ...(await inspectDirectory(directory)),
    })),
  );
  const counts = countFindings(sites);
  const linkCounts = countFindings(
    sites.filter(site => site.name !== INCOMPLETE_SITE_NAME),
  );
  const styledPercent = toPercent(
    counts.componentCount - counts.placeholderCount,
    counts.componentCount,
  );
  const resolvedPercent = toPercent(
    linkCounts.resolvedLinkCount,
    linkCounts.internalLinkCount,
  );
  const unparsedPercent = toPercent(
    counts.unparsedMarkupDocumentCount,
    counts.documentCount,
  );
  const failures = sites.flatMap(site =>
    site.failedPaths.map(relPath => `${site.name}/${relPath} failed to parse`),
  );
  if (styledPercent < MIN_STYLED_PERCENT) {
    failures.push(`Fewer than ${MIN_STYLED_PERCENT}% of components are styled`);
  }
  if (resolvedPercent < MIN_RESOLVED_PERCENT) {
    failures.push(`Fewer than ${MIN_RESOLVED_PERCENT}% of links resolve`);
  }
  if (unparsedPercent > MAX_UNPARSED_PERCENT) {
    failures.push(
      `More than ${MAX_UNPARSED_PERCENT}% of documents show markup`,
    );
  }
  return {
    summary: [
      `${styledPercent}% of ${counts.componentCount} components styled`,
      `${resolvedPercent}% of ${linkCounts.internalLinkCount} internal links resolved`,
      `${unparsedPercent}% of ${counts.documentCount} documents show markup`,
    ].join(', '),
    failures,
  };
}
