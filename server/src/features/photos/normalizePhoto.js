import {
  fitPhotoSize,
  MAX_PHOTO_DIMENSION,
  MAX_PHOTO_PIXEL_COUNT,
} from '@hanjip/domain/photoLimits';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError.js';

const JPEG_QUALITY = 85;

// Only these two decoders receive uploaded bytes; libvips could also parse SVG, TIFF and others.
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

// An interlaced image is decoded whole, at up to 8 bytes per pixel.
const largeImageQueue = new PQueue({ concurrency: 1 });

function hasAcceptedSignature(buffer) {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    buffer.subarray(0, signature.length).equals(signature),
  );
}

function rejectInvalidPhoto() {
  throw new ApiError('photo_invalid');
}

function encodeJpeg(image) {
  return image
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectInvalidPhoto);
}

/** Returns `buffer` as an upright JPEG of bounded size. sharp copies no metadata, which removes the GPS position. */
export async function normalizePhoto(buffer) {
  if (!hasAcceptedSignature(buffer)) rejectInvalidPhoto();

  // metadata() reads only the header, so the pixel count is known before any decoding.
  const image = sharp(buffer, { limitInputPixels: false, autoOrient: true });
  const { autoOrient: uprightSize } = await image.metadata().catch(rejectInvalidPhoto);
  const { width, height } = uprightSize;
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError('photo_too_many_pixels', { maxPixelCount: MAX_PHOTO_PIXEL_COUNT });
  }

  image.resize({ ...fitPhotoSize(uprightSize), fit: 'fill' });
  // The app shrinks its photos before it sends them, so only a long screenshot waits in the queue.
  const isLarge = width * height > MAX_PHOTO_DIMENSION ** 2;
  return isLarge ? largeImageQueue.add(() => encodeJpeg(image)) : encodeJpeg(image);
}
