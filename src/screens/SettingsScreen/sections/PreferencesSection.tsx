import {useAtom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {distanceUnitAtom, languageAtom} from '@/atoms/preferences';
import {userIdAtom} from '@/atoms/session';
import NotificationRadiusChips from '@/components/account/NotificationRadiusChips';
import FieldLabel from '@/components/form/FieldLabel';
import SegmentedControl from '@/components/SegmentedControl';
import {useProfile} from '@/hooks/useProfile';
import {LANGUAGE_NAMES, LANGUAGES} from '@/locales/languages';
import type {DistanceUnit} from '@/utils/distance';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];

export default function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const {data: profile} = useProfile();
  const [language, setLanguage] = useAtom(languageAtom);
  const [distanceUnit, setDistanceUnit] = useAtom(distanceUnitAtom);
  return (
    <View className="gap-4 px-5 pb-4 pt-2">
      <View className="gap-1.5">
        <FieldLabel label={t('settings.language')} />
        <SegmentedControl
          role="radiogroup"
          label={t('settings.language')}
          options={LANGUAGES}
          getOptionLabel={option => LANGUAGE_NAMES[option]}
          value={language}
          onChange={setLanguage}
        />
      </View>
      {isSignedIn && (
        <View className="gap-1.5">
          <FieldLabel label={t('settings.distanceUnit')} />
          <SegmentedControl
            role="radiogroup"
            label={t('settings.distanceUnit')}
            options={DISTANCE_UNITS}
            getOptionLabel={option => t(`settings.unit.${option}`)}
            value={distanceUnit}
            onChange={setDistanceUnit}
          />
        </View>
      )}
      {profile && <NotificationRadiusChips profile={profile} />}
    </View>
  );
}
