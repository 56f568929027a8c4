export interface Size {
  width: number;
  height: number;
}

/**
 * Both platforms draw an SVG into a bitmap of the view's size, and Android
 * throws above 100 MB. This area takes 64 MB at four pixels to the dp.
 */
const MAX_AREA = 1_000_000;
const MAX_SIDE = 4000;

/** Reduces `scale` until a drawing of `size` is small enough to rasterise. */
export function limitScale({ width, height }: Size, scale: number): number {
  return Math.min(
    scale,
    Math.sqrt(MAX_AREA / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
}
