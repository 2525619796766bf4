import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldError from '@/components/form/FieldError';
import {color} from '@/constant/theme';
import {useIsOnline} from '@/hooks/useIsOnline';
import ConfirmSheet from '@/modals/ConfirmSheet';
import {removeActionAtom, retryActionAtom} from '@/offline/queue/actionAtoms';
import {getFailureMessage} from '@/offline/queue/actionRules';
import type {CommentAction, VoteAction} from '@/offline/types';

/** Says that a vote or comment is on its way, or why it was refused. */
export default function QueuedActionStatus({
  action,
}: {
  action: VoteAction | CommentAction;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retryAction = useSetAtom(retryActionAtom);
  const removeAction = useSetAtom(removeActionAtom);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {id: actionId, noticeId, state} = action;
  const isComment = action.type === 'comment';

  if (state.status !== 'failed') {
    return (
      <View className="flex-row items-center gap-1.5">
        <Clock size={14} color={color.secondary} />
        <AppText variant="caption" color="secondary" className="flex-1">
          {t(isOnline ? 'notice.queued.sending' : 'notice.queued.offline')}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <FieldError
        message={t('notice.queued.refused', {
          reason: getFailureMessage(t, state.failure),
        })}
      />
      <View className="flex-row flex-wrap gap-x-5">
        <Button
          variant="link"
          label={t('common.retry')}
          onPress={() => retryAction(actionId)}
          className="px-0"
        />
        {isComment && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('CommentForm', {noticeId, actionId})
            }
            className="min-w-11 px-0"
          />
        )}
        <Button
          variant="plain"
          label={t('common.discard.confirm')}
          onPress={() =>
            isComment ? setIsConfirmingDiscard(true) : removeAction(actionId)
          }
          className="px-0"
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title={t('common.discard.title')}
        description={t('common.discard.description')}
        confirmLabel={t('common.discard.confirm')}
        isDestructive
        onConfirm={() => removeAction(actionId)}
      />
    </View>
  );
}
