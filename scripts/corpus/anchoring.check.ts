import type { CheckResult, Corpus } from './corpus';
import { simulateEdits } from './simulateEdits';

const EDIT_COUNT = 10_000;
const SEED = 1;
const MIN_OPEN_PERCENTAGE = 99;

export default async function checkAnchoring(
  corpus: Corpus,
): Promise<CheckResult> {
  const documents = corpus.sites.flatMap(site => site.documents);
  const {
    noteCount,
    untouchedCount,
    untouchedOpenCount,
    equivalentCount,
    misplacements,
  } = await simulateEdits(documents, EDIT_COUNT, SEED);
  const openPercentage = (100 * untouchedOpenCount) / untouchedCount;
  const openSummary = `${openPercentage.toFixed(2)}% of ${untouchedCount} untouched notes stayed open`;
  return {
    summary: `${EDIT_COUNT} edits, ${noteCount} notes, ${misplacements.length} on a wrong passage (${equivalentCount} on exchanged identical text); ${openSummary}`,
    failures:
      openPercentage < MIN_OPEN_PERCENTAGE
        ? [...misplacements, `Only ${openSummary}`]
        : misplacements,
  };
}
