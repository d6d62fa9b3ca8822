import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../config/theme';
import { useDirection } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../hooks/useTheme';
import { Badge, IconButton } from '../ui';
import { ZoomableImage } from './ZoomableImage';

// A photo scrolls if fitting its height would leave it less than this part of the window's width.
const MIN_FITTED_WIDTH_RATIO = 0.7;

/** A long screenshot at the width of the window. */
function ScrollingImage({ source, aspectRatio, label }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The image starts below the close button.
  const paddingTop = insets.top + sizes.touchTarget + 2 * spacing.md;
  return (
    <ScrollView contentContainerStyle={{ paddingTop, paddingBottom: insets.bottom }}>
      <Image
        source={source}
        accessibilityLabel={label}
        accessible
        style={{ width, height: width / aspectRatio }}
      />
    </ScrollView>
  );
}

export function PhotoViewer({ source, aspectRatio, label, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  const { width, height } = useWindowDimensions();
  const isScrolling = height * aspectRatio < width * MIN_FITTED_WIDTH_RATIO;
  const FullImage = isScrolling ? ScrollingImage : ZoomableImage;

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={[styles.root, { direction }]}>
        <FullImage source={source} aspectRatio={aspectRatio} label={label} />
        <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {!isScrolling && (
          <View style={[styles.hint, { bottom: insets.bottom + spacing.xxl }]}>
            <Badge icon="gesture-spread" label={t('photos.zoomHint')} />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  closeButton: { position: 'absolute', start: spacing.screen },
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
    pointerEvents: 'none',
  },
}));
