import {useSetAtom} from 'jotai';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {originAtom} from '@/atoms/origin';
import AppText from '@/components/AppText';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import {useBackButton} from '@/hooks/useBackButton';
import type {LocateFailure} from '@/hooks/useLocateDevice';
import {createCityOrigin} from '@/utils/createOrigin';

import LanguagePicker from './components/LanguagePicker';
import CitySection from './sections/CitySection';
import LocationSection from './sections/LocationSection';
import SlidesSection from './sections/SlidesSection';

type Step =
  | {name: 'slides'}
  | {name: 'location'}
  | {name: 'city'; failure?: LocateFailure};

/** Setting the origin ends onboarding: the navigator then shows the feed. */
export default function OnboardingScreen(): ReactElement {
  const setOrigin = useSetAtom(originAtom);
  const [step, setStep] = useState<Step>({name: 'slides'});

  const showPreviousStep = (): void =>
    setStep(step.name === 'city' ? {name: 'location'} : {name: 'slides'});
  useBackButton(step.name === 'slides' ? undefined : showPreviousStep);

  return (
    <SafeAreaScreen>
      <View className="flex-row items-center justify-between px-5 py-1">
        <AppText variant="title" color="brand" className="font-extrabold">
          vitrina
        </AppText>
        <LanguagePicker />
      </View>
      {match(step)
        .with({name: 'slides'}, () => (
          <SlidesSection onFinish={() => setStep({name: 'location'})} />
        ))
        .with({name: 'location'}, () => (
          <LocationSection
            onLocated={setOrigin}
            onChooseCity={failure => setStep({name: 'city', failure})}
          />
        ))
        .with({name: 'city'}, ({failure}) => (
          <CitySection
            failure={failure}
            onSelect={city => setOrigin(createCityOrigin(city))}
          />
        ))
        .exhaustive()}
    </SafeAreaScreen>
  );
}
