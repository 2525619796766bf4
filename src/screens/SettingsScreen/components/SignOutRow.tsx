import {useAtomValue, useSetAtom} from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApi} from '@/api/ApiContext';
import {deleteSession} from '@/api/generated/api';
import {endSessionAtom} from '@/atoms/session';
import MenuRow from '@/components/MenuRow';
import ConfirmSheet from '@/modals/ConfirmSheet';
import {queuedActionsAtom} from '@/offline/outboxAtoms';

export default function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const api = useApi();
  const endSession = useSetAtom(endSessionAtom);
  const queuedCount = useAtomValue(queuedActionsAtom).length;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function signOut(): void {
    setIsSheetVisible(false);
    // Sign-out must work offline too: the phone forgets the token either way.
    deleteSession(api).catch(() => undefined);
    void endSession();
  }

  return (
    <>
      <MenuRow
        icon={LogOut}
        label={t('settings.signOut.action')}
        hasChevron={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('settings.signOut.title')}
        description={
          queuedCount > 0
            ? t('settings.signOut.queued', {count: queuedCount})
            : t('settings.signOut.description')
        }
        confirmLabel={t('settings.signOut.action')}
        isDestructive={queuedCount > 0}
        onConfirm={signOut}
      />
    </>
  );
}
