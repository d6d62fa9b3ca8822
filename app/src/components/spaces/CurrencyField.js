import { useTranslation } from 'react-i18next';

import { getCurrencyName, listCurrencyOptions } from './currencyOptions';
import { SearchableField } from './SearchableField';

export function CurrencyField({ form, isLocked = false }) {
  const { t, i18n } = useTranslation();
  return (
    <SearchableField
      form={form}
      name="currency"
      label={t('spaceForm.currency')}
      icon="cash-multiple"
      getValueLabel={(currency) => `${currency} · ${getCurrencyName(currency, i18n.language)}`}
      listOptions={() => listCurrencyOptions(i18n.language)}
      isDisabled={isLocked}
      hasChevron={!isLocked}
      hint={isLocked ? t('spaceForm.currencyLocked') : undefined}
    />
  );
}
