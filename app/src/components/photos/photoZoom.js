import { clamp } from 'react-native-reanimated';

// A zoom is { scale, x, y }. Offsets and points are measured from the centre of the viewport.

export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** Moves the photo by (deltaX, deltaY), but never so far that its edge enters the viewport. */
export function panZoom(zoom, { deltaX, deltaY }, { viewport, aspectRatio }) {
  'worklet';
  const fittedWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;
  const maxX = Math.max(0, (fittedWidth * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedHeight * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + deltaX, -maxX, maxX),
    y: clamp(zoom.y + deltaY, -maxY, maxY),
  };
}

/** Changes the scale while the part of the photo under (focalX, focalY) stays there. */
export function scaleZoom(zoom, { scale, focalX, focalY }, layout) {
  'worklet';
  const clampedScale = clamp(scale, 1, MAX_SCALE);
  const growth = clampedScale / zoom.scale - 1;
  const movement = { deltaX: (zoom.x - focalX) * growth, deltaY: (zoom.y - focalY) * growth };
  return panZoom({ ...zoom, scale: clampedScale }, movement, layout);
}
