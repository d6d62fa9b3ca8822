import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { createThemedStyles } from '../../hooks/useTheme';
import { Photo } from '../photos/Photo';
import { Icon } from '../ui';

/**
 * A receipt's photo, or an icon for a cash payment without one. `basePath` is the API path that
 * serves the receipt, and defaults to the current space.
 */
export function ReceiptPhoto({ receipt, basePath, style, ...photoProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentSpace = useCurrentSpace();

  // A receipt that version 1.0.0 cached has a photo but no `hasPhoto`.
  if (receipt.hasPhoto === false) {
    return (
      <View accessible aria-label={t('receipts.noPhoto')} style={[styles.placeholder, style]}>
        <Icon name="cash" size={26} color="primaryDark" />
      </View>
    );
  }
  const path = `${basePath ?? `/spaces/${currentSpace.space.id}`}/receipts/${receipt.id}/file`;
  return <Photo path={path} style={[styles.frame, style]} {...photoProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Most receipts are white, like the card behind them.
  frame: { borderRadius: radii.sm, borderWidth: 1, borderColor: colors.border },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
}));
