import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SignRow from '@/components/account/SignRow';
import type {BadgeProps} from '@/components/Badge';
import {isPending} from '@/offline/queue/actionRules';
import type {Draft, PublishAction} from '@/offline/types';
import {useStoredPhoto} from '@/offline/useStoredPhoto';

const stateTones = {
  draft: 'neutral',
  queued: 'brand',
  stopped: 'danger',
} satisfies Record<string, BadgeProps['tone']>;

function getState(sign: Draft | PublishAction): keyof typeof stateTones {
  if (!('state' in sign)) {
    return 'draft';
  }
  return isPending(sign) ? 'queued' : 'stopped';
}

/** A sign that exists only on this phone. */
export default function UnsentSignRow({
  sign,
}: {
  sign: Draft | PublishAction;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const photoUri = useStoredPhoto(sign.id);
  const state = getState(sign);
  const suggestedTitle = 'suggestion' in sign ? sign.suggestion.title : '';
  return (
    <SignRow
      title={
        sign.values.title.trim() ||
        suggestedTitle ||
        t('profile.signs.untitled')
      }
      thumbUri={photoUri}
      category={sign.values.category ?? 'other'}
      badges={[
        {tone: stateTones[state], label: t(`profile.signs.unsent.${state}`)},
      ]}
      onPress={() =>
        state === 'draft'
          ? navigation.navigate('Review', {draftId: sign.id})
          : navigation.navigate('Outbox')
      }
      className="px-5"
    />
  );
}
