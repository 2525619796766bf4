import {useAtom, useSetAtom} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';
import {
  MAX_SAVED_NOTICE_COUNT,
  savedNoticesAtom,
  unsaveNoticeAtom,
} from '@/atoms/savedNotices';
import IconButton from '@/components/IconButton';
import {showToast} from '@/utils/showToast';

export default function SaveButton({
  notice: {id, posterId, title},
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const [savedNotices, setSavedNotices] = useAtom(savedNoticesAtom);
  const unsaveNotice = useSetAtom(unsaveNoticeAtom);
  const isSaved = savedNotices.some(saved => saved.id === id);

  const saveNotice = (): void => {
    if (savedNotices.length >= MAX_SAVED_NOTICE_COUNT) {
      showToast(t('notice.saveLimit', {limit: MAX_SAVED_NOTICE_COUNT}));
      return;
    }
    setSavedNotices([{id, posterId, title}, ...savedNotices]);
    showToast(t('notice.saved'));
  };

  return (
    <IconButton
      isFloating
      icon={Bookmark}
      iconColor={isSaved ? 'brand' : 'primary'}
      isIconFilled={isSaved}
      label={t(isSaved ? 'notice.unsave' : 'notice.save')}
      onPress={isSaved ? () => unsaveNotice(id) : saveNotice}
    />
  );
}
