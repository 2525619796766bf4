import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import Button from '@/components/Button';
import MarkFilledSheet from '@/modals/MarkFilledSheet';
import {getNoticePermissions} from '@/utils/noticeRules';

export default function OwnerActions({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useAtomValue(userIdAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {canEdit, canMarkFilled} = getNoticePermissions(notice, userId);
  return (
    <>
      {canEdit && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('claims.editContacts')}
          onPress={() =>
            navigation.navigate('EditNotice', {noticeId: notice.id})
          }
          className="min-h-11"
        />
      )}
      {canMarkFilled && (
        <Button
          icon={CircleCheck}
          label={t('claims.markFilled.action')}
          onPress={() => setIsSheetVisible(true)}
          className="min-h-11"
        />
      )}
      <MarkFilledSheet
        noticeId={notice.id}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
