export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** Bounds decoder memory: a small file can declare a very large image. */
export const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

/** Longest side, in pixels, of an uploaded or stored photo. A receipt stays legible at this size. */
export const MAX_PHOTO_DIMENSION = 2560;
