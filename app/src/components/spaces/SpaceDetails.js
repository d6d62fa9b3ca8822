import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup, SectionHeader } from '../ui';
import { getTimeZoneLabel } from './timeZones';

export function SpaceDetails({ space }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isProperty = space.kind === 'property';
  const reminderText =
    space.reminderLeadDays === 0
      ? t('spaceSettings.reminderOnDueDate')
      : t('spaceSettings.reminderValue', { count: space.reminderLeadDays });

  return (
    <>
      <SectionHeader
        title={t('spaceSettings.details')}
        actionLabel={space.member.isManager ? t('common.edit') : undefined}
        onAction={() => navigation.navigate('EditSpace', { spaceId: space.id })}
      />
      <RowGroup>
        <DetailRow label={t('spaceSettings.name')} value={space.name} />
        <DetailRow label={t('spaceForm.currency')} value={space.currency} />
        {isProperty && (
          <DetailRow
            label={t('spaceForm.rentDay')}
            value={t('spaceSettings.rentDayValue', { day: space.rentDay })}
          />
        )}
        {isProperty && <DetailRow label={t('spaceForm.reminderLeadDays')} value={reminderText} />}
        <DetailRow
          label={t('spaceForm.timeZone')}
          value={getTimeZoneLabel(space.timeZone, i18n.language)}
        />
      </RowGroup>
    </>
  );
}
