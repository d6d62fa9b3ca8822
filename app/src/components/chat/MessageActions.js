import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useInstantLabel } from '../../hooks/useDateLabel';
import { ActionSheet } from '../../modals/ActionSheet';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import { useBlockAuthorMutation } from '../../queries/moderation';
import { copyToClipboard } from '../../services/clipboard';
import { showSuccess } from '../../services/feedback';
import { removeOutgoingMessage } from '../../stores/outgoingMessageStore';
import { DeleteMessageSheet } from './DeleteMessageSheet';
import { MessageQuote } from './MessageQuote';
import { ReportMessageSheet } from './ReportMessageSheet';

function BlockAuthorSheet({ message, onClose }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const blockMutation = useBlockAuthorMutation(space.id);
  const name = getMemberName(message.authorMemberId);

  function blockAuthor() {
    blockMutation.mutate(message, {
      onSuccess() {
        showSuccess(t('chat.block.blocked', { name }));
        onClose();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="account-cancel-outline"
      title={t('chat.block.confirmTitle', { name })}
      message={t('chat.block.warning')}
      confirmLabel={t('chat.block.confirm')}
      isBusy={blockMutation.isPending}
      onConfirm={blockAuthor}
    />
  );
}

function createCopyAction(t, message) {
  return {
    label: t('common.copy'),
    icon: 'content-copy',
    onPress: () => copyToClipboard(message.body),
  };
}

function FailedMessageMenu({ message, onClose, onRetry }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('chat.notSentTitle')}
      actions={[
        { label: t('chat.sendAgain'), icon: 'refresh', onPress: () => onRetry(message) },
        createCopyAction(t, message),
        {
          label: t('chat.deleteMessage'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => removeOutgoingMessage(message.id),
        },
      ]}
    >
      <MessageQuote message={message} />
    </ActionSheet>
  );
}

/** Calls `onChoose` with 'report', 'block' or 'delete'. */
function MessageMenu({ message, onClose, onChoose }) {
  const { t } = useTranslation();
  const { ownMember, getMemberLabel, getMemberName } = useCurrentSpace();
  const getInstantLabel = useInstantLabel();
  const isOwn = message.authorMemberId === ownMember.id;
  const canDelete = message.delivery !== 'sending' && (isOwn || ownMember.isManager);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={getMemberLabel(message.authorMemberId)}
      subtitle={getInstantLabel(message.createdAt)}
      actions={[
        createCopyAction(t, message),
        !isOwn && {
          label: t('chat.report.action'),
          icon: 'flag-outline',
          tone: 'warning',
          onPress: () => onChoose('report'),
        },
        !isOwn && {
          label: t('chat.block.action', { name: getMemberName(message.authorMemberId) }),
          icon: 'account-cancel-outline',
          tone: 'neutral',
          onPress: () => onChoose('block'),
        },
        canDelete && {
          label: t('chat.deleteForEveryone'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => onChoose('delete'),
        },
      ]}
    >
      <MessageQuote message={message} />
    </ActionSheet>
  );
}

/** The menu of `message`, which is open unless that is null, and the sheets that it leads to. */
export function MessageActions({ message, onClose, onRetry }) {
  const [choice, setChoice] = useState(null);
  const sheetProps = { message: choice?.message, onClose: () => setChoice(null) };
  const isFailed = message?.delivery === 'failed';

  return (
    <>
      {isFailed && <FailedMessageMenu message={message} onClose={onClose} onRetry={onRetry} />}
      {message && !isFailed && (
        <MessageMenu
          message={message}
          onClose={onClose}
          onChoose={(action) => setChoice({ action, message })}
        />
      )}
      {choice?.action === 'report' && <ReportMessageSheet {...sheetProps} />}
      {choice?.action === 'block' && <BlockAuthorSheet {...sheetProps} />}
      {choice?.action === 'delete' && <DeleteMessageSheet {...sheetProps} />}
    </>
  );
}
