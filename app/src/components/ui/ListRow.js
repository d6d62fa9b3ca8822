import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

// Where `trailing` would leave the title less than this, it moves to a line of its own.
const MIN_BODY_WIDTH = 68;

export function ListRow({
  title,
  titleAccessory,
  titleColor,
  titleLines = 2,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  children,
  style,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }]}>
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
          <TextSlot content={subtitle} variant="caption" color="textSecondary" />
          {children}
        </View>
        {trailing ? (
          <View style={styles.trailing}>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  body: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
  trailing: { maxWidth: '75%', alignItems: 'flex-end', gap: 2 },
});
