import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../config/theme';
import { Icon } from '../ui';
import { BankAccountRow } from './BankAccountRow';

export function ReceiverAccount({ bankDetails }) {
  return (
    <BankAccountRow
      bankDetails={bankDetails}
      copyButtonVariant="surface"
      leading={<Icon name="bank-outline" color="textSecondary" />}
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
