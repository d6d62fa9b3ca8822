import { addPeriods } from '@hanjip/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function MonthSwitcher({ period, onChange, minPeriod, maxPeriod, style }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();

  return (
    <View style={[styles.switcher, style]}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t('common.previousMonth')}
        isDisabled={Boolean(minPeriod) && period <= minPeriod}
        onPress={() => onChange(addPeriods(period, -1))}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.period}>
        {formatPeriod(period)}
      </Text>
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
  period: { flex: 1 },
});
