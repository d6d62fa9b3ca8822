import { isGuest } from '@hanjip/domain/members';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { radii, spacing, textVariants } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { listVisibleBalances } from '../../utils/balances';
import { estimateAmountWidth } from '../../utils/estimateAmountWidth';
import { MemberAvatar } from '../members/MemberAvatar';
import { Amount, Badge, ListRow, RowGroup, SectionHeader } from '../ui';
import { useBalanceSentence } from './StatementSheet';

const MAX_BAR_WIDTH = 96;
const MIN_BAR_WIDTH = 40;
// The screen's and the card's margins, the avatar, a name of ten letters and the gaps, in points.
const RESERVED_ROW_WIDTH = 232;

/** A debt extends from the axis towards the row's start, a credit towards its end. */
function DivergingBar({ ratio, width }) {
  const styles = useStyles();
  const barWidth = `${Math.abs(ratio) * 100}%`;
  return (
    <View style={[styles.chart, { width }]}>
      <View style={styles.debtSide}>
        {ratio < 0 && <View style={[styles.bar, styles.debtBar, { width: barWidth }]} />}
      </View>
      <View style={styles.axis} />
      <View style={styles.creditSide}>
        {ratio > 0 && <View style={[styles.bar, styles.creditBar, { width: barWidth }]} />}
      </View>
    </View>
  );
}

/**
 * Returns the widths that all rows share, so that their bars have one axis and one scale, or
 * undefined if the amounts leave no room for bars.
 */
function useColumnWidths(largestMagnitudeMinor, currency) {
  const { formatMoney } = useFormatters();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const widestText = formatMoney(largestMagnitudeMinor, currency, { isSigned: true });
  const amountWidth =
    estimateAmountWidth(widestText) * textVariants.bodyStrong.fontSize * fontScale;
  const barWidth = Math.min(windowWidth - RESERVED_ROW_WIDTH - amountWidth, MAX_BAR_WIDTH);
  return barWidth < MIN_BAR_WIDTH ? undefined : { amountWidth, barWidth };
}

export function MemberBalances({ balances, onSelectMember }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getBalanceSentence = useBalanceSentence();
  const currentSpace = useCurrentSpace();
  const { space, getMember, getMemberLabel } = currentSpace;
  const largestMagnitudeMinor = Math.max(1, ...balances.map(({ netMinor }) => Math.abs(netMinor)));
  const columns = useColumnWidths(largestMagnitudeMinor, space.currency);
  const visibleBalances = listVisibleBalances(currentSpace, balances);
  if (visibleBalances.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('balances.everyone')}
        actionLabel={t('space.menu.Activity')}
        onAction={() => navigation.navigate('Activity', { spaceId: space.id })}
      />
      <RowGroup>
        {visibleBalances.map(({ memberId, netMinor }) => (
          <ListRow
            key={memberId}
            aria-label={getBalanceSentence(memberId, netMinor)}
            title={getMemberLabel(memberId)}
            titleLines={2}
            titleAccessory={isGuest(getMember(memberId)) && <Badge label={t('common.guest')} />}
            leading={<MemberAvatar member={getMember(memberId)} size={36} />}
            trailing={
              <View style={styles.figures}>
                {columns && (
                  <DivergingBar ratio={netMinor / largestMagnitudeMinor} width={columns.barWidth} />
                )}
                <View style={[styles.amountColumn, { minWidth: columns?.amountWidth }]}>
                  <Amount
                    amountMinor={netMinor}
                    currency={space.currency}
                    align="end"
                    isSigned
                    isColoredBySign
                    isAnimated
                  />
                </View>
              </View>
            }
            isDense
            onPress={() => onSelectMember(memberId)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amountColumn: { flexShrink: 1, alignItems: 'flex-end' },
  chart: { flexDirection: 'row', alignItems: 'center' },
  debtSide: { flex: 1, alignItems: 'flex-end' },
  creditSide: { flex: 1, alignItems: 'flex-start' },
  axis: { width: 1, height: 20, backgroundColor: colors.borderStrong },
  bar: { minWidth: 3, height: 8 },
  debtBar: {
    borderTopStartRadius: radii.pill,
    borderBottomStartRadius: radii.pill,
    backgroundColor: colors.negativeBar,
  },
  creditBar: {
    borderTopEndRadius: radii.pill,
    borderBottomEndRadius: radii.pill,
    backgroundColor: colors.positiveBar,
  },
}));
