import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { useIsLargeText } from '../../hooks/useWindowSize';
import { registerToastObstacle, selectTopSheet, useOverlayStore } from '../../stores/overlayStore';
import { Icon } from './Icon';
import { Text, TextSlot } from './Text';
import { Touchable } from './Touchable';

const TOAST_MARGIN = spacing.sm;
// A toast of two lines and its margin, in points.
const TOAST_AREA_HEIGHT = 72;
// A toast cannot scroll and covers the screen's content, so its text grows less.
const MAX_FONT_SCALE = 1.3;

function ToastMessage({ icon, iconColor, text1, props, isVisible, hide }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  function runAction() {
    hide();
    props.onAction();
  }

  // The library keeps a hidden toast mounted and transparent, so it must take no focus or touch.
  // On web, the children of a disabled Pressable take touches unless it has this style itself.
  const hiddenStyle = !isVisible && styles.hidden;
  return (
    <View aria-hidden={!isVisible} style={[styles.toast, hiddenStyle]}>
      {!isLargeText && <Icon name={icon} color={iconColor} />}
      <Pressable disabled={!isVisible} onPress={() => hide()} style={[styles.body, hiddenStyle]}>
        <TextSlot
          content={text1}
          variant="labelStrong"
          color="onDark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </Pressable>
      {props.actionLabel ? (
        <Touchable disabled={!isVisible} onPress={runAction} style={[styles.action, hiddenStyle]}>
          <Text
            variant="bodyStrong"
            color="primary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {props.actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

/** `Toast.show({ props: { actionLabel, onAction } })` adds a button to either type. */
const TOAST_CONFIG = {
  success: (toast) => <ToastMessage icon="check-circle" iconColor="primary" {...toast} />,
  error: (toast) => <ToastMessage icon="alert-circle" iconColor="negativeBar" {...toast} />,
};

function sumHeights(obstacles) {
  return obstacles.reduce((total, obstacle) => total + obstacle.height, 0);
}

/** Returns the height of everything that is stacked on the window's bottom edge. */
export function calculateToastOffset({ obstacles, bottomInset, keyboardHeight }) {
  const behindKeyboardHeight = sumHeights(obstacles.filter((entry) => entry.isBehindKeyboard));
  const aboveKeyboardHeight = sumHeights(obstacles.filter((entry) => !entry.isBehindKeyboard));
  return Math.max(bottomInset + behindKeyboardHeight, keyboardHeight) + aboveKeyboardHeight;
}

/**
 * A View at the bottom of a screen. While that screen is focused, toasts appear above it. Its
 * height must exclude the safe-area inset.
 */
export function ToastObstacle({ isBehindKeyboard = false, onHeightChange, ...viewProps }) {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(
      () => registerToastObstacle({ height, isBehindKeyboard }),
      [height, isBehindKeyboard],
    ),
  );

  function handleLayout({ nativeEvent: { layout } }) {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** Shows toasts above the top sheet, or else above the keyboard and each ToastObstacle. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const obstacles = useOverlayStore((state) => state.toastObstacles);
  const sheetTopPosition = useOverlayStore(selectTopSheet)?.topPosition;
  const screenOffset = calculateToastOffset({
    obstacles,
    bottomInset: insets.bottom,
    keyboardHeight,
  });
  const maxOffset = windowHeight - insets.top - TOAST_AREA_HEIGHT;

  const offsetStyle = useAnimatedStyle(() => {
    const offset = sheetTopPosition ? windowHeight - sheetTopPosition.get() : screenOffset;
    return { transform: [{ translateY: -Math.min(offset, maxOffset) }] };
  });

  // The library's avoidKeyboard works on iOS only. Reanimated drops a `pointerEvents` style on web.
  return (
    <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, offsetStyle]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={TOAST_MARGIN}
        avoidKeyboard={false}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.onDarkOverlay,
    backgroundColor: colors.toast,
    ...shadows.card,
  },
  hidden: { pointerEvents: 'none' },
  body: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
