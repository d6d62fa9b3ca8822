/** Limits `progress` to the range 0 to 1, and maps the NaN of 0 / 0 to 0. */
export function clampProgress(progress) {
  return Math.min(Math.max(progress || 0, 0), 1);
}
