import { createGuestSchema } from '@hanjip/domain/schemas/memberSchemas';
import { useTranslation } from 'react-i18next';

import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { Sheet } from '../../modals/Sheet';
import { useAddGuestMutation } from '../../queries/members';
import { showSuccess } from '../../services/feedback';
import { FormTextField, SubmitButton, submitForm, useCloseSheet, useRequestForm } from '../ui/form';

function GuestForm({ spaceId, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useAddGuestMutation(spaceId);
  const form = useRequestForm({
    defaultValues: { name: '' },
    schema: createGuestSchema,
    async onSubmit(request) {
      await mutation.mutateAsync(request);
      showSuccess(t('members.guestAdded', { name: request.name }));
      closeSheet();
    },
  });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('members.guestName')}
        icon="account-outline"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm(form)}
      />
      <SubmitButton form={form} label={t('common.add')} />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ name }) => [[t('members.guestName'), name]]}
        actionLabel={t('common.done')}
        onAction={onClose}
      />
    </>
  );
}

export function AddGuestSheet({ isOpen, onClose, spaceId }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('members.addGuest')}
      subtitle={t('members.addGuestHint')}
    >
      <GuestForm spaceId={spaceId} onClose={onClose} />
    </Sheet>
  );
}
