import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Comment, ReportTargetType} from '@/api/generated/api';
import IconButton from '@/components/IconButton';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import MenuSheet from '@/modals/MenuSheet';

interface CommentMenuProps {
  comment: Comment;
  canBlockAuthor: boolean;
  onBlockAuthor: () => void;
}

export default function CommentMenu({
  comment,
  canBlockAuthor,
  onBlockAuthor,
}: CommentMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [isVisible, setIsVisible] = useState(false);
  const name = comment.author.displayName ?? t('common.unnamedUser');

  const openReport = (targetType: ReportTargetType, targetId: string): void =>
    requireSignIn(() => navigation.navigate('Report', {targetType, targetId}));

  return (
    <>
      <IconButton
        icon={Ellipsis}
        iconColor="tertiary"
        label={t('comments.menu.label', {name})}
        onPress={() => setIsVisible(true)}
        className="-mx-2.5 -mt-3"
      />
      <MenuSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={name}
        items={[
          {
            icon: Flag,
            label: t('comments.menu.reportComment'),
            onPress: () => openReport('comment', comment.id),
          },
          {
            icon: UserX,
            label: t('comments.menu.reportAuthor'),
            onPress: () => openReport('user', comment.authorId),
          },
          canBlockAuthor && {
            icon: Ban,
            label: t('comments.menu.blockAuthor'),
            isDestructive: true,
            onPress: () => requireSignIn(onBlockAuthor),
          },
        ].filter(item => item !== false)}
      />
    </>
  );
}
