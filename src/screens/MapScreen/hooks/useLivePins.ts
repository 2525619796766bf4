import {useIsFocused} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {GetMapContentParams, MapContent} from '@/api/generated/api';
import {MAP_CONTENT_KEY} from '@/hooks/useMapContent';
import {updateQueries} from '@/realtime/updateQueries';
import {useNoticeMessages} from '@/realtime/useNoticeMessages';
import {useRealtimeBounds} from '@/realtime/useRealtimeBounds';

import {updateMapPins} from '../updateMapPins';

/** Follows the searched area while the screen is focused, and updates its pins. */
export function useLivePins(params: GetMapContentParams | null): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  const bounds = useMemo(() => {
    if (!params || !isFocused) {
      return null;
    }
    const {west, south, east, north} = params;
    return {west, south, east, north};
  }, [isFocused, params]);
  useRealtimeBounds(bounds);

  useNoticeMessages(messages => {
    if (params) {
      updateQueries<MapContent>(queryClient, MAP_CONTENT_KEY, content =>
        messages.reduce(
          (updated, message) => updateMapPins(updated, message, params),
          content,
        ),
      );
    }
  });
}
