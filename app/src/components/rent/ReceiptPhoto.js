import { StyleSheet } from 'react-native';

import { colors, radii } from '../../config/theme';
import { Photo } from '../photos/Photo';

export function ReceiptPhoto({ spaceId, receiptId, style, ...photoProps }) {
  const path = `/spaces/${spaceId}/receipts/${receiptId}/file`;
  return <Photo path={path} style={[styles.frame, style]} {...photoProps} />;
}

const styles = StyleSheet.create({
  // Most receipts are white, like the card behind them.
  frame: { borderRadius: radii.sm, borderWidth: 1, borderColor: colors.border },
});
