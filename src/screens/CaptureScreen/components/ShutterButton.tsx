import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

interface ShutterButtonProps {
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export default function ShutterButton({
  isDisabled,
  isBusy,
  onPress,
}: ShutterButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('capture.shutter')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={mergeClassNames(
        'size-[88px] rounded-full border-4 border-accent p-1',
        isDisabled && 'opacity-40',
      )}>
      <View className="flex-1 items-center justify-center rounded-full bg-white">
        {isBusy && <ActivityIndicator aria-hidden color={color.primary} />}
      </View>
    </Touchable>
  );
}
