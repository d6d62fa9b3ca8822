import { useTranslation } from 'react-i18next';

import { radii, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { CopyButton, Icon, ListRow } from '../ui';

/** A ListRow on a muted fill, with `icon` before it. */
export function InsetRow({ icon, ...rowProps }) {
  const styles = useStyles();
  return (
    <ListRow
      leading={<Icon name={icon} color="textSecondary" />}
      style={styles.row}
      {...rowProps}
    />
  );
}

export function BankAccountRow({ bankDetails, isInset = false, ...rowProps }) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();
  const { bankName, accountNumber, accountHolder } = bankDetails;
  const props = {
    title: isolateLeftToRight(accountNumber),
    subtitle: t('bankDetails.bankAndHolder', { bankName, accountHolder }),
    trailing: (
      <CopyButton
        text={accountNumber}
        label={t('bankDetails.copyAccountNumber')}
        variant={isInset ? 'surface' : 'muted'}
      />
    ),
    ...rowProps,
  };

  return isInset ? <InsetRow icon="bank-outline" {...props} /> : <ListRow {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
