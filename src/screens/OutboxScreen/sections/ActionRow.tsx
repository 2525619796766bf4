import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useAtomValue, useStore} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';
import {reopenDraftAtom} from '@/offline/drafts/draftAtoms';
import {removeActionAtom, retryActionAtom} from '@/offline/queue/actionAtoms';
import {
  getFailureMessage,
  isEditable,
  isPending,
} from '@/offline/queue/actionRules';
import {queueActivityAtom} from '@/offline/queue/activityAtoms';
import type {QueuedAction} from '@/offline/types';

import ActionThumbnail from '../components/ActionThumbnail';
import OutboxCard, {type CardAction} from '../components/OutboxCard';

const statusTones = {
  sending: 'brand',
  waiting: 'neutral',
  unconfirmed: 'neutral',
  failed: 'danger',
  duplicate: 'uncertain',
} as const;

function describeAction(t: TFunction, action: QueuedAction): string {
  switch (action.type) {
    case 'vote':
      return t(`outbox.vote.${action.value}`);
    case 'comment':
      return t('outbox.comment', {text: action.comment.text});
    case 'publish':
      return t('outbox.newSign');
  }
}

export default function ActionRow({
  action,
}: {
  action: QueuedAction;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const isOnline = useIsOnline();
  const activity = useAtomValue(queueActivityAtom);
  const {id, state} = action;
  const isSending = activity.status === 'sending' && activity.actionId === id;
  const status = isSending ? 'sending' : state.status;

  const editAction = (): void => {
    if (action.type === 'comment') {
      navigation.navigate('CommentForm', {
        noticeId: action.noticeId,
        actionId: id,
      });
    } else if (store.set(reopenDraftAtom, id)) {
      navigation.navigate('Review', {draftId: id});
    }
  };

  const cardActions: CardAction[] = [];
  if (status === 'duplicate') {
    cardActions.push({
      label: t('outbox.compare'),
      onPress: () => navigation.navigate('PublishResult', {actionId: id}),
    });
  }
  const isInBackoff =
    isPending(action) && isOnline && activity.status === 'backoff';
  if (status === 'failed' || isInBackoff) {
    cardActions.push({
      label: t('common.retry'),
      onPress: () => store.set(retryActionAtom, id),
    });
  }
  if (action.type !== 'vote' && isEditable(action) && !isSending) {
    cardActions.push({label: t('common.edit'), onPress: editAction});
  }

  const discard = {
    description: t(
      isEditable(action)
        ? 'outbox.discard.unsent'
        : 'outbox.discard.unconfirmed',
    ),
    onConfirm: () => store.set(removeActionAtom, id),
  };

  return (
    <OutboxCard
      leading={<ActionThumbnail action={action} />}
      title={
        action.type === 'publish' ? action.values.title : action.noticeTitle
      }
      subtitle={describeAction(t, action)}
      badge={{tone: statusTones[status], label: t(`outbox.status.${status}`)}}
      error={
        state.status === 'failed'
          ? getFailureMessage(t, state.failure)
          : undefined
      }
      actions={cardActions}
      discard={isSending ? undefined : discard}
    />
  );
}
