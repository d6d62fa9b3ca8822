import { getPeriod } from '@hanjip/domain/dates';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

// Where `trailing` would leave the title less than this, it moves to a line of its own.
const MIN_BODY_WIDTH = 68;
// The title's longest word also has to fit, up to this width.
const MAX_WORD_WIDTH = 110;
const LETTER_WIDTH = 9.5;
// Below this window width divided by the font scale, a row with a date omits `leading` to keep its
// amount on the title's line.
const MIN_WIDTH_FOR_DATE_AND_LEADING = 360;

function getMinBodyWidth(title) {
  const wordLengths = typeof title === 'string' ? title.split(' ').map((word) => word.length) : [0];
  const wordWidth = Math.min(Math.max(...wordLengths) * LETTER_WIDTH, MAX_WORD_WIDTH);
  return Math.max(wordWidth, MIN_BODY_WIDTH);
}

function DateColumn({ date }) {
  const { formatShortMonth, formatNumber } = useFormatters();
  const textProps = { align: 'center', maxFontSizeMultiplier: 1.3 };
  return (
    <View style={styles.dateColumn}>
      <Text variant="small" color="textSecondary" {...textProps}>
        {formatShortMonth(getPeriod(date))}
      </Text>
      <Text variant="bodyStrong" {...textProps} style={styles.day}>
        {formatNumber(Number(date.slice(-2)))}
      </Text>
    </View>
  );
}

/**
 * `date` is a YYYY-MM-DD string. The title wraps without a limit unless `titleLines` is given,
 * because a truncated Korean, Hindi, Nepali, Bengali or Urdu sentence loses its verb.
 * With large text `leading` is omitted, unless `isLeadingRequired`.
 * Without `title`, `children` lay out the row's text.
 */
export function ListRow({
  title,
  titleAccessory,
  titleColor,
  titleLines,
  subtitle,
  date,
  leading,
  trailing,
  isLeadingRequired = false,
  isDense = false,
  hasChevron = false,
  children,
  style,
  ...containerProps
}) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasRoomForLeading = date
    ? windowWidth / fontScale >= MIN_WIDTH_FOR_DATE_AND_LEADING
    : !isLargeText;
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps} style={[styles.row, isDense && styles.denseRow, style]}>
      {date ? <DateColumn date={date} /> : null}
      {(hasRoomForLeading || isLeadingRequired) && leading}
      <View style={[styles.content, isDense && styles.denseContent]}>
        <View
          style={[
            styles.body,
            !isDense && styles.spacedLines,
            { flexBasis: getMinBodyWidth(title) * fontScale },
          ]}
        >
          {title !== undefined && (
            <View style={styles.titleLine}>
              <Text
                variant="bodyStrong"
                color={titleColor}
                numberOfLines={titleLines}
                style={styles.title}
              >
                {title}
              </Text>
              {titleAccessory}
            </View>
          )}
          <TextSlot
            content={subtitle}
            variant={isDense ? 'small' : 'caption'}
            color="textSecondary"
          />
          {children}
        </View>
        {trailing ? (
          <View
            style={[
              styles.trailing,
              !isDense && styles.spacedLines,
              isLargeText && styles.wideTrailing,
            ]}
          >
            <TextSlot content={trailing} color="textSecondary" align="end" />
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  denseRow: { gap: 10, paddingVertical: 9 },
  dateColumn: { minWidth: 28 },
  day: { marginTop: -3 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  denseContent: { columnGap: spacing.sm },
  spacedLines: { gap: 2 },
  body: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  trailing: { maxWidth: '75%', alignItems: 'flex-end' },
  wideTrailing: { maxWidth: '100%' },
});
