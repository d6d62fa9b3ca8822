import { SPACE_DEFAULTS } from '@hanjip/domain/schemas/spaceSchemas';
import { useTranslation } from 'react-i18next';

import { AlreadySavedSheet, DiscardGuard, SubmitButton } from '../components/form';
import { CurrencyField } from '../components/spaceForm/CurrencyField';
import { parseRentSchedule, RentScheduleFields } from '../components/spaceForm/RentScheduleFields';
import { ResidentField } from '../components/spaceForm/ResidentField';
import { SpaceNameField } from '../components/spaceForm/SpaceNameField';
import { TimeZoneField } from '../components/spaceForm/TimeZoneField';
import { FormScreen } from '../components/ui';
import { useCreateSpaceForm } from '../hooks/useCreateSpaceForm';

export function CreatePropertyScreen() {
  const { t } = useTranslation();
  const { form, alreadySavedProps } = useCreateSpaceForm({
    kind: 'property',
    defaultValues: {
      isResident: false,
      rentDay: String(SPACE_DEFAULTS.rentDay),
      reminderLeadDays: String(SPACE_DEFAULTS.reminderLeadDays),
    },
    parseFields: parseRentSchedule,
  });

  return (
    <FormScreen
      title={t('spaceForm.createPropertyTitle')}
      footer={<SubmitButton form={form} label={t('spaceForm.createProperty')} />}
    >
      <SpaceNameField form={form} kind="property" autoFocus />
      <ResidentField form={form} />
      <CurrencyField form={form} />
      <RentScheduleFields form={form} />
      <TimeZoneField form={form} />
      <AlreadySavedSheet {...alreadySavedProps} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
