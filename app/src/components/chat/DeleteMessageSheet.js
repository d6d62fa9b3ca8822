import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useDeleteMessageMutation } from '../../queries/messages';
import { showSuccess } from '../../services/feedback';
import { MessageQuote } from './MessageQuote';

/** Open while it is mounted. */
export function DeleteMessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const deleteMutation = useDeleteMessageMutation(space.id);

  function deleteMessage() {
    deleteMutation.mutate(message.id, {
      onSuccess() {
        showSuccess(t('chat.deleted'));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="trash-can-outline"
      title={t('chat.deleteTitle')}
      message={t('chat.deleteWarning')}
      confirmLabel={t('chat.deleteMessage')}
      isBusy={deleteMutation.isPending}
      onConfirm={deleteMessage}
    >
      <MessageQuote message={message} />
    </ConfirmSheet>
  );
}
