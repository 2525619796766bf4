import {useAtom, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {distanceUnitAtom, languageAtom} from '@/atoms/preferences';
import {userIdAtom} from '@/atoms/session';
import NotificationRadiusField from '@/components/account/NotificationRadiusField';
import SegmentedField from '@/components/form/SegmentedField';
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
      <SegmentedField
        label={t('settings.language')}
        options={LANGUAGES}
        getOptionLabel={option => LANGUAGE_NAMES[option]}
        value={language}
        onChange={setLanguage}
      />
      {isSignedIn && (
        <SegmentedField
          label={t('settings.distanceUnit')}
          options={DISTANCE_UNITS}
          getOptionLabel={option => t(`settings.unit.${option}`)}
          value={distanceUnit}
          onChange={setDistanceUnit}
        />
      )}
      {profile && <NotificationRadiusField profile={profile} />}
    </View>
  );
}
