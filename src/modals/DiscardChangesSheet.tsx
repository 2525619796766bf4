import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** While `hasChanges`, asks before the screen that renders it is left. */
export default function DiscardChangesSheet({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({data}) => setHeldAction(data.action));

  return (
    <ConfirmSheet
      isVisible={heldAction !== null}
      onClose={() => setHeldAction(null)}
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => heldAction && navigation.dispatch(heldAction)}
    />
  );
}
