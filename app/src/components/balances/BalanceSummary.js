import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { findNetMinor } from '../../utils/balances';
import { Button, SummaryCard } from '../ui';

export function BalanceSummary({ balances, canSimplify, onSimplify, onRecordPayment }) {
  const { t } = useTranslation();
  const { ownMember, space } = useCurrentSpace();
  const netMinor = findNetMinor(balances, ownMember.id);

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
        <>
          {canSimplify && (
            <Button
              label={t('simplify.title')}
              icon="auto-fix"
              size="small"
              onPress={onSimplify}
              style={styles.action}
            />
          )}
          <Button
            label={t('payments.record')}
            variant="onDark"
            size="small"
            onPress={onRecordPayment}
            style={styles.action}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
