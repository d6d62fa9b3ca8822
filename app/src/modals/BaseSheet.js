import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsInsideSheetContext } from '../components/ui/contexts';
import { radii, spacing } from '../config/theme';
import { useAdapters } from '../hooks/useAdapters';
import { CurrentSpaceContext, useCurrentSpace } from '../hooks/useCurrentSpace';
import { useScreenReaderHiddenProps } from '../hooks/useScreenReader';
import { createThemedStyles } from '../hooks/useTheme';
import { registerSheet, selectTopSheet, useOverlayStore } from '../stores/overlayStore';

/** The ref for a sheet's title, which gets the screen reader's focus when the sheet opens. */
export const SheetTitleRefContext = createContext(null);

// The library's own backdrop, background and handle have accessibility labels in English only.
function SheetBackdrop({ style, ...backdropProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={null}
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. After it unmounts, the library keeps
 * the last rendered content on screen until the closing animation ends.
 */
export function BaseSheet({ label, onClose, children, ...modalProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setScreenReaderFocus } = useAdapters();
  const currentSpace = useCurrentSpace();
  const id = useId();
  const topPosition = useSharedValue(useWindowDimensions().height);
  const isCovered = useOverlayStore((state) => selectTopSheet(state)?.id !== id);
  const hiddenProps = useScreenReaderHiddenProps(isCovered);
  const dialogRef = useRef(null);
  const titleRef = useRef(null);
  const hasOpenedRef = useRef(false);
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMountedRef.current = false;
      modal.dismiss();
    };
  }, []);

  useLayoutEffect(() => registerSheet({ id, topPosition }), [id, topPosition]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Android calls the newest listener first, so subscribing only once keeps the top sheet first.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  // The library also calls onChange when the keyboard moves an open sheet.
  function handleChange(snapIndex) {
    if (snapIndex < 0 || hasOpenedRef.current || !isMountedRef.current) return;
    hasOpenedRef.current = true;
    setScreenReaderFocus(titleRef.current ?? dialogRef.current);
  }

  // A dismissal that ends after unmounting must not close a sheet that was opened since.
  function handleDismiss() {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      animatedPosition={topPosition}
      onChange={handleChange}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.xxl}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...modalProps}
    >
      <IsInsideSheetContext value>
        <View
          ref={dialogRef}
          role="dialog"
          aria-label={label}
          {...hiddenProps}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          {/* The library renders a sheet at the root, outside the providers of its screen. */}
          <CurrentSpaceContext value={currentSpace}>
            <SheetTitleRefContext value={titleRef}>{children}</SheetTitleRefContext>
          </CurrentSpaceContext>
        </View>
      </IsInsideSheetContext>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  dialog: { flex: 1 },
}));
