import {StackActions, useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {reopenDraftAtom} from '@/offline/drafts/draftAtoms';
import {getFailureMessage} from '@/offline/queue/actionRules';
import type {Failure, PublishAction} from '@/offline/types';

import ExitButtons from '../components/ExitButtons';
import ResultLayout from '../components/ResultLayout';

interface RefusalSectionProps {
  action: PublishAction;
  photoUri: string | null;
  failure: Failure;
}

export default function RefusalSection({
  action,
  photoUri,
  failure,
}: RefusalSectionProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reopenDraft = useSetAtom(reopenDraftAtom);

  const editNotice = (): void => {
    if (reopenDraft(action.id)) {
      navigation.dispatch(StackActions.replace('Review', {draftId: action.id}));
    }
  };

  return (
    <ResultLayout
      photoUri={photoUri}
      category={action.values.category}
      tone="uncertain"
      icon={TriangleAlert}
      title={t('review.result.refused.title')}
      description={getFailureMessage(t, failure)}
      actions={
        failure.code === 'validationFailed' ? (
          <Button label={t('review.result.refused.fix')} onPress={editNotice} />
        ) : (
          <ExitButtons />
        )
      }>
      <AppText variant="caption" color="tertiary" className="text-center">
        {t('review.result.refused.kept')}
      </AppText>
    </ResultLayout>
  );
}
