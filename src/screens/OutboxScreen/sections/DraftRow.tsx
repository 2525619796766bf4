import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import {removeDraftAtom} from '@/offline/drafts/draftAtoms';
import type {Draft} from '@/offline/types';

import OutboxCard from '../components/OutboxCard';
import StoredThumbnail from '../components/StoredThumbnail';

const recognitionTones = {
  pending: 'neutral',
  done: 'open',
  failed: 'danger',
  skipped: 'neutral',
} as const;

export default function DraftRow({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAge} = useFormatters();
  const removeDraft = useSetAtom(removeDraftAtom);
  const {id, values, suggestion, recognition} = draft;
  return (
    <OutboxCard
      leading={<StoredThumbnail ownerId={id} category={values.category} />}
      title={values.title.trim() || suggestion.title || t('outbox.untitled')}
      subtitle={formatAge(draft.createdAt)}
      badge={{
        tone: recognitionTones[recognition.status],
        label: t(`outbox.draftStatus.${recognition.status}`),
      }}
      actions={[
        {
          label: t('outbox.continue'),
          onPress: () => navigation.navigate('Review', {draftId: id}),
        },
      ]}
      discard={{
        description: t('outbox.discard.unsent'),
        onConfirm: () => removeDraft(id),
      }}
    />
  );
}
