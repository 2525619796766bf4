import {useSetAtom} from 'jotai';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type SavedNotice, unsaveNoticeAtom} from '@/atoms/savedNotices';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import IconButton from '@/components/IconButton';
import ListSkeleton from '@/components/ListSkeleton';
import NoticeCard from '@/components/notice/NoticeCard';

import {useCachedNotice} from '../hooks/useCachedNotice';

interface SavedRowProps {
  savedNotice: SavedNotice;
  isSyncing: boolean;
}

export default function SavedRow({
  savedNotice: {id, title},
  isSyncing,
}: SavedRowProps): ReactElement {
  const {t} = useTranslation();
  const unsaveNotice = useSetAtom(unsaveNoticeAtom);
  const notice = useCachedNotice(id);

  if (notice) {
    return <NoticeCard notice={notice} />;
  }
  // The title waits for the sync, which may find that its poster is blocked.
  if (isSyncing) {
    return <ListSkeleton leading="photo" rowCount={1} />;
  }
  return (
    <View className="flex-row items-center gap-2 py-3.5 pl-5 pr-2">
      <View className="flex-1 items-start gap-1.5">
        <AppText variant="heading" color="secondary" numberOfLines={2}>
          {title}
        </AppText>
        <Badge
          tone="neutral"
          label={t(
            notice === null ? 'feed.saved.removed' : 'common.loadFailed',
          )}
        />
      </View>
      <IconButton
        icon={BookmarkX}
        iconColor="secondary"
        label={`${t('notice.unsave')}: ${title}`}
        onPress={() => unsaveNotice(id)}
      />
    </View>
  );
}
