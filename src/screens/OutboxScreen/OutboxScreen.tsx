import {useAtomValue} from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import OutboxIllustration from '@/assets/illustrations/outbox.svg';
import EmptyState from '@/components/EmptyState';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {RootScreenProps} from '@/navigation/types';
import {draftsAtom, queuedActionsAtom} from '@/offline/outboxAtoms';
import {isPending} from '@/offline/queue/actionRules';
import type {QueuedAction} from '@/offline/types';

import OutboxGroup from './components/OutboxGroup';
import ActionRow from './sections/ActionRow';
import DraftRow from './sections/DraftRow';

const renderAction = (action: QueuedAction): ReactElement => (
  <ActionRow key={action.id} action={action} />
);

export default function OutboxScreen({
  navigation,
}: RootScreenProps<'Outbox'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const actions = useAtomValue(queuedActionsAtom);
  const drafts = useAtomValue(draftsAtom);
  const isEmpty = actions.length + drafts.length === 0;

  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('outbox.title')} />
      <ScrollView
        contentContainerClassName={isEmpty ? 'grow' : 'gap-6 px-5 pb-6 pt-2'}>
        {isEmpty && (
          <EmptyState
            illustration={OutboxIllustration}
            title={t('outbox.empty.title')}
            description={t('outbox.empty.description')}
            action={{
              label: t('common.tab.Capture'),
              icon: Camera,
              onPress: () => navigation.popTo('Main', {screen: 'Capture'}),
            }}
          />
        )}
        <OutboxGroup
          title={t('outbox.group.needsInput')}
          rows={actions.filter(action => !isPending(action)).map(renderAction)}
        />
        <OutboxGroup
          title={t('outbox.group.pending')}
          hint={isOnline ? undefined : t('outbox.offlineHint')}
          rows={actions.filter(isPending).map(renderAction)}
        />
        <OutboxGroup
          title={t('outbox.group.drafts')}
          rows={drafts.map(draft => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        />
      </ScrollView>
    </SafeAreaScreen>
  );
}
