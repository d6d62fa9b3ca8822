import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { OfflineBanner } from './Banner';
import { Button } from './Button';
import { ScreenLayoutContext } from './contexts';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader } from './ScreenHeader';

const FLOATING_BUTTON_PADDING = sizes.control + spacing.lg;

/** The main action of a screen. Screen positions it through its `floatingButton` prop. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  const styles = useStyles();
  return <Button icon={icon} {...buttonProps} style={styles.button} />;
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
          <View style={[styles.floatingLayer, { bottom: bodyInset + spacing.lg }]}>
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { maxWidth: '100%', borderRadius: radii.pill, ...shadows.floating },
  fill: { flex: 1 },
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  floatingLayer: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.borderStrong,
  },
}));
