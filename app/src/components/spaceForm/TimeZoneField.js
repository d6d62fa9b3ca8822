import { useTranslation } from 'react-i18next';

import { getTimeZoneLabel, listTimeZoneOptions } from '../../utils/timeZones';
import { SearchableField } from './SearchableField';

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
