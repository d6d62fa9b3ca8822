import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { ToastObstacle } from './ToastHost';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
// The width of the widest tab label at a font scale of 1, and its margins, in points.
const LABEL_WIDTH = 68;
const MAX_LABEL_SCALE = 1.3;

function Tab({ title, iconName, badgeCount, isSelected, maxLabelScale, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const color = isSelected ? 'primaryDark' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? t('common.tabWithUnread', { title, count: badgeCount }) : title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon name={iconName} color={color} />
        {badgeCount ? (
          <View style={styles.badge}>
            <Text
              variant="smallStrong"
              color="onDark"
              allowFontScaling={false}
              style={styles.badgeText}
            >
              {badgeCount > MAX_BADGE_COUNT
                ? `${formatNumber(MAX_BADGE_COUNT)}+`
                : formatNumber(badgeCount)}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant={isSelected ? 'smallStrong' : 'small'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxLabelScale}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/**
 * The `tabBar` of a bottom-tabs navigator. `options.tabBarBadge` is an unread count, which the
 * selected tab omits.
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const maxLabelScale = Math.min(Math.max(tabWidth / LABEL_WIDTH, 1), MAX_LABEL_SCALE);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    navigation.dispatch({ ...CommonActions.navigate(route.name, route.params), target: state.key });
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ToastObstacle
        isBehindKeyboard
        role="tablist"
        style={[styles.tabs, { paddingBottom: Math.max(spacing.sm - insets.bottom, 0) }]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIconName, tabBarBadge } = descriptors[route.key].options;
          return (
            <Tab
              key={route.key}
              title={title}
              iconName={tabBarIconName}
              badgeCount={index === state.index ? undefined : tabBarBadge}
              isSelected={index === state.index}
              maxLabelScale={maxLabelScale}
              onPress={() => selectTab(route)}
            />
          );
        })}
      </ToastObstacle>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', paddingTop: spacing.sm },
  tab: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', gap: 2 },
  iconPill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -3,
    start: 31,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
  badgeText: { lineHeight: 18 },
}));
