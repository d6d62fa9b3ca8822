import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { ProgressBar } from '../ui';

const CONFETTI_DURATION_MS = 1400;
const CONFETTI_TONES = ['success', 'warning', 'pink', 'info', 'purple'];
const PIECE_COUNT = 24;

// The multipliers scatter neighbouring pieces without a random source. Distances are in points.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  start: `${(100 * (index + 0.5)) / PIECE_COUNT}%`,
  tone: CONFETTI_TONES[index % CONFETTI_TONES.length],
  riseDistance: 20 + ((index * 17) % 40),
  driftDistance: ((index * 23) % 48) - 24,
  rotationDegrees: ((index * 277) % 720) - 360,
}));

function ConfettiPiece({ piece, progress }) {
  const { tones } = useTheme();
  const { start, tone, riseDistance, driftDistance, rotationDegrees } = piece;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: driftDistance * time },
        // A parabola that peaks at riseDistance when time is 1/3.
        { translateY: riseDistance * (9 * time * time - 6 * time) },
        { rotate: `${rotationDegrees * time}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.piece, { start, backgroundColor: tones[tone].accent }, animatedStyle]}
    />
  );
}

function Confetti() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: CONFETTI_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View testID="confetti" aria-hidden style={[StyleSheet.absoluteFill, styles.confetti]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

/** Shows confetti when the last transfer is settled while this is mounted. */
export function PlanProgress({ settledCount, totalCount }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isComplete = settledCount === totalCount;
  const [wasCompleteOnMount] = useState(isComplete);

  return (
    <View style={styles.container}>
      <ProgressBar
        progress={settledCount / totalCount}
        label={t('simplify.progress', { settledCount, totalCount })}
        height={8}
      />
      {isComplete && !wasCompleteOnMount && !isMotionReduced && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  confetti: { pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 10, borderRadius: 2 },
});
