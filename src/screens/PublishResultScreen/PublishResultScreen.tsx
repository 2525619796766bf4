import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import type {RootScreenProps} from '@/navigation/types';
import {queuedActionsAtom} from '@/offline/outboxAtoms';
import {publishedNoticeIdsAtom} from '@/offline/queue/activityAtoms';
import {useStoredPhoto} from '@/offline/useStoredPhoto';

import DuplicateSection from './sections/DuplicateSection';
import ModerationSection from './sections/ModerationSection';
import RefusalSection from './sections/RefusalSection';
import UploadSection from './sections/UploadSection';

/** Follows one notice from the queue to the result of moderation. */
export default function PublishResultScreen({
  route,
}: RootScreenProps<'PublishResult'>): ReactElement {
  const {actionId} = route.params;
  const action = useAtomValue(queuedActionsAtom).find(
    ({id}) => id === actionId,
  );
  const noticeId = useAtomValue(publishedNoticeIdsAtom)[actionId];
  const photoUri = useStoredPhoto(actionId);

  function renderSection(): ReactElement | null {
    if (noticeId !== undefined) {
      return <ModerationSection noticeId={noticeId} />;
    }
    if (action?.type !== 'publish') {
      return null;
    }
    const {state} = action;
    const props = {action, photoUri};
    switch (state.status) {
      case 'duplicate':
        return (
          <DuplicateSection {...props} existingNotice={state.existingNotice} />
        );
      case 'failed':
        return <RefusalSection {...props} failure={state.failure} />;
      default:
        return <UploadSection {...props} />;
    }
  }

  return (
    <SafeAreaScreen>
      <ScreenHeader />
      {renderSection()}
    </SafeAreaScreen>
  );
}
