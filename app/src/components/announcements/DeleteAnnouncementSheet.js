import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useDeleteAnnouncementMutation } from '../../queries/announcements';
import { showSuccess } from '../../services/feedback';

/** Open while `announcementId` is not null. */
export function DeleteAnnouncementSheet({ spaceId, announcementId, onClose }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteAnnouncementMutation(spaceId);

  function deleteAnnouncement() {
    deleteMutation.mutate(announcementId, {
      onSuccess() {
        showSuccess(t('feed.deleted'));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={announcementId !== null}
      onClose={onClose}
      icon="trash-can-outline"
      title={t('feed.deleteTitle')}
      message={t('feed.deleteMessage')}
      confirmLabel={t('feed.deleteConfirm')}
      isBusy={deleteMutation.isPending}
      onConfirm={deleteAnnouncement}
    />
  );
}
