import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import ErrorIllustration from '@/assets/illustrations/error.svg';

import EmptyState from './EmptyState';

export default function CrashFallback({
  onRecover,
}: {
  onRecover: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView className="bg-white" contentContainerClassName="grow">
      <EmptyState
        illustration={ErrorIllustration}
        title={t('common.crash.title')}
        description={t('common.crash.description')}
        action={{label: t('common.crash.action'), onPress: onRecover}}
      />
    </ScrollView>
  );
}
