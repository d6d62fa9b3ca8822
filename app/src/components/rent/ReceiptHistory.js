import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { getDeviceDate } from '../../utils/deviceDate';
import { Amount, Card, CardHeading, IconTile, ListRow, RowGroup, SectionHeader, Text } from '../ui';
import { ReceiptPhoto } from './ReceiptPhoto';
import { getRejectReasonText } from './rentLabels';

function RejectionCaption({ receipt }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  const { formatDate } = useFormatters();
  if (receipt.decision !== 'rejected') return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('receipts.rejectedBy', {
        name: getMemberName(receipt.decidedByMemberId),
        date: formatDate(getDeviceDate(receipt.decidedAt)),
      })}
    </Text>
  );
}

function EarlierReceiptRow({ receipt }) {
  const { t } = useTranslation();
  const time = useFormatters().formatDateTime(receipt.uploadedAt);
  const isRejected = receipt.decision === 'rejected';
  const outcome = receipt.decision === 'verified' ? t('receipts.verified') : t('receipts.replaced');

  return (
    <ListRow
      isLeadingRequired
      leading={
        <ReceiptPhoto
          receipt={receipt}
          label={t('receipts.photoSentAt', { time })}
          style={styles.thumbnail}
        />
      }
      title={t('receipts.sentAt', { time })}
      subtitle={
        <Text variant="caption" color={isRejected ? 'danger' : 'textSecondary'}>
          {isRejected ? getRejectReasonText(receipt.rejectReason, t) : outcome}
        </Text>
      }
    >
      <RejectionCaption receipt={receipt} />
    </ListRow>
  );
}

/** The latest receipt at full width, then the earlier ones. `receipts` has the newest first. */
export function ReceiptHistory({ receipts }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const { formatDateTime, formatFullDate } = useFormatters();
  const [latestReceipt, ...earlierReceipts] = receipts;
  if (!latestReceipt) return null;

  return (
    <>
      <Card padding={spacing.md} style={styles.card}>
        <CardHeading
          leading={
            <IconTile icon={latestReceipt.hasPhoto ? 'receipt-text-outline' : 'cash'} tone="info" />
          }
          title={t(`rentPayment.paidBy.${latestReceipt.method}`)}
          subtitle={formatFullDate(latestReceipt.paidDate)}
          trailing={
            <Amount amountMinor={latestReceipt.amountMinor} currency={space.currency} align="end" />
          }
        />
        {latestReceipt.hasPhoto && (
          <ReceiptPhoto
            receipt={latestReceipt}
            label={t('receipts.photo')}
            contentFit="contain"
            style={styles.photo}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {t(latestReceipt.hasPhoto ? 'receipts.sentAtWithZoomHint' : 'receipts.sentAt', {
            time: formatDateTime(latestReceipt.uploadedAt),
          })}
        </Text>
        <RejectionCaption receipt={latestReceipt} />
      </Card>
      {earlierReceipts.length > 0 && (
        <>
          <SectionHeader title={t('receipts.earlier')} />
          <RowGroup>
            {earlierReceipts.map((receipt) => (
              <EarlierReceiptRow key={receipt.id} receipt={receipt} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  photo: { width: '100%', aspectRatio: 1 },
  thumbnail: { width: 56, height: 72 },
});
