import { View } from 'react-native';

import { Text, Touchable } from '../components/ui';
import { radii, sizes, spacing } from '../config/theme';
import { useFormatters } from '../hooks/useFormatters';
import { createThemedStyles } from '../hooks/useTheme';
import { Sheet } from './Sheet';

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

/** A calendar-like grid of the days 1 to 31. It closes itself before it calls `onSelect(day)`. */
export function DayOfMonthSheet({ isOpen, onClose, title, subtitle, value, onSelect }) {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  function selectDay(day) {
    onClose();
    onSelect(day);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <View role="radiogroup" style={styles.grid}>
        {DAYS.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-checked={day === value}
            onPress={() => selectDay(day)}
            style={[styles.day, day === value && styles.selectedDay]}
          >
            <Text variant="bodyStrong" color={day === value ? 'onPrimary' : 'text'} align="center">
              {formatNumber(day)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  day: {
    // Seven columns, or fewer where they would be narrower than a touch target.
    width: '14.2%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
