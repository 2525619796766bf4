import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@/components/AppText';
import CityPicker from '@/components/CityPicker';
import type {LocateFailure} from '@/hooks/useLocateDevice';
import type {City} from '@/utils/cities';

interface CitySectionProps {
  /** Why the device's position was not used; undefined if the user chose a city. */
  failure: LocateFailure | undefined;
  onSelect: (city: City) => void;
}

export default function CitySection({
  failure,
  onSelect,
}: CitySectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title" className="px-5 pb-1 pt-3">
        {t('onboarding.city.title')}
      </AppText>
      <CityPicker
        onSelect={onSelect}
        header={
          <AppText variant="subtitle" color="secondary" className="px-5 py-2">
            {t(
              failure === 'noFix'
                ? 'onboarding.location.noFix'
                : 'onboarding.city.description',
            )}
          </AppText>
        }
      />
    </>
  );
}
