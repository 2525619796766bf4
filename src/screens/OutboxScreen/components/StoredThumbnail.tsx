import type {ReactElement} from 'react';

import type {Category} from '@/api/generated/api';
import NoticeThumbnail from '@/components/notice/NoticeThumbnail';
import {useStoredPhoto} from '@/offline/useStoredPhoto';

interface StoredThumbnailProps {
  ownerId: string;
  category: Category | null;
}

export default function StoredThumbnail({
  ownerId,
  category,
}: StoredThumbnailProps): ReactElement {
  const uri = useStoredPhoto(ownerId);
  return <NoticeThumbnail uri={uri} category={category ?? 'other'} size={48} />;
}
