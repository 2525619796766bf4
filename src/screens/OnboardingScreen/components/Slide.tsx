import type {FC, ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import AppText from '@/components/AppText';
import {useIsShortScreen} from '@/hooks/useIsShortScreen';

interface SlideProps {
  illustration: FC<SvgProps>;
  title: string;
  description: string;
}

export default function Slide({
  illustration: Illustration,
  title,
  description,
}: SlideProps): ReactElement {
  const {width, height} = useWindowDimensions();
  const isShort = useIsShortScreen();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-6 py-2">
      <View aria-hidden className={isShort ? undefined : 'mb-4'}>
        <Illustration
          width={width - 48}
          height={height * (isShort ? 0.27 : 0.33)}
        />
      </View>
      <AppText
        role="heading"
        variant={isShort ? 'title' : 'display'}
        className="text-center">
        {title}
      </AppText>
      <AppText
        variant={isShort ? 'subtitle' : 'body'}
        color="secondary"
        className="text-center">
        {description}
      </AppText>
    </ScrollView>
  );
}
