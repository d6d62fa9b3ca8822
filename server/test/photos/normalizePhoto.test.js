import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PHOTO_DIMENSION } from '@hanjip/domain/photoLimits';
import sharp from 'sharp';
import { normalizePhoto } from '../../src/features/photos/normalizePhoto.js';

function createImage({ width = 40, height = 20, background = 'white' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function readBrightness(jpeg, { x, y }) {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  return data[y * info.width + x];
}

test('turns a photo with EXIF orientation 6 upright', async () => {
  const blackSquare = await createImage({ width: 20, background: 'black' }).png().toBuffer();
  const rotatedPhoto = await createImage()
    .composite([{ input: blackSquare, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const jpeg = await normalizePhoto(rotatedPhoto);

  const { width, height, orientation } = await sharp(jpeg).metadata();
  assert.deepEqual([width, height, orientation], [20, 40, undefined]);
  assert.ok((await readBrightness(jpeg, { x: 10, y: 5 })) < 16, 'the top half is black');
});

test('removes the GPS position', async () => {
  const photo = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { exif } = await sharp(await normalizePhoto(photo)).metadata();

  assert.equal(exif, undefined);
});

test('converts a transparent PNG to a JPEG on white', async () => {
  const png = await createImage({ background: '#00000000' }).png().toBuffer();

  const jpeg = await normalizePhoto(png);

  assert.equal((await sharp(jpeg).metadata()).format, 'jpeg');
  assert.equal(await readBrightness(jpeg, { x: 0, y: 0 }), 255);
});

test('shrinks the longest side to the maximum dimension', async () => {
  const photo = await createImage({ width: 3000, height: 4000 }).jpeg().toBuffer();

  const { width, height } = await sharp(await normalizePhoto(photo)).metadata();

  assert.deepEqual([width, height], [1920, MAX_PHOTO_DIMENSION]);
});

test('keeps a long screenshot 1080 pixels wide', async () => {
  const screenshot = await createImage({ width: 1440, height: 9600 }).png().toBuffer();

  const { width, height } = await sharp(await normalizePhoto(screenshot)).metadata();

  assert.deepEqual([width, height], [1080, 7200]);
});

test('refuses an image whose header declares too many pixels', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(30_000, frameHeaderIndex + 5);
  photo.writeUInt16BE(30_000, frameHeaderIndex + 7);

  await assert.rejects(normalizePhoto(photo), { code: 'photo_too_many_pixels' });
});

const INVALID_FILES = {
  'an empty file': async () => Buffer.alloc(0),
  'an SVG document': async () => Buffer.from('<svg width="8" height="8"/>'),
  'a GIF image': () => createImage().gif().toBuffer(),
  'a JPEG signature without an image': async () => Buffer.from([0xff, 0xd8, 0xff, 0x00]),
  'a truncated JPEG': async () => {
    const photo = await createImage({ width: 800, height: 800 }).jpeg().toBuffer();
    return photo.subarray(0, photo.length / 2);
  },
};

for (const [description, createFile] of Object.entries(INVALID_FILES)) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(normalizePhoto(await createFile()), { code: 'photo_invalid' });
  });
}
