import sharp from 'sharp';

const TILES = `<pattern id="tiles" width="100" height="100" patternUnits="userSpaceOnUse">
    <rect width="100" height="100" fill="#c9d6dc"/>
    <rect x="2" y="2" width="96" height="96" rx="4" fill="#e9f0f2"/>
  </pattern>
  <rect width="800" height="600" fill="url(#tiles)"/>`;

function drawDrop(x, y) {
  return `<path transform="translate(${x} ${y})" fill="#3ba7e0"
    d="M0 0C8 16 16 24 16 34A16 16 0 0 1-16 34C-16 24-8 16 0 0Z"/>`;
}

const DRAWINGS = {
  tap: `${TILES}
    <rect y="470" width="800" height="130" fill="#b08b63"/>
    <rect x="130" y="480" width="540" height="160" rx="40" fill="#9aa7b1"/>
    <rect x="160" y="505" width="480" height="140" rx="30" fill="#7d8b96"/>
    <path d="M320 470V190a80 80 0 0 1 160 0v40" fill="none" stroke="#7d8b96" stroke-width="42"/>
    <path d="M312 430V190a88 88 0 0 1 110-85" fill="none" stroke="#dbe3e8" stroke-width="8"/>
    <rect x="282" y="410" width="76" height="64" rx="10" fill="#66737e"/>
    <rect x="205" y="420" width="90" height="20" rx="10" fill="#66737e"/>
    ${drawDrop(480, 250)}${drawDrop(480, 340)}${drawDrop(480, 440)}`,
  pipe: `<rect width="800" height="600" fill="#8a6f52"/>
    <rect y="460" width="800" height="140" fill="#c9ad88"/>
    <rect x="160" y="-40" width="360" height="110" rx="40" fill="#9aa7b1"/>
    <path d="M340 70V250a60 60 0 0 0 120 0V220q0-40 40-40H800" fill="none" stroke="#f1f3f4"
      stroke-width="50"/>
    <rect x="304" y="170" width="72" height="34" rx="6" fill="#c4ccd1"/>
    <rect x="560" y="144" width="34" height="72" rx="6" fill="#c4ccd1"/>
    <ellipse cx="400" cy="525" rx="190" ry="40" fill="#7cc3e8"/>
    ${drawDrop(400, 345)}${drawDrop(400, 430)}`,
  mould: `${TILES}
    <g fill="#55624a" opacity="0.4">
      <ellipse cx="400" cy="90" rx="260" ry="130"/><ellipse cx="330" cy="150" rx="130" ry="110"/>
      <ellipse cx="470" cy="70" rx="150" ry="80"/><circle cx="540" cy="260" r="34"/>
      <circle cx="250" cy="300" r="22"/><circle cx="430" cy="310" r="16"/>
    </g>`,
};

/** Returns a JPEG Blob for each of the `drawingNames`. */
export function drawMaintenancePhotos(drawingNames) {
  return Promise.all(
    drawingNames.map(async (name) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${DRAWINGS[name]}</svg>`;
      return new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()], { type: 'image/jpeg' });
    }),
  );
}
