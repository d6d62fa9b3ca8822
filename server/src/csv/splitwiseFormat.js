import { MAX_SETTLEMENT_NOTE_LENGTH } from '@hanjip/domain/schemas/settlementSchemas';

// The vocabulary of a Splitwise export, which the import reads and the export writes. Its columns
// are HEADER_LABELS and then one per person, whose cell is what they paid minus what they owe.

export const HEADER_LABELS = ['Date', 'Description', 'Category', 'Cost', 'Currency'];
export const PAYMENT_LABEL = 'Payment';
export const TOTAL_LABEL = 'Total balance';

const FORMER_MEMBER_LABEL = 'Former member';

// Labels follow the exporting account's language. An unknown one changes no balance: a payment
// then becomes an expense with the same effect, and a category becomes 'other'.
const PAYMENT_CATEGORY = /^(payment|pago|zahlung|paiement|pagamento|betaling)$/i;
// The format has no column for a settlement's note, so it ends the description.
const NOTE_PREFIX = ' (Note: ';
const REMOVED_SUFFIX =
  / [(（](removed|eliminado|entfernt|supprimé|rimosso|removido|verwijderd)[)）]$/i;

/** The export writes the first label of each category. */
const LABELS_BY_CATEGORY = {
  'rent-other': ['Rent', 'Mortgage', 'Alquiler', 'Hipoteca', 'Miete'],
  utilities: [
    ...['Utilities', 'Electricity', 'Heat/gas', 'Water', 'Trash', 'TV/Phone/Internet'],
    ...['Electricidad', 'Calefacción', 'Agua', 'Basura', 'Strom', 'Heizung/Gas', 'Wasser'],
  ],
  groceries: ['Groceries', 'Alimentos', 'Lebensmittel'],
  household: [
    ...['Household supplies', 'Furniture', 'Cleaning', 'Maintenance', 'Electronics'],
    ...['Muebles', 'Limpieza', 'Mantenimiento', 'Möbel', 'Reinigung'],
  ],
  dining: ['Dining out', 'Liquor', 'Restaurantes', 'Restaurant'],
  transport: [
    'Transportation',
    'Bus/train',
    'Taxi',
    'Car',
    'Gas/fuel',
    'Parking',
    'Plane',
    'Bicycle',
  ],
  lodging: ['Hotel'],
  leisure: ['Entertainment', 'Games', 'Movies', 'Music', 'Sports'],
  other: ['General'],
};

const CATEGORY_BY_LABEL = new Map(
  Object.entries(LABELS_BY_CATEGORY).flatMap(([category, labels]) =>
    labels.map((label) => [normalizeText(label), category]),
  ),
);

/** Returns the form in which two names, titles or labels are compared. */
export function normalizeText(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Returns `text` on one line and at most `maxLength` long, without half of a surrogate pair. */
export function truncateText(text, maxLength) {
  return text
    .replace(/\s+/g, ' ')
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function parseCategory(label) {
  return CATEGORY_BY_LABEL.get(normalizeText(label)) ?? 'other';
}

export function getCategoryLabel(category) {
  return LABELS_BY_CATEGORY[category][0];
}

export function isPaymentLabel(label) {
  return PAYMENT_CATEGORY.test(label);
}

/** A row that changes no net names its payers with +0, which any other reader takes for 0. */
export function formatPayerMark(zeroText) {
  return `+${zeroText}`;
}

export function isPayerMark(cell) {
  return /^\+0([.,]0+)?$/.test(cell);
}

export function formatSettlementDescription({ senderLabel, receiverLabel, note }) {
  return `${senderLabel} paid ${receiverLabel}${note ? `${NOTE_PREFIX}${note})` : ''}`;
}

/** Returns the note in a result of formatSettlementDescription, or null. */
export function parseSettlementNote(description) {
  const prefixIndex = description.indexOf(NOTE_PREFIX);
  if (prefixIndex === -1 || !description.endsWith(')')) return null;
  const note = description.slice(prefixIndex + NOTE_PREFIX.length, -1);
  return truncateText(note, MAX_SETTLEMENT_NOTE_LENGTH) || null;
}

export function getMemberColumnLabel({ name, leftAt }) {
  return `${name ?? FORMER_MEMBER_LABEL}${leftAt ? ' (removed)' : ''}`;
}

export function hasRemovedSuffix(label) {
  return REMOVED_SUFFIX.test(label.normalize('NFC'));
}

export function stripRemovedSuffix(label) {
  return label.normalize('NFC').replace(REMOVED_SUFFIX, '');
}
