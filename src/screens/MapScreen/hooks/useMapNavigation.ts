import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapCamera, MapViewport} from '@/adapters/mapTypes';
import {type Origin, originAtom} from '@/atoms/origin';
import {
  createCamera,
  DEFAULT_CAMERA,
  DISTRICT_ZOOM,
} from '@/components/maps/mapCamera';

import {needsSearch} from '../mapArea';

export interface MapNavigation {
  camera: MapCamera;
  /** Null until the map has loaded. */
  viewport: MapViewport | null;
  /** The viewport that the pins were requested for. */
  searchedArea: MapViewport | null;
  /** Moves the map, then searches on arrival. */
  moveTo: (camera: MapCamera) => void;
  searchViewport: () => void;
  handleViewportChange: (
    viewport: MapViewport,
    hasServerClusters: boolean,
  ) => void;
}

function createOriginCamera(origin: Origin | null): MapCamera {
  return origin ? createCamera(origin, DISTRICT_ZOOM) : DEFAULT_CAMERA;
}

/** After a gesture, the user decides when to search; after `moveTo`, the app does. */
export function useMapNavigation(): MapNavigation {
  const origin = useAtomValue(originAtom);
  const [camera, setCamera] = useState(() => createOriginCamera(origin));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [searchedArea, setSearchedArea] = useState<MapViewport | null>(null);
  const isSearchPendingRef = useRef(true);

  const moveTo = (nextCamera: MapCamera): void => {
    isSearchPendingRef.current = true;
    setCamera(nextCamera);
  };

  // A device origin follows the user as they walk, which must not move the map.
  const originKey =
    origin?.source === 'city' ? `${origin.lat},${origin.lng}` : origin?.source;
  const shownOriginKeyRef = useRef(originKey);
  const showOrigin = useEffectEvent(() => moveTo(createOriginCamera(origin)));
  useEffect(() => {
    if (originKey !== shownOriginKeyRef.current) {
      shownOriginKeyRef.current = originKey;
      showOrigin();
    }
  }, [originKey]);

  return {
    camera,
    viewport,
    searchedArea,
    moveTo,
    searchViewport: () => setSearchedArea(viewport),
    handleViewportChange(nextViewport, hasServerClusters) {
      setViewport(nextViewport);
      if (isSearchPendingRef.current) {
        isSearchPendingRef.current = false;
        setSearchedArea(area =>
          area && !needsSearch(nextViewport, area, hasServerClusters)
            ? area
            : nextViewport,
        );
      }
    },
  };
}
