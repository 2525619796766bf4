import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import DeleteNoticeSheet from '@/modals/DeleteNoticeSheet';
import MenuSheet, {type MenuItem} from '@/modals/MenuSheet';
import type {SheetControlProps} from '@/modals/Sheet';
import {getNoticePermissions} from '@/utils/noticeRules';

interface MyNoticeMenuProps extends SheetControlProps {
  notice: Notice;
}

export default function MyNoticeMenu({
  notice,
  ...sheetProps
}: MyNoticeMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useAtomValue(userIdAtom);
  const [isDeleting, setIsDeleting] = useState(false);
  const noticeId = notice.id;
  const editItem: MenuItem = {
    icon: Pencil,
    label: t('common.edit'),
    onPress: () => navigation.navigate('EditNotice', {noticeId}),
  };
  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={notice.title}
        items={[
          {
            icon: Eye,
            label: t('profile.signs.open'),
            onPress: () => navigation.navigate('NoticeDetail', {noticeId}),
          },
          ...(getNoticePermissions(notice, userId).canEdit ? [editItem] : []),
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      <DeleteNoticeSheet
        noticeId={noticeId}
        isVisible={isDeleting}
        onClose={() => setIsDeleting(false)}
      />
    </>
  );
}
