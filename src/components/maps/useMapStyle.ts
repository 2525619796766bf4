import type {StyleSpecification} from '@maplibre/maplibre-gl-style-spec';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useAdapters} from '@/adapters/AdaptersContext';

import {createMapStyle} from './style/createMapStyle';

const MAP_STYLE_KEY = ['device', 'mapStyle'] as const;

/** Resolves the assets when the first map opens; on Android that copies them. */
export function useMapStyle(): UseQueryResult<StyleSpecification> {
  const {map} = useAdapters();
  return useQuery({
    queryKey: MAP_STYLE_KEY,
    queryFn: async () => createMapStyle(await map.resolveAssetUrls()),
    staleTime: 'static',
    gcTime: Infinity,
  });
}
