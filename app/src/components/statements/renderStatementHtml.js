import { getTextDirection } from '@hanjip/domain/languages';

// The print engine uses the phone's own fonts, and falls back to one that has each script.
const STYLES = `
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: #1e293b; font: 13px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { padding-bottom: 12px; border-bottom: 3px solid #047857; }
  h1 { margin: 0; font-size: 26px; }
  .brand { color: #047857; font-size: 15px; font-weight: 800; }
  .header-rows { margin: 16px 0; }
  .header-rows td { padding: 2px 0; border: 0; }
  .header-rows td:first-child { width: 28%; color: #55647a; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 8px; border-bottom: 1px solid #e2e8f0; text-align: start; vertical-align: top; }
  th:first-child, td:first-child { padding-inline-start: 0; }
  th:last-child, td:last-child { padding-inline-end: 0; }
  th { border-bottom-color: #94a3b8; color: #55647a; font-size: 12px; }
  .date { white-space: nowrap; }
  .amount { text-align: end; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .detail, footer { color: #55647a; font-size: 11px; }
  .totals { width: 55%; margin-top: 12px; margin-inline-start: auto; break-inside: avoid; }
  .totals tr:last-child td { border: 0; font-size: 17px; font-weight: 700; }
  footer { margin-top: 24px; }
`;

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** `bdi` gives a user's text its own direction without reordering the text around it. */
function renderText(text) {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

/** A cell is a string, or `{ text, details }` with further lines in a smaller font. */
function renderCell(cell, tagName, kind) {
  const { text, details = [] } = typeof cell === 'string' ? { text: cell } : cell;
  const detailLines = details.map((detail) => `<div class="detail">${renderText(detail)}</div>`);
  return `<${tagName} class="${kind}">${renderText(text)}${detailLines.join('')}</${tagName}>`;
}

function renderRows(rows, kinds, tagName = 'td') {
  const renderCells = (cells) =>
    cells.map((cell, index) => renderCell(cell, tagName, kinds[index])).join('');
  return rows.map((cells) => `<tr>${renderCells(cells)}</tr>`).join('');
}

/**
 * Returns a statement as a printable HTML document without scripts or external resources. Every
 * string is escaped.
 *
 * @param headerRows `[label, value]` pairs above the table. `totals` are pairs below it.
 * @param columns `{ label, kind }`, where `kind` is date, text or amount.
 */
export function renderStatementHtml({ language, title, headerRows, columns, rows, totals, notes }) {
  const kinds = columns.map((column) => column.kind);
  return `<!DOCTYPE html>
<html lang="${language}" dir="${getTextDirection(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${STYLES}</style>
</head>
<body>
<header><div class="brand">Hanjip</div><h1>${escapeHtml(title)}</h1></header>
<table class="header-rows">${renderRows(headerRows, ['text', 'text'])}</table>
<table>
<thead>${renderRows([columns.map((column) => column.label)], kinds, 'th')}</thead>
<tbody>${renderRows(rows, kinds)}</tbody>
</table>
<table class="totals">${renderRows(totals, ['text', 'amount'])}</table>
<footer>${notes.map((note) => `<p>${escapeHtml(note)}</p>`).join('')}</footer>
</body>
</html>`;
}
