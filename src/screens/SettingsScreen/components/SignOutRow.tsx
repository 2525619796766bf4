import {useAtomValue, useSetAtom} from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {signOutAtom} from '@/account/signOutAtoms';
import MenuRow from '@/components/MenuRow';
import ConfirmSheet from '@/modals/ConfirmSheet';
import {queuedActionsAtom} from '@/offline/outboxAtoms';

export default function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const signOut = useSetAtom(signOutAtom);
  const queuedCount = useAtomValue(queuedActionsAtom).length;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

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
        onConfirm={() => {
          setIsSheetVisible(false);
          void signOut();
        }}
      />
    </>
  );
}
