import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { radii, spacing, textVariants } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { MemberAvatar } from '../members/MemberAvatar';
import { RemindButton } from '../settlements/ReminderSheet';
import { isPartyTo } from '../settlements/settlementLabels';
import { Amount, Button, SummaryCard, Text } from '../ui';

const MAX_TRANSFER_COUNT = 3;
const TRANSFER_ROW_HEIGHT = 60;
const MIN_TEXTS_WIDTH = 76;

function OwnTransferRow({ transfer, onSettle, onRemind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space, ownMember, getMember, getMemberName } = useCurrentSpace();
  const isSender = transfer.fromMemberId === ownMember.id;
  const otherMemberId = isSender ? transfer.toMemberId : transfer.fromMemberId;
  const name = getMemberName(otherMemberId);
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const amountText = useFormatters().formatMoney(transfer.amountMinor, space.currency);
  const amountWidth =
    estimateAmountWidth(amountText) * textVariants.bodyStrong.fontSize * fontScale;

  return (
    <View style={styles.transfer}>
      {!isNarrowWindow && <MemberAvatar member={getMember(otherMemberId)} size={32} />}
      <View style={[styles.transferTexts, { flexBasis: Math.max(amountWidth, MIN_TEXTS_WIDTH) }]}>
        <Text variant="small" color="onDarkSecondary" numberOfLines={2}>
          {isSender ? t('balances.toMember', { name }) : t('balances.fromMember', { name })}
        </Text>
        <Amount amountMinor={transfer.amountMinor} currency={space.currency} color="onDark" />
      </View>
      {isSender ? (
        <Button
          label={t('balances.settle')}
          aria-label={t('balances.settleWith', { name })}
          size="small"
          onPress={() => onSettle(transfer)}
          style={styles.transferButton}
        />
      ) : (
        <RemindButton
          debtorMemberId={otherMemberId}
          remindedVariant="onDark"
          size="small"
          onPress={() => onRemind(otherMemberId)}
          style={styles.transferButton}
        />
      )}
    </View>
  );
}

function OwnTransfers({ transfers, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hiddenCount = transfers.length - MAX_TRANSFER_COUNT;

  return (
    <View style={styles.transfers}>
      {transfers.slice(0, MAX_TRANSFER_COUNT).map((transfer) => (
        <OwnTransferRow key={transfer.id} transfer={transfer} {...rowProps} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="small" color="onDarkSecondary" align="center">
          {t('balances.moreTransfers', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

/**
 * The user's net, with their own transfers among `openTransfers`. That list is empty while no plan
 * zeroes the balances on screen. `onSimplify` is undefined before the first expense.
 */
export function BalanceSummary({
  netMinor,
  openTransfers,
  isPlanLoading,
  onSimplify,
  onRecordSettlement,
  ...rowProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeMembers, ownMember, space } = useCurrentSpace();
  const ownTransfers = openTransfers.filter((transfer) => isPartyTo(ownMember.id, transfer));
  const actionProps = { variant: 'onDark', size: 'small', style: styles.action };

  function getLabel() {
    if (netMinor === 0) return t('balances.youAreSettled');
    return netMinor > 0 ? t('balances.youGetBack') : t('balances.youOwe');
  }

  return (
    <SummaryCard
      label={getLabel()}
      isOwing={netMinor < 0}
      amountMinor={Math.abs(netMinor)}
      currency={space.currency}
      actions={
        activeMembers.length > 1 && (
          <>
            {onSimplify && (
              <Button
                {...actionProps}
                label={t('simplify.title')}
                icon="auto-fix"
                onPress={onSimplify}
              />
            )}
            <Button {...actionProps} label={t('settlements.record')} onPress={onRecordSettlement} />
          </>
        )
      }
    >
      {ownTransfers.length > 0 && <OwnTransfers transfers={ownTransfers} {...rowProps} />}
      {isPlanLoading && netMinor !== 0 && <View style={[styles.transfers, styles.transfer]} />}
    </SummaryCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: { flexGrow: 1 },
  // The negative margin brings the card's gap down to the gap between transfers.
  transfers: { gap: spacing.sm, marginVertical: -spacing.sm },
  transfer: {
    minHeight: TRANSFER_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.sm,
    padding: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.onDarkOverlay,
  },
  // A button that would narrow the texts past their basis wraps below them and fills that line.
  transferTexts: { flexGrow: 1000, flexShrink: 1, alignItems: 'flex-start' },
  transferButton: { flexGrow: 1, minWidth: 76 },
}));
