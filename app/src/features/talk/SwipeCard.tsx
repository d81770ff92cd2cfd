import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ANIMATION_MS } from '../../ui/tokens';

const ACTIVATION_DISTANCE = 8;
const SWIPE_DISTANCE = 90;
// A release counts where its velocity would carry the card in this time, so a short flick suffices.
const PROJECTION_SECONDS = 0.15;

interface SwipeCardProps {
  /** Without a handler for a direction, the card returns to the centre. */
  onSwipeLeft?(): void;
  onSwipeRight?(): void;
  isMotionReduced: boolean;
  children: ReactNode;
}

function createAnimation(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    useNativeDriver: Platform.OS !== 'web',
  });
}

/** Follows a horizontal drag and leaves the screen on a swipe. Give each card its own `key`. */
export function SwipeCard({
  onSwipeLeft,
  onSwipeRight,
  isMotionReduced,
  children,
}: SwipeCardProps): ReactNode {
  const { width } = useWindowDimensions();
  const [translateX] = useState(() => new Animated.Value(0));
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.95));
  const duration = isMotionReduced ? 0 : ANIMATION_MS;

  useEffect(() => createAnimation(scale, 1, duration).start(), [scale, duration]);

  function releaseCard(distance: number): void {
    const onSwipe = distance < 0 ? onSwipeLeft : onSwipeRight;
    if (!onSwipe || Math.abs(distance) < SWIPE_DISTANCE) {
      createAnimation(translateX, 0, duration).start();
      return;
    }
    createAnimation(translateX, Math.sign(distance) * width, duration).start(({ finished }) => {
      if (finished) onSwipe();
    });
  }

  const pan = Gesture.Pan()
    .withTestId('topic-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.setValue(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) =>
      releaseCard(isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0),
    );
  const rotate = translateX.interpolate({
    inputRange: [-width, width],
    outputRange: isMotionReduced ? ['0deg', '0deg'] : ['-12deg', '12deg'],
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { rotate }, { scale }] }]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
