import { TOTAL_BASIS_POINTS } from '@hanjip/domain/money';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useFormatters } from '../../hooks/useFormatters';
import { MemberAvatar } from '../members/MemberAvatar';
import { Banner, Text } from '../ui';
import { SubmitButton } from '../ui/form';
import { useSplitPreview } from './useSplitPreview';

const SUMMARY_HEIGHT = 28;
const MAX_SUMMARY_COUNT = 4;

/** Says how far typed values are from their total. `remainder` is negative when they exceed it. */
export function describeRemainder(t, remainder, formatValue) {
  const values = { remainder: formatValue(Math.abs(remainder)) };
  return remainder > 0 ? t('split.left', values) : t('split.over', values);
}

function SplitIssueBanner({ preview, style }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { issue, mode, currency, amountMinor } = preview;
  const { remainingBasisPoints, remainingMinor } = issue.values ?? {};
  const [total, formatValue] = remainingBasisPoints
    ? [TOTAL_BASIS_POINTS, formatPercent]
    : [amountMinor, (valueMinor) => formatMoney(valueMinor, currency)];
  const remainder = remainingBasisPoints ?? remainingMinor;

  function getMessage() {
    if (issue.code === 'participants_required') return t('split.chooseParticipants');
    if (issue.code === 'row_invalid') return t('split.fixShares');
    if (mode.getRequiredTotal) return t('split.mustTotal', { total: formatValue(total) });
    return t(`errors.${issue.code}`, { currency });
  }

  // An item that is still being entered needs the next step, and is not a mistake.
  const isIncompleteItem = mode.hasItems && !remainder;
  return (
    <Banner
      tone={isIncompleteItem ? 'neutral' : 'danger'}
      message={getMessage()}
      trailing={remainder ? describeRemainder(t, remainder, formatValue) : undefined}
      style={style}
    />
  );
}

/** The first shares, as many as fit whole on one line. The rows above have all of them. */
const ShareSummary = memo(function ShareSummary({ preview: { shares, currency } }) {
  const { formatMoney } = useFormatters();
  const { getMember, getMemberLabel } = useCurrentSpace();
  return (
    <View style={styles.shares}>
      {shares.slice(0, MAX_SUMMARY_COUNT).map(({ memberId, shareMinor }) => {
        const shareText = formatMoney(shareMinor, currency);
        return (
          <View
            key={memberId}
            accessible
            aria-label={`${getMemberLabel(memberId)}, ${shareText}`}
            style={styles.share}
          >
            <MemberAvatar member={getMember(memberId)} size={SUMMARY_HEIGHT} />
            <Text variant="labelStrong" isNumeric maxFontSizeMultiplier={1.3}>
              {shareText}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

/** An item's price can change every share, so they follow after the keystroke is painted. */
function DeferredShareSummary({ preview }) {
  return <ShareSummary preview={useDeferredValue(preview)} />;
}

function DailyAmount({ preview: { shares, amountMinor, totalWeight, currency } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = shares.length > 0 && formatMoney(Math.round(amountMinor / totalWeight), currency);
  return (
    <View style={styles.dailyAmount}>
      <Text variant="caption" color="textSecondary" align="center">
        {amount ? t('split.dailyAmount', { amount }) : ''}
      </Text>
    </View>
  );
}

/**
 * The footer of a form with a SplitEditor: blocks saving, and says why, until the split adds up. The
 * reason sits beside the button, so that the footer does not grow over the row being typed in.
 *
 * @param keys Controls that take the place beside the button.
 */
export function SplitSubmitButton({ form, label, keys }) {
  const { t } = useTranslation();
  const preview = useSplitPreview(form);
  const { issue, mode } = preview;
  const isCompact = Boolean(keys || issue);

  return (
    <>
      {!keys && mode.hasItems && <DeferredShareSummary preview={preview} />}
      {!keys && mode.hasPeriod && <DailyAmount preview={preview} />}
      {keys && issue && <SplitIssueBanner preview={preview} />}
      <View style={styles.line}>
        {keys || (issue && <SplitIssueBanner preview={preview} style={styles.issue} />)}
        <SubmitButton
          form={form}
          label={isCompact ? t('common.save') : label}
          aria-label={label}
          size={isCompact ? 'small' : 'large'}
          isSingleLine={isCompact}
          isDisabled={Boolean(issue)}
          style={keys || !issue ? styles.wideButton : styles.narrowButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  issue: { flex: 1, minHeight: sizes.control },
  wideButton: { flex: 1, paddingHorizontal: spacing.xs },
  narrowButton: { minWidth: 72, maxWidth: '40%' },
  dailyAmount: { minHeight: 20 },
  shares: {
    height: SUMMARY_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  share: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
