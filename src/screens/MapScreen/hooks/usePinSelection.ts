import {useMemo, useState} from 'react';

import {useBackButton} from '@/hooks/useBackButton';
import type {PinMarker} from '@/hooks/useMapContent';

export interface PinSelection {
  /** The pins at the selected position that are still on the map. */
  pins: PinMarker[];
  index: number;
  selectedPin: PinMarker | undefined;
  select: (noticeIds: string[]) => void;
  /** Moves through `pins`, wrapping at both ends. */
  step: (offset: 1 | -1) => void;
}

export function usePinSelection(allPins: PinMarker[]): PinSelection {
  const [noticeIds, setNoticeIds] = useState<string[]>([]);
  const [selectedId, setSelectedId] = useState<string>();

  const pins = useMemo(
    () => allPins.filter(pin => noticeIds.includes(pin.id)),
    [allPins, noticeIds],
  );
  const index = Math.max(
    0,
    pins.findIndex(pin => pin.id === selectedId),
  );

  useBackButton(pins.length > 0 ? () => setNoticeIds([]) : undefined);

  return {
    pins,
    index,
    selectedPin: pins[index],
    select: setNoticeIds,
    step: offset =>
      setSelectedId(pins[(index + offset + pins.length) % pins.length]?.id),
  };
}
