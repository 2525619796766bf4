import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {SvgProps} from 'react-native-svg';

import AppText from '@/components/AppText';
import {useIsShortScreen} from '@/hooks/useIsShortScreen';

interface FormIntroProps {
  illustration: FC<SvgProps>;
  title: string;
  description: string;
}

/** The illustration gives way to the fields on a short screen or above the keyboard. */
export default function FormIntro({
  illustration: Illustration,
  title,
  description,
}: FormIntroProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <View className="items-center gap-2 pb-1">
      {!isShortScreen && !isKeyboardVisible && (
        <View aria-hidden>
          <Illustration width={168} height={140} />
        </View>
      )}
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText
        variant="subtitle"
        color="secondary"
        className="max-w-full text-center">
        {description}
      </AppText>
    </View>
  );
}
