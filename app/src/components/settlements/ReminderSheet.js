import { createFormatters } from '@hanjip/domain/formatting';
import { getTextDirection } from '@hanjip/domain/languages';
import { hasAccount } from '@hanjip/domain/members';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../config/i18n';
import { sizes, spacing } from '../../config/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { Sheet } from '../../modals/Sheet';
import { useIsRemindedToday, useSendReminderMutation } from '../../queries/reminders';
import { playSuccessHaptic, showError } from '../../services/feedback';
import { LanguageGrid } from '../account/profileFields';
import { MemberAvatar } from '../members/MemberAvatar';
import { Banner, Button, Card, Divider, Field, Text } from '../ui';

/** The account number has a line of its own, so that it is copied without direction marks. */
function listAccountLines(t, bankDetails) {
  if (!bankDetails) return [];
  const { bankName, accountHolder, accountNumber } = bankDetails;
  return [t('bankDetails.bankAndHolder', { bankName, accountHolder }), accountNumber];
}

function listMessageLines(currentSpace, language, reminder) {
  const { space, getMemberName } = currentSpace;
  const { kind, debtorMemberId, amountMinor, transfers } = reminder;
  const t = i18n.getFixedT(language);
  const formatAmount = (minor) => createFormatters(language).formatMoney(minor, space.currency);

  return [
    t(`reminders.messages.${kind}`, {
      name: getMemberName(debtorMemberId),
      amount: formatAmount(amountMinor),
      spaceName: space.name,
    }),
    ...(kind === 'rent' ? listAccountLines(t, space.bankDetails) : []),
    ...transfers.flatMap((transfer) => [
      t('reminders.transferLine', {
        amount: formatAmount(transfer.amountMinor),
        receiver: getMemberName(transfer.toMemberId),
      }),
      ...listAccountLines(t, transfer.receiverBankDetails),
    ]),
  ];
}

function NotificationSection({ kind, debtorMemberId }) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const [id] = useState(() => randomUUID());
  const mutation = useSendReminderMutation(space.id);
  const isRemindedToday = useIsRemindedToday(space, debtorMemberId);
  const sentMessage = t('reminders.sent', { name: getMemberName(debtorMemberId) });
  useAnnouncement(mutation.isSuccess && sentMessage);

  function renderAction() {
    if (mutation.isSuccess) {
      return (
        <Banner tone="success" icon="check-circle" message={sentMessage} style={styles.result} />
      );
    }
    if (isRemindedToday || mutation.error?.code === 'reminder_already_sent') {
      const message = t('errors.reminder_already_sent');
      return <Banner icon="bell-check-outline" message={message} style={styles.result} />;
    }
    return (
      <Button
        label={t('reminders.notify')}
        icon="bell-ring-outline"
        isBusy={mutation.isPending}
        onPress={() =>
          mutation.mutate({ id, debtorMemberId, kind }, { onSuccess: playSuccessHaptic })
        }
      />
    );
  }

  return (
    <View style={styles.section}>
      {renderAction()}
      <Text variant="caption" color="textSecondary" align="center">
        {t('reminders.notifyHint')}
      </Text>
    </View>
  );
}

function MessageSection({ reminder, buttonVariant }) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const [language, setLanguage] = useState(useLanguage());
  const message = listMessageLines(useCurrentSpace(), language, reminder).join('\n');

  // The preview comes first: its height varies by language, and the sheet grows upwards.
  return (
    <>
      <Card variant="tinted">
        <Text variant="label" language={language} writingDirection={getTextDirection(language)}>
          {message}
        </Text>
      </Card>
      <Field label={t('reminders.language')}>
        <LanguageGrid label={t('reminders.language')} value={language} onChange={setLanguage} />
      </Field>
      <Button
        label={t('reminders.share')}
        icon="share-variant-outline"
        variant={buttonVariant}
        onPress={() => sharing.shareText(message).catch(showError)}
      />
    </>
  );
}

/**
 * Reminds a debtor of `amountMinor`, by notification or by shared text. `kind` is 'balance' or
 * 'rent'. The text names the rent account, or each of the debtor's `transfers` with its account.
 */
export function ReminderSheet({ kind, debtorMemberId, amountMinor, transfers = [], onClose }) {
  const { t } = useTranslation();
  const { space, getMember, getMemberName } = useCurrentSpace();
  const { formatMoney } = useFormatters();
  const debtor = getMember(debtorMemberId);
  const canNotify = Boolean(debtor) && hasAccount(debtor) && !debtor.leftAt;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reminders.title', { name: getMemberName(debtorMemberId) })}
      subtitle={t(`reminders.subtitles.${kind}`, {
        amount: formatMoney(amountMinor, space.currency),
      })}
      headerAction={<MemberAvatar member={debtor} size={48} />}
    >
      {canNotify ? (
        <>
          <NotificationSection kind={kind} debtorMemberId={debtorMemberId} />
          <Divider />
        </>
      ) : (
        <Banner icon="message-text-outline" message={t('errors.reminder_account_required')} />
      )}
      <MessageSection
        reminder={{ kind, debtorMemberId, amountMinor, transfers }}
        buttonVariant={canNotify ? 'secondary' : 'primary'}
      />
    </Sheet>
  );
}

/** A Button that reads "Reminded" once the user has notified `debtorMemberId` today. */
export function RemindButton({
  debtorMemberId,
  variant,
  remindedVariant = variant,
  isCacheOnly,
  ...props
}) {
  const { t } = useTranslation();
  const { space, getMemberName } = useCurrentSpace();
  const isReminded = useIsRemindedToday(space, debtorMemberId, { isCacheOnly });
  const name = getMemberName(debtorMemberId);

  return (
    <Button
      label={isReminded ? t('reminders.reminded') : t('reminders.remind')}
      aria-label={t(isReminded ? 'reminders.remindedName' : 'reminders.title', { name })}
      variant={isReminded ? remindedVariant : variant}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  result: { minHeight: sizes.control },
});
