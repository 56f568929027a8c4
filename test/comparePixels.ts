import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

/** A browser snaps HTML text and borders to whole pixels, but not SVG. */
const OFFSETS = [-1, 0, 1];
/** Any anti-aliased grey is this close to black or to white. */
const MAX_CHANNEL_DIFFERENCE = 128;
const WHITE = [255, 255, 255];

/** Shows `html` as the whole body of the page and returns its pixels. */
async function captureBody(page: Page, html: string): Promise<PNG> {
  await page.evaluate(async bodyHtml => {
    document.body.innerHTML = bodyHtml;
    await Promise.all(Array.from(document.fonts, font => font.load()));
    await Promise.all(Array.from(document.images, image => image.decode()));
  }, html);
  return PNG.sync.read(await page.screenshot());
}

function getColor(image: PNG, x: number, y: number): number[] {
  const index = (y * image.width + x) * 4;
  return [image.data[index], image.data[index + 1], image.data[index + 2]];
}

function isSimilar(first: number[], second: number[]): boolean {
  return first.every(
    (value, index) => Math.abs(value - second[index]) <= MAX_CHANNEL_DIFFERENCE,
  );
}

/** The share of the drawn pixels of `image` with no counterpart near them in `other`. */
function measureUnmatchedShare(image: PNG, other: PNG): number {
  let drawnCount = 0;
  let unmatchedCount = 0;
  for (let y = 1; y < image.height - 1; y++) {
    for (let x = 1; x < image.width - 1; x++) {
      const color = getColor(image, x, y);
      if (!isSimilar(color, WHITE)) {
        const isMatched = OFFSETS.some(dx =>
          OFFSETS.some(dy => isSimilar(color, getColor(other, x + dx, y + dy))),
        );
        drawnCount += 1;
        unmatchedCount += isMatched ? 0 : 1;
      }
    }
  }
  return unmatchedCount / drawnCount;
}

/** Returns the greater of the shares of missing and of extra pixels; NaN if either is blank. */
export async function measureMismatch(
  page: Page,
  expectedHtml: string,
  actualHtml: string,
): Promise<number> {
  const expected = await captureBody(page, expectedHtml);
  const actual = await captureBody(page, actualHtml);
  return Math.max(
    measureUnmatchedShare(expected, actual),
    measureUnmatchedShare(actual, expected),
  );
}
