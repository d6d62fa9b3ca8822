import { INITIAL_ZOOM, panZoom, scaleZoom } from '../../src/components/photos/photoZoom';

// A square photo is fitted at 400 x 400.
const LAYOUT = { viewport: { width: 400, height: 800 }, aspectRatio: 1 };

test('keeps the focal point fixed while zooming', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, { scale: 3, focalX: 100, focalY: -50 }, LAYOUT);

  expect(zoom).toEqual({ scale: 3, x: -200, y: 100 });
});

test('never zooms out beyond the fitted photo', () => {
  const zoom = scaleZoom(
    { scale: 3, x: 200, y: 100 },
    { scale: 0.5, focalX: 0, focalY: 0 },
    LAYOUT,
  );

  expect(zoom).toEqual(INITIAL_ZOOM);
});

test('stops panning at the edges of the photo', () => {
  const zoom = panZoom({ scale: 3, x: 0, y: 0 }, { deltaX: 900, deltaY: -900 }, LAYOUT);

  expect(zoom).toEqual({ scale: 3, x: 400, y: -200 });
});
