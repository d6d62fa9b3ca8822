import { isGuest } from '@hanjip/domain/members';
import { createGuestSchema } from '@hanjip/domain/schemas/memberSchemas';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { Sheet } from '../../modals/Sheet';
import { useAddGuestMutation, useUpdateMemberMutation } from '../../queries/members';
import { showSuccess } from '../../services/feedback';
import { FormTextField, SubmitButton, submitForm, useCloseSheet, useRequestForm } from '../ui/form';
import { useDuplicateNameCheck } from './useDuplicateNameCheck';

/** Submits `{ id, name }` for an existing `member`, or for a new one if that is omitted. */
function MemberNameForm({ member, label, submitLabel, onSubmit }) {
  const { activeMembers } = useCurrentSpace();
  const { confirmNames, duplicateNameSheet } = useDuplicateNameCheck();
  const form = useRequestForm({
    defaultValues: { name: member?.name ?? '' },
    schema: createGuestSchema,
    buildRequest: ({ name }) => (member ? { id: member.id, name } : { name }),
    async onSubmit(request) {
      // After a lost response, the member that this form added is already in the list.
      const otherNames = activeMembers
        .filter(({ id }) => id !== request.id)
        .map(({ name }) => name);
      if (await confirmNames([request.name], otherNames)) await onSubmit(request);
    },
  });

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={label}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm(form)}
      />
      <SubmitButton form={form} label={submitLabel} />
      {duplicateNameSheet}
    </>
  );
}

export function AddGuestSheet({ onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useAddGuestMutation(space.id);
  const closeSheet = useCloseSheet(onClose);
  const label = t('members.guestName');

  async function addGuest(request) {
    await mutation.mutateAsync(request);
    showSuccess(t('members.guestAdded', { name: request.name }));
    closeSheet();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('members.addGuest')}
      subtitle={t('members.addGuestHint')}
    >
      <MemberNameForm label={label} submitLabel={t('common.add')} onSubmit={addGuest} />
      <AlreadySavedSheet
        mutation={mutation}
        listFields={({ name }) => [[label, name]]}
        actionLabel={t('common.done')}
        onAction={onClose}
      />
    </Sheet>
  );
}

export function RenameMemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const closeSheet = useCloseSheet(onClose);
  const mutation = useUpdateMemberMutation(space.id, member.id);

  async function renameMember({ name }) {
    await mutation.mutateAsync({ name });
    showSuccess(t('common.saved'));
    closeSheet();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('members.rename')}>
      <MemberNameForm
        member={member}
        label={isGuest(member) ? t('members.guestName') : t('members.tenantName')}
        submitLabel={t('common.save')}
        onSubmit={renameMember}
      />
    </Sheet>
  );
}
