import type {ReactElement} from 'react';

import ListSkeleton from '@/components/ListSkeleton';
import NoticeCard from '@/components/notice/NoticeCard';
import type {PinMarker} from '@/hooks/useMapContent';
import {useNotice} from '@/hooks/useNotice';

import PinRow from './PinRow';

/** When the notice cannot be loaded, the pin's own fields still lead to it. */
export default function PinCard({pin}: {pin: PinMarker}): ReactElement {
  const {data: notice, isPending} = useNotice(pin.id);
  if (notice) {
    return <NoticeCard notice={notice} className="px-3.5" />;
  }
  return isPending ? (
    <ListSkeleton leading="photo" rowCount={1} />
  ) : (
    <PinRow pin={pin} />
  );
}
