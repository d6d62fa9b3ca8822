import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { INITIAL_ZOOM, panZoom, scaleZoom } from './photoZoom';

const DOUBLE_TAP_SCALE = 3;

/** Fills the window. `aspectRatio` is the photo's width divided by its height. */
export function ZoomableImage({ source, aspectRatio, label }) {
  const { width, height } = useWindowDimensions();
  const layout = { viewport: { width, height }, aspectRatio };
  const zoom = useSharedValue(INITIAL_ZOOM);

  function getScaledZoom(scale, x, y) {
    'worklet';
    return scaleZoom(zoom.get(), { scale, focalX: x - width / 2, focalY: y - height / 2 }, layout);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(getScaledZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { deltaX: changeX, deltaY: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(getScaledZoom(scale, x, y)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View style={styles.fill} collapsable={false}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={source}
            accessibilityLabel={label}
            accessible
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
