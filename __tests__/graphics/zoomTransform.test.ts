import {
  applyPan,
  applyZoom,
  createZoomBounds,
  INITIAL_TRANSFORM,
} from '../../src/graphics/zoomTransform';

const viewport = { width: 400, height: 800 };
const bounds = createZoomBounds({ width: 800, height: 400 }, viewport);
const center = { x: 200, y: 400 };

test('content starts fitted to the viewport', () => {
  expect(bounds.content).toEqual({ width: 400, height: 200 });
});

test('very wide content can be enlarged beyond its own size', () => {
  const wide = createZoomBounds({ width: 8000, height: 400 }, viewport);
  expect(wide.content.width * wide.maxZoom).toBeGreaterThan(8000);
});

test('the point under the fingers stays still', () => {
  const { x } = applyZoom(INITIAL_TRANSFORM, 2, { x: 300, y: 400 }, bounds);
  const offsetBefore = 300 - center.x;
  expect(x + offsetBefore * 2).toBe(offsetBefore);
});

test.each([
  [0.1, 1],
  [100, bounds.maxZoom],
])('a zoom by %d stops at %d', (factor, expected) => {
  expect(applyZoom(INITIAL_TRANSFORM, factor, center, bounds).zoom).toBe(
    expected,
  );
});

test('a pan stops at the edge of the content', () => {
  const zoomed = { zoom: 2, x: 0, y: 0 };
  expect(applyPan(zoomed, { x: 999, y: 999 }, bounds)).toEqual({
    zoom: 2,
    x: 200,
    y: 0,
  });
});
