import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import {mergeClassNames} from '@/utils/mergeClassNames';

const cornerClassNames = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Touches pass through to the camera, for focus and zoom. */
export default function FrameGuide(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="pointer-events-none flex-1 gap-3 px-7 pb-5 pt-7">
      <View className="flex-1">
        {cornerClassNames.map(className => (
          <View
            key={className}
            className={mergeClassNames(
              'absolute size-11 border-accent',
              className,
            )}
          />
        ))}
      </View>
      <View className="self-center rounded-full bg-black/60 px-3.5 py-1.5">
        <AppText variant="label" color="white" className="text-center">
          {t('capture.frameHint')}
        </AppText>
      </View>
    </View>
  );
}
