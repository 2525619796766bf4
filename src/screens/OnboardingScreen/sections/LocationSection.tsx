import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import LocationIllustration from '@/assets/illustrations/location.svg';
import type {Origin} from '@/atoms/origin';
import Button from '@/components/Button';
import {type LocateFailure, useLocateDevice} from '@/hooks/useLocateDevice';

import Slide from '../components/Slide';

interface LocationSectionProps {
  onLocated: (origin: Origin) => void;
  onChooseCity: (failure?: LocateFailure) => void;
}

export default function LocationSection({
  onLocated,
  onChooseCity,
}: LocationSectionProps): ReactElement {
  const {t} = useTranslation();
  const locate = useLocateDevice();
  return (
    <>
      <Slide
        illustration={LocationIllustration}
        title={t('onboarding.location.title')}
        description={t('onboarding.location.description')}
      />
      <View className="gap-1 px-5 pb-1 pt-2">
        <Button
          icon={LocateFixed}
          label={t('onboarding.location.use')}
          isLoading={locate.isPending}
          onPress={() =>
            locate.mutate(undefined, {
              onSuccess: ({origin, failure}) =>
                origin ? onLocated(origin) : onChooseCity(failure),
            })
          }
        />
        <Button
          variant="plain"
          label={t('onboarding.location.chooseCity')}
          onPress={() => onChooseCity()}
        />
      </View>
    </>
  );
}
