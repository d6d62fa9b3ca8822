export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** Bounds decoder memory: a small file can declare a very large image. */
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

/** The longest side, in pixels, of a stored photo of ordinary proportions. */
export const MAX_PHOTO_DIMENSION = 2560;

/** A long screenshot is legible only at about the width of the screen that it was taken on. */
const MIN_SHORT_SIDE = 1080;

/** The largest texture that phones can draw. */
const MAX_LONG_SIDE = 16_384;

/** Returns the `{ width, height }` at which an image is uploaded and stored. */
export function fitPhotoSize({ width, height }) {
  const longSide = Math.max(width, height);
  const legibleScale = Math.max(
    MAX_PHOTO_DIMENSION / longSide,
    MIN_SHORT_SIDE / Math.min(width, height),
  );
  const scale = Math.min(1, legibleScale, MAX_LONG_SIDE / longSide);
  const resize = (side) => Math.max(1, Math.round(side * scale));
  return { width: resize(width), height: resize(height) };
}
