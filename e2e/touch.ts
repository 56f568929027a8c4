import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
/** A rest before the release prevents a fling, during which Chromium ignores taps. */
const REST_DURATION_MS = 200;

/** Moves one touch point along each path, all at the same time. */
export async function dragTouches(page: Page, ...paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end]) => ({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
