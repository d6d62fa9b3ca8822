import { useTranslation } from 'react-i18next';

import { SearchableField } from './SearchableField';
import { getTimeZoneLabel, listTimeZoneOptions } from './timeZones';

export function TimeZoneField({ form }) {
  const { t, i18n } = useTranslation();
  return (
    <SearchableField
      form={form}
      name="timeZone"
      label={t('spaceForm.timeZone')}
      hint={t('spaceForm.timeZoneHint')}
      icon="earth"
      getValueLabel={(timeZone) => getTimeZoneLabel(timeZone, i18n.language)}
      listOptions={(timeZone) => listTimeZoneOptions(timeZone, i18n.language)}
    />
  );
}
