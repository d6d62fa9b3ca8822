import { TOTAL_BASIS_POINTS } from '@hanjip/domain/money';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';
import { SubmitButton } from '../ui/form';
import { useSplitPreview } from './useSplitPreview';

function SplitErrorBanner({ preview, currency }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { splitMode, amountMinor, participants, remainder, hasInputError } = preview;
  if (participants.length === 0) {
    return <Banner tone="danger" message={t('split.chooseParticipants')} />;
  }
  if (hasInputError) return <Banner tone="danger" message={t('split.fixShares')} />;

  const isPercent = splitMode === 'percent';
  const formatValue = (value) => (isPercent ? formatPercent(value) : formatMoney(value, currency));
  const total = formatValue(isPercent ? TOTAL_BASIS_POINTS : amountMinor);
  const values = { remainder: formatValue(Math.abs(remainder)) };
  return (
    <Banner
      tone="danger"
      message={t('split.mustTotal', { total })}
      trailing={remainder > 0 ? t('split.left', values) : t('split.over', values)}
    />
  );
}

/** The footer of a form with a SplitEditor: blocks saving, and says why, until the split adds up. */
export function SplitSubmitButton({ form, currency, label }) {
  const preview = useSplitPreview(form, currency);
  return (
    <>
      {!preview.isValid && <SplitErrorBanner preview={preview} currency={currency} />}
      <SubmitButton form={form} label={label} isDisabled={!preview.isValid} />
    </>
  );
}
