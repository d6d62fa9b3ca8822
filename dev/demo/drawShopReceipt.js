import sharp from 'sharp';

const ROW_HEIGHT = 56;

function drawRow({ title, amountMinor }, index) {
  const y = 300 + index * ROW_HEIGHT;
  return `<text x="120" y="${y}">${title}</text>
    <text x="600" y="${y}" text-anchor="end">${amountMinor.toLocaleString('en')}</text>`;
}

/** Returns a JPEG of a fictional shop's till receipt in won. */
export function drawShopReceipt({ title, expenseDate, amountMinor, items }, otherLines) {
  const lines = [...items, ...otherLines];
  const totalY = 340 + lines.length * ROW_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960"
      font-family="Courier New, monospace" font-size="28" fill="#2b2b2b">
    <rect width="720" height="960" fill="#b9a58c"/>
    <rect x="80" y="50" width="560" height="860" fill="#fbfaf6"/>
    <g text-anchor="middle">
      <text x="360" y="140" font-size="44" font-weight="bold">${title.toUpperCase()}</text>
      <text x="360" y="196">${expenseDate} 18:42</text>
      <text x="360" y="850">THANK YOU</text>
    </g>
    <path d="M120 236h480M120 ${totalY - 56}h480" stroke="#2b2b2b" stroke-dasharray="10 8"/>
    ${lines.map(drawRow).join('')}
    <g font-size="36" font-weight="bold">
      <text x="120" y="${totalY}">TOTAL</text>
      <text x="600" y="${totalY}" text-anchor="end">${amountMinor.toLocaleString('en')}</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
