import { profileSchema } from '@hanjip/domain/schemas/profileSchemas';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../components/account/DisplayNameField';
import { useRequestForm } from '../components/form';
import { SubmitButton } from '../components/form/SubmitButton';
import { useUpdateProfileMutation } from '../queries/profile';
import { showSuccess } from '../services/feedback';
import { Sheet } from './Sheet';

const displayNameSchema = profileSchema.pick({ displayName: true });

function DisplayNameForm({ displayName, onSaved }) {
  const { t } = useTranslation();
  const updateProfileMutation = useUpdateProfileMutation();
  const form = useRequestForm({
    defaultValues: { displayName },
    schema: displayNameSchema,
    async onSubmit(change) {
      await updateProfileMutation.mutateAsync(change);
      showSuccess(t('settings.nameSaved'));
      onSaved();
    },
  });

  return (
    <>
      <DisplayNameField form={form} />
      <SubmitButton form={form} label={t('common.save')} />
    </>
  );
}

export function DisplayNameSheet({ isOpen, onClose, displayName }) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('settings.editName')}>
      <DisplayNameForm displayName={displayName} onSaved={onClose} />
    </Sheet>
  );
}
