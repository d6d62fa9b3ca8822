import { SPACE_DEFAULTS } from '@hanjip/domain/schemas/spaceSchemas';
import { useTranslation } from 'react-i18next';

import { GuestNamesField } from '../components/spaces/GuestNamesField';
import { SpaceAppearanceField } from '../components/spaces/SpaceAppearance';
import {
  CurrencyField,
  parseRentSchedule,
  RentScheduleFields,
  SpaceNameField,
  TimeZoneField,
} from '../components/spaces/spaceFields';
import { useCreateSpaceForm } from '../components/spaces/useCreateSpaceForm';
import { Card, Checkbox, FormScreen } from '../components/ui';
import { FormField, SubmitButton } from '../components/ui/form';

function ResidentField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField form={form} name="isResident">
      {({ value, onChange }) => (
        <Card variant="tinted">
          <Checkbox
            isChecked={value}
            onChange={onChange}
            label={t('spaceForm.isResident')}
            description={t('spaceForm.isResidentHint')}
          />
        </Card>
      )}
    </FormField>
  );
}

export function CreatePropertyScreen() {
  const { t } = useTranslation();
  const { form, sheets } = useCreateSpaceForm({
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
      <SpaceAppearanceField form={form} kind="property" />
      <CurrencyField form={form} />
      <RentScheduleFields form={form} />
      <TimeZoneField form={form} />
      <GuestNamesField form={form} hint={t('spaceForm.propertyGuestsHint')} />
      {sheets}
    </FormScreen>
  );
}
