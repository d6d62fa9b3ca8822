import path from 'node:path';
import sharp from 'sharp';

const GAP = 24;
const CAPTION_HEIGHT = 48;
const BACKGROUND_COLOR = '#cbd5e1';

function createCaption(text, width) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
      <text y="34" font-family="sans-serif" font-size="24">${text}</text>
    </svg>`,
  );
}

/** Writes equally sized screenshots side by side into one PNG, each under its file name. */
export async function writeContactSheet(imagePaths, outputPath) {
  const { width, height } = await sharp(imagePaths[0]).metadata();
  const layers = imagePaths.flatMap((imagePath, index) => {
    const left = GAP + index * (width + GAP);
    return [
      { input: createCaption(path.basename(imagePath, '.png'), width), left, top: 0 },
      { input: imagePath, left, top: CAPTION_HEIGHT },
    ];
  });
  const canvas = {
    width: GAP + imagePaths.length * (width + GAP),
    height: CAPTION_HEIGHT + height + GAP,
    channels: 3,
    background: BACKGROUND_COLOR,
  };
  await sharp({ create: canvas }).composite(layers).toFile(outputPath);
}
