import { createGuestSchema } from '@hanjip/domain/schemas/memberSchemas';
import { useTranslation } from 'react-i18next';

import { FormTextField, SubmitButton, useCloseSheet } from '../components/form';
import { useClientId } from '../hooks/useClientId';
import { useRequestForm } from '../hooks/useRequestForm';
import { useAddGuestMutation } from '../queries/members';
import { showSuccess } from '../services/feedback';
import { submitForm } from '../utils/submitForm';
import { Sheet } from './Sheet';

function GuestForm({ spaceId, onClose }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet(onClose);
  const id = useClientId();
  const mutation = useAddGuestMutation(spaceId);
  const form = useRequestForm({
    defaultValues: { name: '' },
    schema: createGuestSchema,
    buildRequest: (values) => ({ ...values, id }),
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
