import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import CameraIllustration from '@/assets/illustrations/camera.svg';
import StorefrontIllustration from '@/assets/illustrations/storefront.svg';
import VotesIllustration from '@/assets/illustrations/votes.svg';
import Button from '@/components/Button';
import {mergeClassNames} from '@/utils/mergeClassNames';

import Slide from '../components/Slide';

const slides = [
  {name: 'find', illustration: StorefrontIllustration},
  {name: 'share', illustration: CameraIllustration},
  {name: 'confirm', illustration: VotesIllustration},
] as const;

export default function SlidesSection({
  onFinish,
}: {
  onFinish: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === slides.length - 1;

  const showNextSlide = (): void =>
    pagerRef.current?.scrollTo({
      x: (slideIndex + 1) * width,
      animated: !isMotionReduced,
    });

  return (
    <>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {slides.map(({name, illustration}, index) => (
          <View
            key={name}
            aria-hidden={index !== slideIndex}
            className="h-full"
            style={{width}}>
            <Slide
              illustration={illustration}
              title={t(`onboarding.slides.${name}.title`)}
              description={t(`onboarding.slides.${name}.description`)}
            />
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', {
          current: slideIndex + 1,
          total: slides.length,
        })}
        className="flex-row justify-center gap-1.5 pb-6 pt-2">
        {slides.map(({name}, index) => (
          <View
            key={name}
            className={mergeClassNames(
              'h-2 rounded-full',
              index === slideIndex ? 'w-6 bg-brand' : 'w-2 bg-disabled',
            )}
          />
        ))}
      </View>
      <View className="gap-1 px-5 pb-1">
        <Button
          label={t(isLastSlide ? 'onboarding.start' : 'onboarding.next')}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
        <View className="min-h-11">
          {!isLastSlide && (
            <Button
              variant="plain"
              label={t('onboarding.skip')}
              onPress={onFinish}
            />
          )}
        </View>
      </View>
    </>
  );
}
