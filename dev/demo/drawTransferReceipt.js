import { createFormatters } from '@hanjip/domain/formatting';
import sharp from 'sharp';

const ROW_HEIGHT = 72;
const { formatMoney, formatFullDate } = createFormatters('en');

function drawRow([label, value], index) {
  const y = 560 + index * ROW_HEIGHT;
  return `<text x="64" y="${y}" font-size="26" fill="#7a8494">${label}</text>
    <text x="656" y="${y}" font-size="26" fill="#1b2330" text-anchor="end">${value}</text>`;
}

/** Returns a JPEG of a fictional banking app's transfer confirmation. */
export function drawTransferReceipt({ senderName, bankDetails, charge, date, time, isBlurred }) {
  const rows = [
    ['From', senderName],
    ['Bank', bankDetails.bankName],
    ['Account', bankDetails.accountNumber],
    ['Date', `${formatFullDate(date)} ${time}`],
    ['Memo', `Rent ${charge.period}`],
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1040"
      font-family="Helvetica, Arial, sans-serif">
    <rect width="720" height="1040" fill="#fff"/>
    <rect width="720" height="104" fill="#1f4fd1"/>
    <text x="48" y="64" font-size="32" font-weight="bold" fill="#fff">Namsan Bank</text>
    <circle cx="360" cy="204" r="48" fill="#1f4fd1"/>
    <path d="M337 205l17 17 30-34" fill="none" stroke="#fff" stroke-width="9"
      stroke-linecap="round" stroke-linejoin="round"/>
    <g text-anchor="middle" fill="#1b2330">
      <text x="360" y="312" font-size="30">Transfer complete</text>
      <text x="360" y="392" font-size="64" font-weight="bold">${formatMoney(charge.amountMinor, 'KRW')}</text>
      <text x="360" y="444" font-size="26" fill="#7a8494">to ${bankDetails.accountHolder}</text>
    </g>
    <rect x="36" y="496" width="648" height="396" rx="24" fill="#f3f5f9"/>
    ${rows.map(drawRow).join('')}
    <rect x="36" y="924" width="648" height="84" rx="20" fill="#1f4fd1"/>
    <text x="360" y="977" font-size="30" font-weight="bold" fill="#fff" text-anchor="middle">Done</text>
  </svg>`;
  return sharp(Buffer.from(svg))
    .blur(isBlurred ? 14 : false)
    .jpeg()
    .toBuffer();
}
