import { timeZoneNameSchema, updateSpaceSchema } from '@hanjip/domain/schemas/spaceSchemas';
import { getSpaceAppearance } from '@hanjip/domain/spaceAppearance';
import { useTranslation } from 'react-i18next';

import { SpaceAppearanceField } from '../components/spaces/SpaceAppearance';
import {
  CurrencyField,
  parseRentSchedule,
  RentScheduleFields,
  SpaceNameField,
  TimeZoneField,
} from '../components/spaces/spaceFields';
import { RentDayChangeSheet } from '../components/tenancies/RentDayChangeSheet';
import { FormScreen } from '../components/ui';
import { SubmitButton, useCloseScreen, useRequestForm } from '../components/ui/form';
import { useConfirmation } from '../hooks/useConfirmation';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useUpdateSpaceMutation } from '../queries/spaces';
import { showSuccess } from '../services/feedback';

export function EditSpaceScreen() {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const { confirmation, requestConfirmation } = useConfirmation();
  const closeScreen = useCloseScreen();
  const mutation = useUpdateSpaceMutation(space.id);
  const isProperty = space.kind === 'property';
  const hasTenants = isProperty && activeMembers.some(({ role }) => role === 'tenant');

  const form = useRequestForm({
    defaultValues: {
      name: space.name,
      ...getSpaceAppearance(space),
      currency: space.currency,
      timeZone: space.timeZone,
      ...(isProperty && {
        rentDay: String(space.rentDay),
        reminderLeadDays: String(space.reminderLeadDays),
      }),
    },
    schema: updateSpaceSchema.extend({ timeZone: timeZoneNameSchema.optional() }),
    buildRequest: (values, parser) => ({ ...values, ...(isProperty && parseRentSchedule(parser)) }),
    async onSubmit(changes) {
      const movesDueDates = hasTenants && changes.rentDay !== space.rentDay;
      if (movesDueDates && !(await requestConfirmation(changes.rentDay))) return;
      await mutation.mutateAsync(changes);
      showSuccess(t('common.saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={t('spaceSettings.editDetails')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <SpaceNameField form={form} kind={space.kind} />
      <SpaceAppearanceField form={form} kind={space.kind} />
      <CurrencyField form={form} isLocked={space.isCurrencyLocked} />
      {isProperty && <RentScheduleFields form={form} />}
      <TimeZoneField form={form} />
      {confirmation && (
        <RentDayChangeSheet
          rentDay={confirmation.subject}
          onConfirm={confirmation.onConfirm}
          onClose={confirmation.onClose}
        />
      )}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
