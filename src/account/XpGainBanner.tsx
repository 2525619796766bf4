import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import {color, floatingShadow} from '@/constant/theme';

import type {ProgressGain} from './getProgressGain';
import PopIn from './PopIn';

const VISIBLE_DURATION_MS = 3500;

/** Shows `gain` briefly after it mounts. */
export default function XpGainBanner({
  gain,
}: {
  gain: ProgressGain;
}): ReactElement | null {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const [message] = useState(() => t('common.xpGain', {points: gain.points}));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeout = setTimeout(() => setIsVisible(false), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!isVisible) {
    return null;
  }
  return (
    <View
      className="pointer-events-none absolute inset-x-3 items-center"
      style={{top: top + 6}}>
      <PopIn>
        <View
          role="status"
          className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-sheet bg-accent px-4 py-2"
          style={floatingShadow}>
          <Sparkles size={18} color={color.primary} />
          <AppText variant="heading">{message}</AppText>
          {gain.streakDayCount !== null && (
            <View className="ml-1.5 flex-row items-center gap-1">
              <Flame size={16} color={color.primary} />
              <AppText variant="label">
                {t('profile.streak.current', {count: gain.streakDayCount})}
              </AppText>
            </View>
          )}
        </View>
      </PopIn>
    </View>
  );
}
