import {
  createAnnouncementSchema,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@hanjip/domain/schemas/announcementSchemas';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen } from '../components/ui';
import { FormTextField, SubmitButton, useCloseScreen, useRequestForm } from '../components/ui/form';
import { AlreadySavedSheet } from '../modals/AlreadySavedSheet';
import { DiscardGuard } from '../modals/DiscardGuard';
import {
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
} from '../queries/announcements';
import { showSuccess } from '../services/feedback';

/** Edits `route.params.announcement`, or posts a new one without it. */
export function AnnouncementFormScreen({ route }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { spaceId, announcement } = route.params;
  const createMutation = useCreateAnnouncementMutation(spaceId);
  const updateMutation = useUpdateAnnouncementMutation(spaceId);

  const form = useRequestForm({
    defaultValues: { body: announcement?.body ?? '' },
    schema: createAnnouncementSchema,
    async onSubmit(request) {
      if (announcement) await updateMutation.mutateAsync({ ...request, id: announcement.id });
      else await createMutation.mutateAsync(request);
      showSuccess(announcement ? t('common.saved') : t('feed.posted'));
      closeScreen();
    },
  });

  return (
    <FormScreen
      title={announcement ? t('feed.editTitle') : t('feed.compose')}
      footer={<SubmitButton form={form} label={announcement ? t('common.save') : t('feed.post')} />}
    >
      <FormTextField
        form={form}
        name="body"
        label={t('feed.announcement')}
        placeholder={t('feed.placeholder')}
        maxLength={MAX_ANNOUNCEMENT_LENGTH}
        hasCounter
        multiline
        autoFocus
      />
      <Banner
        icon={announcement ? 'pencil-outline' : 'bell-outline'}
        message={announcement ? t('feed.editNotice') : t('feed.postNotice')}
      />
      <AlreadySavedSheet
        mutation={createMutation}
        listFields={({ body }) => [[t('feed.announcement'), body]]}
        actionLabel={t('common.done')}
        onAction={() => closeScreen()}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
