import { NATIVE_LANGUAGE_NAMES } from '@hanjip/domain/languages';
import { buildRentStatement, listStatementYears } from '@hanjip/domain/rentHistory';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import { useWording } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { Sheet } from '../../modals/Sheet';
import { showError } from '../../services/feedback';
import { MoveOutLines } from '../deposits/MoveOutLines';
import { Button, ChipGroup, DetailRow, RowGroup, SegmentedControl } from '../ui';
import { renderStatementHtml } from './renderStatementHtml';
import { buildMoveOutDocument, buildRentDocument } from './statementDocuments';

// ASCII punctuation, spaces and direction marks.
const UNSAFE_FILE_NAME_CHARACTERS = /(?:[^\w\u0080-\uffff]|[\u200e\u200f\u2066-\u2069])+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

function createFileName({ title, tenantName }) {
  const baseName = `${title} ${tenantName}`.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
  return `${[...baseName].slice(0, MAX_FILE_NAME_LENGTH).join('').replace(/^-|-$/g, '')}.pdf`;
}

/** Shares `buildDocument(language)` as a PDF, in the user's language or Korean. */
function SharePdfSheet({ title, buildDocument, onClose, children }) {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const ownLanguage = useLanguage();
  const [language, setLanguage] = useState(ownLanguage);

  async function sharePdf() {
    const statement = buildDocument(language);
    const file = { fileName: createFileName(statement), html: renderStatementHtml(statement) };
    await documents.sharePdfFile(file).catch(() => showError({ code: 'share_failed' }));
  }

  return (
    <Sheet isOpen onClose={onClose} title={title} subtitle={t('rentStatement.notTaxDocument')}>
      {children}
      {ownLanguage !== 'ko' && (
        <SegmentedControl
          label={t('settings.language')}
          options={[ownLanguage, 'ko'].map((value) => ({
            value,
            label: NATIVE_LANGUAGE_NAMES[value],
            language: value,
          }))}
          value={language}
          onChange={setLanguage}
        />
      )}
      <Button label={t('rentStatement.sharePdf')} icon="file-pdf-box" onPress={sharePdf} />
    </Sheet>
  );
}

export function RentStatementSheet({ account, onClose }) {
  const { t, formatYear, formatMoney } = useWording();
  const { currency } = account.space;
  const today = useSpaceDate(account.space);
  const years = listStatementYears(account, today);
  const [year, setYear] = useState(years[0]);
  const { chargedMinor, paidMinor } = buildRentStatement(account, year);
  const title = t('rentStatement.titleForYear', { year: formatYear(year) });

  return (
    <SharePdfSheet
      title={title}
      buildDocument={(language) => buildRentDocument({ account, year, today }, language)}
      onClose={onClose}
    >
      {years.length > 1 && (
        <ChipGroup
          isWrapping
          label={title}
          options={years.map((value) => ({ value, label: formatYear(value) }))}
          value={year}
          onChange={setYear}
        />
      )}
      <RowGroup variant="outlined">
        <DetailRow label={t('rentStatement.charges')} value={formatMoney(chargedMinor, currency)} />
        <DetailRow label={t('rentStatement.payments')} value={formatMoney(paidMinor, currency)} />
      </RowGroup>
    </SharePdfSheet>
  );
}

/** Takes the inputs of buildMoveOutDocument. `hasPreview` also shows the statement's lines. */
export function MoveOutStatementSheet({ hasPreview = false, onClose, ...inputs }) {
  const { t } = useTranslation();
  const today = useSpaceDate(inputs.space);
  return (
    <SharePdfSheet
      title={t('moveOut.title')}
      buildDocument={(language) => buildMoveOutDocument({ ...inputs, today }, language)}
      onClose={onClose}
    >
      {hasPreview && (
        <MoveOutLines
          figures={inputs.figures}
          currency={inputs.space.currency}
          variant="outlined"
        />
      )}
    </SharePdfSheet>
  );
}
