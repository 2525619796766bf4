import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses its placeholder shapes and announces them as one loading indicator. */
export default function Skeleton({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}>
      {children}
    </Animated.View>
  );
}
