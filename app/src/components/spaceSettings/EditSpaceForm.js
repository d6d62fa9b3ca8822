import { updateSpaceSchema } from '@hanjip/domain/schemas/spaceSchemas';
import { useTranslation } from 'react-i18next';

import { useUpdateSpaceMutation } from '../../queries/spaces';
import { showSuccess } from '../../services/feedback';
import { DiscardGuard, SubmitButton, useCloseScreen, useRequestForm } from '../form';
import { CurrencyField } from '../spaceForm/CurrencyField';
import { parseRentSchedule, RentScheduleFields } from '../spaceForm/RentScheduleFields';
import { SpaceNameField } from '../spaceForm/SpaceNameField';
import { TimeZoneField } from '../spaceForm/TimeZoneField';
import { FormScreen } from '../ui';

export function EditSpaceForm({ space }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const mutation = useUpdateSpaceMutation(space.id);
  const isProperty = space.kind === 'property';

  const form = useRequestForm({
    defaultValues: {
      name: space.name,
      currency: space.currency,
      timeZone: space.timeZone,
      ...(isProperty && {
        rentDay: String(space.rentDay),
        reminderLeadDays: String(space.reminderLeadDays),
      }),
    },
    schema: updateSpaceSchema,
    buildRequest: (values, parser) => ({ ...values, ...(isProperty && parseRentSchedule(parser)) }),
    async onSubmit(changes) {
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
      <CurrencyField form={form} isLocked={space.isCurrencyLocked} />
      {isProperty && <RentScheduleFields form={form} />}
      <TimeZoneField form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
