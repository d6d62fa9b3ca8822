import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { OfflineBanner } from './Banner';
import { Button } from './Button';
import { ScreenLayoutContext } from './contexts';
import { IconButton } from './IconButton';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader } from './ScreenHeader';
import { ToastObstacle } from './ToastHost';

const FLOATING_BUTTON_PADDING = sizes.control + spacing.lg;
// Below this window width divided by the font scale, the label would cover most of a list row.
const MIN_WIDTH_FOR_FLOATING_LABEL = 330;

/** The main action of a screen. Screen positions it through its `floatingButton` prop. */
export function FloatingButton({ icon = 'plus', label, onPress }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const Control = width / fontScale < MIN_WIDTH_FOR_FLOATING_LABEL ? IconButton : Button;
  return (
    <Control
      variant="primary"
      icon={icon}
      label={label}
      onPress={() => onPress()}
      style={styles.floatingButton}
    />
  );
}

/**
 * The frame of a screen. A screen with tabs uses it twice: around the navigator with `hasTabBar`,
 * which leaves the bottom inset to the tab bar, and inside each tab with `isTab`.
 */
export function Screen({
  title,
  subtitle,
  actions,
  header,
  footer,
  floatingButton,
  onRefresh,
  isScrollable = false,
  isTab = false,
  hasTabBar = false,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab || hasTabBar ? 0 : insets.bottom;
  const bodyInset = footer ? 0 : bottomInset;
  const bottomPadding = bodyInset + spacing.xl + (floatingButton ? FLOATING_BUTTON_PADDING : 0);
  const layout = useMemo(
    () => ({ needsMargin: !isScrollable, bottomPadding }),
    [isScrollable, bottomPadding],
  );

  return (
    <View style={[styles.screen, !isTab && { paddingTop: insets.top }]}>
      {header}
      {title !== undefined && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={navigation.goBack}
        />
      )}
      {!isTab && <OfflineBanner />}
      <View style={styles.fill}>
        <ScreenLayoutContext value={layout}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomPadding }]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </ScreenLayoutContext>
        {floatingButton ? (
          <ToastObstacle isBehindKeyboard style={[styles.floatingLayer, { bottom: bodyInset }]}>
            {floatingButton}
          </ToastObstacle>
        ) : null}
      </View>
      {footer ? (
        <ToastObstacle isBehindKeyboard style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </ToastObstacle>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  floatingButton: {
    minWidth: sizes.control,
    maxWidth: '100%',
    minHeight: sizes.control,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  floatingLayer: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    alignItems: 'flex-end',
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderStrong,
  },
}));
