import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CopyButton, Icon, ListRow } from '../ui';

export function ReceiverAccount({ bankDetails }) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const { bankName, accountNumber, accountHolder } = bankDetails;

  return (
    <ListRow
      title={isolateLeftToRight(accountNumber)}
      subtitle={t('bankDetails.bankAndHolder', { bankName, accountHolder })}
      leading={<Icon name="bank-outline" color="textSecondary" />}
      trailing={
        <CopyButton
          text={accountNumber}
          label={t('bankDetails.copyAccountNumber')}
          variant="surface"
        />
      }
      style={styles.account}
    />
  );
}

const styles = StyleSheet.create({
  account: {
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
