import { useTranslation } from 'react-i18next';

import { getTimeZoneCity, listTimeZoneOptions } from '../../utils/timeZones';
import { SearchableField } from './SearchableField';

export function TimeZoneField({ form }) {
  const { t } = useTranslation();
  return (
    <SearchableField
      form={form}
      name="timeZone"
      label={t('spaceForm.timeZone')}
      hint={t('spaceForm.timeZoneHint')}
      icon="earth"
      getValueLabel={getTimeZoneCity}
      listOptions={listTimeZoneOptions}
    />
  );
}
