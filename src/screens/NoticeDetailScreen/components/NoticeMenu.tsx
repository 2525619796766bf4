import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import type {Notice} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import IconButton from '@/components/IconButton';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import BlockUserSheet from '@/modals/BlockUserSheet';
import DeleteNoticeSheet from '@/modals/DeleteNoticeSheet';
import MarkFilledSheet from '@/modals/MarkFilledSheet';
import MenuSheet, {type MenuItem} from '@/modals/MenuSheet';
import type {SheetControlProps} from '@/modals/Sheet';
import {getNoticePermissions} from '@/utils/noticeRules';
import {showToast} from '@/utils/showToast';

type SheetName = 'menu' | 'block' | 'markFilled' | 'delete';

export default function NoticeMenu({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useAdapters();
  const requireSignIn = useRequireSignIn();
  const permissions = getNoticePermissions(notice, useAtomValue(userIdAtom));
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const noticeId = notice.id;

  const getSheetProps = (name: SheetName): SheetControlProps => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const closeScreen = (): void => navigation.goBack();

  const items: (MenuItem | false)[] = [
    permissions.canShare && {
      icon: Share2,
      label: t('notice.menu.share'),
      onPress: () => {
        links
          .shareUrl(notice.shareUrl, notice.title)
          .catch(() => showToast(t('notice.noApp')));
      },
    },
    permissions.canEdit && {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigation.navigate('EditNotice', {noticeId}),
    },
    permissions.canMarkFilled && {
      icon: CircleCheck,
      label: t('notice.menu.markFilled'),
      onPress: () => setOpenSheet('markFilled'),
    },
    permissions.canClaim && {
      icon: Store,
      label: t('notice.menu.claim'),
      onPress: () =>
        requireSignIn(() => navigation.navigate('ClaimForm', {noticeId})),
    },
    permissions.canReport && {
      icon: Flag,
      label: t('notice.menu.report'),
      onPress: () =>
        requireSignIn(() =>
          navigation.navigate('Report', {
            targetType: 'notice',
            targetId: noticeId,
          }),
        ),
    },
    permissions.canReport && {
      icon: Ban,
      label: t('notice.menu.block'),
      isDestructive: true,
      onPress: () => requireSignIn(() => setOpenSheet('block')),
    },
    permissions.canDelete && {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        isFloating
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        {...getSheetProps('menu')}
        title={t('common.more')}
        items={items.filter(item => item !== false)}
      />
      <BlockUserSheet
        {...getSheetProps('block')}
        user={notice.poster}
        onBlocked={closeScreen}
      />
      <MarkFilledSheet {...getSheetProps('markFilled')} noticeId={noticeId} />
      <DeleteNoticeSheet
        {...getSheetProps('delete')}
        noticeId={noticeId}
        onDeleted={closeScreen}
      />
    </>
  );
}
