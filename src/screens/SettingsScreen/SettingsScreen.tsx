import {useAtomValue} from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {userIdAtom} from '@/atoms/session';
import AppText from '@/components/AppText';
import MenuRow from '@/components/MenuRow';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useProfile} from '@/hooks/useProfile';
import type {RootScreenProps} from '@/navigation/types';

import SectionDivider from './components/SectionDivider';
import SignOutRow from './components/SignOutRow';
import PreferencesSection from './sections/PreferencesSection';

export default function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useAtomValue(userIdAtom) !== null;
  const {data: profile} = useProfile();
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerClassName="pb-4">
        <PreferencesSection />
        <SectionDivider />
        {isSignedIn && (
          <>
            <MenuRow
              icon={Bell}
              label={t('notifications.settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
            <MenuRow
              icon={Ban}
              label={t('settings.blocked.title')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            <MenuRow
              icon={KeyRound}
              label={t(
                profile?.hasPassword
                  ? 'settings.password.change'
                  : 'settings.password.set',
              )}
              onPress={() => navigation.navigate('Password')}
            />
          </>
        )}
        <MenuRow
          icon={Info}
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        {isSignedIn && (
          <>
            <SectionDivider />
            <SignOutRow />
            <MenuRow
              icon={Trash}
              label={t('settings.deleteAccount.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        )}
        {profile && (
          <AppText
            variant="caption"
            color="tertiary"
            className="px-5 pt-2 text-center">
            {t('settings.signedInAs', {email: profile.email})}
          </AppText>
        )}
      </ScrollView>
    </SafeAreaScreen>
  );
}
