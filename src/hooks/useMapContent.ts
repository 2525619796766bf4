import {useIsFocused} from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useApi} from '@/api/ApiContext';
import {
  getMapContent,
  type GetMapContentParams,
  type MapCluster,
  type MapContent,
  type MapPin,
} from '@/api/generated/api';
import {getPinStatus, type PinStatus} from '@/utils/getPinStatus';

/**
 * The parameters are not part of the key: one entry holds the latest result, so
 * the pins stay on the map while another area loads, fails or is offline.
 */
export const MAP_CONTENT_KEY = ['map'] as const;

export interface PinMarker
  extends Pick<MapPin, 'id' | 'lat' | 'lng' | 'title' | 'category'> {
  status: PinStatus;
}

export interface MapMarkers {
  pins: PinMarker[];
  clusters: MapCluster[];
}

/** Drops the vote counts, so that a vote redraws the map only if a colour changes. */
function selectMarkers({pins, clusters}: MapContent): MapMarkers {
  return {
    pins: pins.map(pin => {
      const {id, lat, lng, title, category} = pin;
      return {id, lat, lng, title, category, status: getPinStatus(pin)};
    }),
    clusters,
  };
}

/** Fetches again whenever the identity of `params` changes. */
export function useMapContent(
  params: GetMapContentParams | null,
): UseQueryResult<MapMarkers> {
  const api = useApi();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: MAP_CONTENT_KEY,
    queryFn: params
      ? ({signal}) => getMapContent(params, {...api, signal})
      : skipToken,
    select: selectMarkers,
    // Live events arrive only while the screen is focused, so it refetches on return.
    subscribed: isFocused,
    staleTime: 0,
  });
  useEffect(() => {
    const filters = {queryKey: MAP_CONTENT_KEY};
    // Invalidation alone would reuse a first request that is still in flight.
    void queryClient
      .cancelQueries(filters)
      .then(() => queryClient.invalidateQueries(filters));
  }, [params, queryClient]);
  return query;
}
