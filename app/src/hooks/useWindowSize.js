import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
// A window of 320 points reaches this at a font scale of 1.25, and one of 390 points at 1.5.
const MAX_LARGE_TEXT_WIDTH = 260;
const MIN_REGULAR_HEIGHT = 720;

/** Whether the window is narrow, or its text so large that a row has as little room. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Whether the phone is too short to give decoration its full size. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Whether text is so large for the window that it needs the width of decorations and columns. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_LARGE_TEXT_WIDTH;
}
