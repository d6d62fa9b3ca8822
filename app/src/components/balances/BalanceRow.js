import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { MemberAvatar } from '../space/MemberAvatar';
import { Amount, Badge, ListRow, ProgressBar, Text } from '../ui';

// Equal for ordinary amounts, so that the bars of all rows share one scale.
const AMOUNT_COLUMN_MIN_WIDTH = 96;

function getDirectionLabel(t, netMinor, isOwn) {
  if (netMinor === 0) return t('balances.settled');
  if (netMinor > 0) return isOwn ? t('balances.getBack') : t('balances.getsBack');
  return isOwn ? t('balances.owe') : t('balances.owes');
}

/** The bar shows the net relative to `largestMagnitudeMinor`. */
export function BalanceRow({ household, balance, largestMagnitudeMinor, onPress }) {
  const { t } = useTranslation();
  const { memberId, netMinor } = balance;
  const member = household.getMember(memberId);

  return (
    <ListRow
      title={household.getMemberLabel(memberId)}
      titleLines={1}
      titleAccessory={member.role === 'guest' && <Badge label={t('common.guest')} />}
      leading={<MemberAvatar member={member} />}
      trailing={
        <View style={styles.amountColumn}>
          <Amount
            amountMinor={netMinor}
            currency={household.space.currency}
            align="end"
            isSigned
            isColoredBySign
            isAnimated
          />
          <Text variant="caption" color="textSecondary" align="end">
            {getDirectionLabel(t, netMinor, memberId === household.ownMember.id)}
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
