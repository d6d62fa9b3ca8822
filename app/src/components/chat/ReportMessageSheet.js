import { REPORT_REASONS } from '@hanjip/domain/schemas/messageSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Sheet } from '../../modals/Sheet';
import { useReportMessageMutation } from '../../queries/moderation';
import { showSuccess } from '../../services/feedback';
import { Button, RadioOption, Text } from '../ui';
import { MessageQuote } from './MessageQuote';

/** Open while it is mounted. */
export function ReportMessageSheet({ message, onClose }) {
  const { t } = useTranslation();
  const { space, activeMembers, ownMember } = useCurrentSpace();
  const reportMutation = useReportMessageMutation(space.id, message.id);
  const [reason, setReason] = useState(null);
  const reachesManager = activeMembers.some(
    ({ id, isManager }) => isManager && id !== ownMember.id && id !== message.authorMemberId,
  );

  function sendReport() {
    reportMutation.mutate(
      { reason },
      {
        onSuccess() {
          showSuccess(t('chat.report.sent'));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('chat.report.action')}>
      <MessageQuote message={message} />
      <View role="radiogroup" aria-label={t('chat.report.reasonLabel')}>
        <Text variant="labelStrong">{t('chat.report.reasonLabel')}</Text>
        {REPORT_REASONS.map((option) => (
          <RadioOption
            key={option}
            label={t(`chat.report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {reachesManager ? t('chat.report.notice') : t('chat.report.operatorOnlyNotice')}
      </Text>
      <Button
        variant="danger"
        label={t('chat.report.send')}
        isDisabled={reason === null}
        isBusy={reportMutation.isPending}
        onPress={sendReport}
      />
    </Sheet>
  );
}
