import { addPeriods } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `onPeriodPress`, the month's name is a button. */
export function MonthSwitcher({ period, onChange, onPeriodPress, minPeriod, maxPeriod, style }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const periodText = (
    <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.periodText}>
      {formatPeriod(period)}
    </Text>
  );

  return (
    <View style={[styles.switcher, style]}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.previousMonth')}
        isDisabled={Boolean(minPeriod) && period <= minPeriod}
        onPress={() => onChange(addPeriods(period, -1))}
      />
      {onPeriodPress ? (
        <Touchable
          aria-label={formatPeriod(period)}
          accessibilityHint={t('common.chooseMonth')}
          onPress={onPeriodPress}
          style={styles.period}
        >
          {periodText}
          <Icon name="menu-down" color="primaryDark" />
        </Touchable>
      ) : (
        <View style={styles.period}>{periodText}</View>
      )}
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t('common.nextMonth')}
        isDisabled={Boolean(maxPeriod) && period >= maxPeriod}
        onPress={() => onChange(addPeriods(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  period: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  periodText: { flexShrink: 1 },
});
