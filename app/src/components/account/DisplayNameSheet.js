import { profileSchema } from '@hanjip/domain/schemas/profileSchemas';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../modals/Sheet';
import { useUpdateProfileMutation } from '../../queries/profile';
import { showSuccess } from '../../services/feedback';
import { useRequestForm } from '../ui/form';
import { SubmitButton } from '../ui/form/SubmitButton';
import { DisplayNameField } from './DisplayNameField';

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
