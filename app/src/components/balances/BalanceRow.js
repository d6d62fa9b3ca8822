import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, Badge, ListRow, ProgressBar, Text } from '../ui';

// Equal for ordinary amounts, so that the bars of all rows share one scale.
const AMOUNT_COLUMN_MIN_WIDTH = 96;

function getDirectionLabel(t, netMinor, isOwn) {
  if (netMinor === 0) return t('balances.settled');
  if (netMinor > 0) return isOwn ? t('balances.getBack') : t('balances.getsBack');
  return isOwn ? t('balances.owe') : t('balances.owes');
}

/** The bar shows the net relative to `largestMagnitudeMinor`. */
export function BalanceRow({ balance, largestMagnitudeMinor, onPress }) {
  const { t } = useTranslation();
  const { getMember, getMemberLabel, space, ownMember } = useCurrentSpace();
  const { memberId, netMinor } = balance;
  const member = getMember(memberId);

  return (
    <ListRow
      title={getMemberLabel(memberId)}
      titleLines={1}
      titleAccessory={member.role === 'guest' && <Badge label={t('common.guest')} />}
      leading={<MemberAvatar member={member} />}
      trailing={
        <View style={styles.amountColumn}>
          <Amount
            amountMinor={netMinor}
            currency={space.currency}
            align="end"
            isSigned
            isColoredBySign
            isAnimated
          />
          <Text variant="caption" color="textSecondary" align="end">
            {getDirectionLabel(t, netMinor, memberId === ownMember.id)}
          </Text>
        </View>
      }
      onPress={onPress}
    >
      <ProgressBar
        progress={netMinor === 0 ? 0 : Math.abs(netMinor) / largestMagnitudeMinor}
        color={netMinor > 0 ? 'positiveBar' : 'negativeBar'}
        style={styles.bar}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amountColumn: {
    minWidth: AMOUNT_COLUMN_MIN_WIDTH,
    maxWidth: '100%',
    alignItems: 'flex-end',
    gap: 2,
  },
  bar: { marginVertical: spacing.xs },
});
