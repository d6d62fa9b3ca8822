import {
  createMaintenanceUpdateSchema,
  MAINTENANCE_STATUSES,
  MAX_MAINTENANCE_NOTE_LENGTH,
} from '@hanjip/domain/schemas/maintenanceSchemas';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { Sheet } from '../../modals/Sheet';
import { useCreateMaintenanceUpdateMutation } from '../../queries/maintenance';
import { showSuccess } from '../../services/feedback';
import { ChipGroup, Field } from '../ui';
import { FormField, FormTextField, SubmitButton, submitForm, useRequestForm } from '../ui/form';
import { MAINTENANCE_STATUS_APPEARANCES } from './MaintenanceSummary';

/** The form lives outside the sheet's content, so that closing the sheet keeps the draft. */
export function MaintenanceUpdateSheet({ request, isOpen, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  // This form outlives a save, so it needs a new id for each update.
  const updateIdRef = useRef(null);
  const updateMutation = useCreateMaintenanceUpdateMutation(space.id, request.id);
  const statusOptions = MAINTENANCE_STATUSES.map((status) => ({
    value: status,
    label: t(`maintenance.status.${status}`),
    icon: MAINTENANCE_STATUS_APPEARANCES[status].icon,
  }));

  const form = useRequestForm({
    // A null status leaves the request's status as it is.
    defaultValues: { status: null, note: '' },
    schema: createMaintenanceUpdateSchema,
    async onSubmit(update) {
      updateIdRef.current ??= randomUUID();
      await updateMutation.mutateAsync({ ...update, id: updateIdRef.current });
      showSuccess(t('maintenance.updated'));
      onClose();
      form.reset();
      updateIdRef.current = null;
    },
  });

  function listUpdateFields({ status, note }) {
    return [
      [t('maintenance.statusLabel'), status && t(`maintenance.status.${status}`)],
      [t('maintenance.noteLabel'), note],
    ];
  }

  function submitAsNewUpdate() {
    updateIdRef.current = null;
    submitForm(form);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('maintenance.update')}
      subtitle={request.title}
    >
      <FormField form={form} name="status">
        {({ value, onChange }) => (
          <Field label={t('maintenance.statusLabel')}>
            <ChipGroup
              isWrapping
              label={t('maintenance.statusLabel')}
              options={statusOptions}
              value={value ?? request.status}
              onChange={(status) => onChange(status === request.status ? null : status)}
            />
          </Field>
        )}
      </FormField>
      <FormTextField
        form={form}
        name="note"
        label={t('maintenance.noteLabel')}
        placeholder={t('maintenance.notePlaceholder')}
        maxLength={MAX_MAINTENANCE_NOTE_LENGTH}
        hasCounter
        multiline
      />
      <SubmitButton form={form} label={t('maintenance.saveUpdate')} />
      <AlreadySavedSheet
        mutation={updateMutation}
        listFields={listUpdateFields}
        actionLabel={t('maintenance.sendAsNewUpdate')}
        onAction={submitAsNewUpdate}
      />
    </Sheet>
  );
}
