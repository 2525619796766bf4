import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import NotificationRadiusField from '@/components/account/NotificationRadiusField';
import ProfileGate from '@/components/account/ProfileGate';
import PushSettingsCard from '@/components/account/PushSettingsCard';
import CityPicker from '@/components/CityPicker';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useBackButton} from '@/hooks/useBackButton';

import {useSaveHome} from './hooks/useSaveHome';
import HomeSection from './sections/HomeSection';

export default function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {mutate: saveHome} = useSaveHome();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const closeCityPicker = (): void => setIsChoosingCity(false);
  useBackButton(isChoosingCity ? closeCityPicker : undefined);

  if (isChoosingCity) {
    return (
      <SafeAreaScreen>
        <ScreenHeader
          title={t('notifications.settings.home')}
          onBack={closeCityPicker}
        />
        <CityPicker
          onSelect={city => {
            saveHome(city);
            closeCityPicker();
          }}
        />
      </SafeAreaScreen>
    );
  }
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('notifications.settings.title')} />
      <ProfileGate>
        {profile => (
          <ScrollView contentContainerClassName="gap-5 px-5 pb-6 pt-1">
            <PushSettingsCard profile={profile} />
            <NotificationRadiusField profile={profile} />
            <HomeSection
              profile={profile}
              onChooseCity={() => setIsChoosingCity(true)}
            />
          </ScrollView>
        )}
      </ProfileGate>
    </SafeAreaScreen>
  );
}
