import { SPACE_DEFAULTS } from '@hanjip/domain/schemas/spaceSchemas';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '../components/spaces/CurrencyField';
import { parseRentSchedule, RentScheduleFields } from '../components/spaces/RentScheduleFields';
import { SpaceAppearanceField } from '../components/spaces/SpaceAppearance';
import { SpaceNameField } from '../components/spaces/SpaceNameField';
import { TimeZoneField } from '../components/spaces/TimeZoneField';
import { useCreateSpaceForm } from '../components/spaces/useCreateSpaceForm';
import { Card, Checkbox, FormScreen } from '../components/ui';
import { FormField, SubmitButton } from '../components/ui/form';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';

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
      <SpaceAppearanceField form={form} kind="property" />
      <CurrencyField form={form} />
      <RentScheduleFields form={form} />
      <TimeZoneField form={form} />
      <AlreadySavedSheet {...alreadySavedProps} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
