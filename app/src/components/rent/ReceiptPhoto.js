import { radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Photo } from '../photos/Photo';

export function ReceiptPhoto({ spaceId, receiptId, style, ...photoProps }) {
  const styles = useStyles();
  const path = `/spaces/${spaceId}/receipts/${receiptId}/file`;
  return <Photo path={path} style={[styles.frame, style]} {...photoProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Most receipts are white, like the card behind them.
  frame: { borderRadius: radii.sm, borderWidth: 1, borderColor: colors.border },
}));
