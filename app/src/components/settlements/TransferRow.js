import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, Button, Icon, Text } from '../ui';
import { BankAccountRow } from './BankAccountRow';
import { canUserChangeSettlement, getSettlementLabel, getTransferLabel } from './settlementLabels';

const AVATAR_SIZE = 30;

/** Reanimated skips the `entering` animation under reduced motion. */
export function TransferStatus({ status, size = 'small', isAnimated }) {
  const { t } = useTranslation();
  const isLarge = size === 'large';
  const isPending = status === 'pending';
  const color = isPending ? 'warning' : 'success';
  return (
    <Animated.View entering={isAnimated ? ZoomIn : undefined} style={styles.status}>
      <Icon
        name={isPending ? 'cloud-upload-outline' : 'check-circle'}
        size={isLarge ? 26 : 16}
        color={color}
      />
      <Text
        variant={isLarge ? 'heading' : 'labelStrong'}
        color={color}
        aria-live="polite"
        style={styles.statusText}
      >
        {isPending ? t('expenses.pendingSync') : t('simplify.settled')}
      </Text>
    </Animated.View>
  );
}

/**
 * A transfer that is settled while on screen keeps its label, account and hidden button, so that
 * the row keeps its height and no other control moves under a second tap.
 */
export function TransferRow({ transfer, onSettle }) {
  const { t } = useTranslation();
  const currentSpace = useCurrentSpace();
  const isOpen = transfer.status === 'open';
  const [hasBeenOpen, setHasBeenOpen] = useState(isOpen);
  if (isOpen && !hasBeenOpen) setHasBeenOpen(true);

  const label = hasBeenOpen
    ? getTransferLabel(t, currentSpace, transfer)
    : getSettlementLabel(t, currentSpace, transfer);
  const hasButton = hasBeenOpen && canUserChangeSettlement(currentSpace, transfer);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.avatars}>
          <MemberAvatar member={currentSpace.getMember(transfer.fromMemberId)} size={AVATAR_SIZE} />
          <Icon name="arrow-right" size={14} color="textSecondary" />
          <MemberAvatar member={currentSpace.getMember(transfer.toMemberId)} size={AVATAR_SIZE} />
        </View>
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {label}
          </Text>
          <Amount
            amountMinor={transfer.amountMinor}
            currency={currentSpace.space.currency}
            variant="heading"
          />
        </View>
        <View style={styles.action}>
          {hasButton && (
            <View aria-hidden={!isOpen} style={!isOpen && styles.hidden}>
              <Button
                label={t('simplify.markSettled')}
                aria-label={t('simplify.markTransferSettled', { transfer: label })}
                size="small"
                isDisabled={!isOpen}
                onPress={onSettle}
              />
            </View>
          )}
          {!isOpen && (
            <View style={[styles.statusFrame, hasButton && StyleSheet.absoluteFill]}>
              <TransferStatus status={transfer.status} isAnimated={hasBeenOpen} />
            </View>
          )}
        </View>
      </View>
      {hasBeenOpen && transfer.receiverBankDetails && (
        <BankAccountRow bankDetails={transfer.receiverBankDetails} isInset />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  // A button that would narrow the texts past this basis wraps below them and fills that line.
  texts: { flexGrow: 1000, flexShrink: 1, flexBasis: 104, alignItems: 'flex-start' },
  action: { flexGrow: 1 },
  hidden: { opacity: 0 },
  statusFrame: { justifyContent: 'center' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  statusText: { flexShrink: 1 },
});
