import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useAdapters} from '@/adapters/AdaptersContext';
import StorefrontIllustration from '@/assets/illustrations/storefront.svg';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';

import AboutItem from './components/AboutItem';
import {CREDITS} from './credits';

const STORAGE_TOPICS = [
  'phone',
  'browsing',
  'account',
  'public',
  'crashes',
  'deletion',
] as const;

export default function AboutScreen(): ReactElement {
  const {t} = useTranslation();
  const {config} = useAdapters();
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollView contentContainerClassName="gap-4 px-5 pb-6">
        <View className="items-center gap-2">
          <View aria-hidden>
            <StorefrontIllustration width={144} height={120} />
          </View>
          <AppText variant="subtitle" color="secondary" className="text-center">
            {t('settings.about.tagline')}
          </AppText>
          <Badge
            tone="brand"
            label={t('settings.about.version', {version: config.appVersion})}
          />
        </View>
        <AppText role="heading" variant="title" className="pt-2">
          {t('settings.about.storedHeading')}
        </AppText>
        {STORAGE_TOPICS.map(topic => (
          <AboutItem
            key={topic}
            title={t(`settings.about.stored.${topic}.title`)}
            text={t(`settings.about.stored.${topic}.text`)}
          />
        ))}
        <AppText role="heading" variant="title" className="pt-2">
          {t('settings.about.creditsHeading')}
        </AppText>
        {CREDITS.map(({subject, sources}) => (
          <AboutItem
            key={subject}
            title={t(`settings.about.credit.${subject}`)}
            text={sources}
          />
        ))}
      </ScrollView>
    </SafeAreaScreen>
  );
}
