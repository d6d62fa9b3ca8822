import {
  createMaintenanceRequestSchema,
  MAX_MAINTENANCE_DESCRIPTION_LENGTH,
  MAX_MAINTENANCE_TITLE_LENGTH,
} from '@hanjip/domain/schemas/maintenanceSchemas';
import { StackActions } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MaintenancePhotosField } from '../components/maintenance/MaintenancePhotosField';
import { usePhotoForm } from '../components/photos/usePhotoForm';
import { Banner, FormScreen, ProgressBar } from '../components/ui';
import { FormField, FormTextField, SubmitButton, useCloseScreen } from '../components/ui/form';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import { useCreateMaintenanceRequestMutation } from '../queries/maintenance';
import { showSuccess } from '../services/feedback';

export function MaintenanceFormScreen({ route }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { spaceId } = route.params;
  const descriptionRef = useRef(null);
  const createMutation = useCreateMaintenanceRequestMutation(spaceId);
  const isUploading = createMutation.isPending && createMutation.variables.photos.length > 0;

  function openRequest({ id: requestId }) {
    closeScreen({ nextAction: StackActions.replace('MaintenanceDetail', { spaceId, requestId }) });
  }

  const { form, pickPhotos } = usePhotoForm({
    defaultValues: { title: '', description: '', photos: [] },
    addPhotos: (values, photos) => ({ photos: [...values.photos, ...photos] }),
    schema: createMaintenanceRequestSchema,
    async onSubmit(request) {
      await createMutation.mutateAsync({ ...request, photos: form.getFieldValue('photos') });
      showSuccess(t('maintenance.sent'));
      openRequest(request);
    },
  });

  return (
    <FormScreen
      title={t('maintenance.report')}
      footer={
        <>
          {isUploading && (
            <ProgressBar progress={createMutation.progress} label={t('maintenance.uploading')} />
          )}
          <SubmitButton form={form} label={t('maintenance.send')} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="title"
        label={t('maintenance.titleLabel')}
        placeholder={t('maintenance.titlePlaceholder')}
        maxLength={MAX_MAINTENANCE_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current.focus()}
      />
      <FormTextField
        ref={descriptionRef}
        form={form}
        name="description"
        label={t('maintenance.descriptionLabel')}
        placeholder={t('maintenance.descriptionPlaceholder')}
        maxLength={MAX_MAINTENANCE_DESCRIPTION_LENGTH}
        hasCounter
        multiline
      />
      <FormField form={form} name="photos">
        {({ value, onChange }) => (
          <MaintenancePhotosField
            photos={value}
            pickPhotos={pickPhotos}
            onChange={onChange}
            isDisabled={createMutation.isPending}
          />
        )}
      </FormField>
      <Banner tone="neutral" icon="lock-outline" message={t('maintenance.privacyNotice')} />
      <AlreadySavedSheet
        mutation={createMutation}
        listFields={({ title, description }) => [
          [t('maintenance.titleLabel'), title],
          [t('maintenance.descriptionLabel'), description],
        ]}
        onAction={openRequest}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
