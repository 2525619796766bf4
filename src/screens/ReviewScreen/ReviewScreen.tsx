import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import type {RootScreenProps} from '@/navigation/types';
import {draftsAtom} from '@/offline/outboxAtoms';

import DraftForm from './sections/DraftForm';

export default function ReviewScreen({
  route,
}: RootScreenProps<'Review'>): ReactElement {
  const {t} = useTranslation();
  const draft = useAtomValue(draftsAtom).find(
    ({id}) => id === route.params.draftId,
  );
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('review.title')} />
      {draft && <DraftForm key={draft.id} draft={draft} />}
    </SafeAreaScreen>
  );
}
