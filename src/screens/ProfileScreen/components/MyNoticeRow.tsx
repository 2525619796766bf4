import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import SignRow from '@/components/account/SignRow';
import IconButton from '@/components/IconButton';
import {getStatusBadges} from '@/components/notice/getStatusBadges';

interface MyNoticeRowProps {
  notice: Notice;
  onOpenMenu: () => void;
}

export default function MyNoticeRow({
  notice,
  onOpenMenu,
}: MyNoticeRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, title, rejectionReason} = notice;
  return (
    <SignRow
      title={title}
      thumbUri={notice.thumbUrl}
      category={notice.category}
      badges={getStatusBadges(t, notice)}
      note={
        rejectionReason === null
          ? undefined
          : t(`profile.rejectionReason.${rejectionReason}`)
      }
      onPress={() => navigation.navigate('NoticeDetail', {noticeId: id})}
      className="pl-5 pr-2"
      trailing={
        <IconButton
          icon={Ellipsis}
          iconColor="secondary"
          label={t('profile.signs.options', {title})}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
