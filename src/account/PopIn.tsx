import {type ReactElement, type ReactNode, useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

interface PopInProps {
  delayMs?: number;
  children: ReactNode;
}

/** Springs to full size. Under the system's reduced motion, Reanimated skips the animation. */
export default function PopIn({
  delayMs = 0,
  children,
}: PopInProps): ReactElement {
  const scale = useSharedValue(0.4);
  const style = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => {
    scale.set(
      withDelay(delayMs, withSpring(1, {duration: 400, dampingRatio: 0.55})),
    );
  }, [delayMs, scale]);
  return <Animated.View style={style}>{children}</Animated.View>;
}
