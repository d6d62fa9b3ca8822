import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import { OfflineBanner } from './Banner';
import { IsInsideFooterContext } from './contexts';
import { ScreenHeader } from './ScreenHeader';
import { ToastObstacle } from './ToastHost';

// Space below the focused input, in points, for the rest of its box and its error message.
const FOCUSED_INPUT_MARGIN = 56;

/** A form whose `footer` stays above the keyboard. The focused field scrolls above both. */
export function FormScreen({ title, subtitle, actions, onBack, onClose, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={onBack}
        onClose={onBack ? undefined : (onClose ?? navigation.goBack)}
        isOnSurface
      />
      <OfflineBanner />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ToastObstacle
            onHeightChange={setFooterHeight}
            style={[styles.footer, isShortWindow && styles.shortFooter]}
          >
            <IsInsideFooterContext value>{footer}</IsInsideFooterContext>
          </ToastObstacle>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  shortFooter: { gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.sm },
}));
