import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {MapCamera} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';
import {getDistanceKm} from '@/utils/distance';

import {
  createCamera,
  DEFAULT_CAMERA,
  DISTRICT_ZOOM,
  OVERVIEW_ZOOM,
  STREET_ZOOM,
  wrapLongitude,
} from './mapCamera';

/** A smaller shift of the centre is rounding, not a drag. */
const MIN_DRAG_KM = 0.001;

interface PinPickerCamera {
  camera: MapCamera;
  getCenter: () => Coordinates;
  zoomBy: (zoomDelta: number) => void;
  /** Zooms out to where the overview has landmarks, unless the user has zoomed. */
  zoomOutToOverview: () => void;
  handleViewportChange: (viewport: MapCamera) => void;
}

function createTargetCamera(
  value: Coordinates | null,
  fallbackCenter: Coordinates | null,
): MapCamera {
  if (value) {
    return createCamera(value, STREET_ZOOM);
  }
  return fallbackCenter
    ? createCamera(fallbackCenter, DISTRICT_ZOOM)
    : DEFAULT_CAMERA;
}

/**
 * Keeps the centre of the map and `value` equal. A drag is recognised by the
 * centre having moved, because Android does not flag a double tap as a gesture.
 */
export function usePinPickerCamera(
  value: Coordinates | null,
  fallbackCenter: Coordinates | null,
  onChange: (coordinates: Coordinates) => void,
): PinPickerCamera {
  const target = createTargetCamera(value, fallbackCenter);
  const [camera, setCamera] = useState(target);
  const viewRef = useRef(camera);
  const hasUserMovedRef = useRef(false);

  const moveCamera = (nextCamera: MapCamera): void => {
    viewRef.current = nextCamera;
    setCamera(nextCamera);
  };

  const getCenter = (): Coordinates => ({
    lat: viewRef.current.lat,
    lng: wrapLongitude(viewRef.current.lng),
  });

  const followTarget = useEffectEvent(() => {
    if (getDistanceKm(target, viewRef.current) >= MIN_DRAG_KM) {
      moveCamera(
        hasUserMovedRef.current
          ? createCamera(target, viewRef.current.zoom)
          : target,
      );
    }
  });
  useEffect(() => followTarget(), [target.lat, target.lng]);

  return {
    camera,
    getCenter,
    zoomBy(zoomDelta) {
      hasUserMovedRef.current = true;
      moveCamera(
        createCamera(viewRef.current, viewRef.current.zoom + zoomDelta),
      );
    },
    zoomOutToOverview() {
      if (!hasUserMovedRef.current && viewRef.current.zoom > OVERVIEW_ZOOM) {
        moveCamera(createCamera(viewRef.current, OVERVIEW_ZOOM));
      }
    },
    handleViewportChange(viewport) {
      const isDragged = getDistanceKm(viewport, viewRef.current) >= MIN_DRAG_KM;
      const isZoomed = Math.abs(viewport.zoom - viewRef.current.zoom) > 0.01;
      hasUserMovedRef.current ||= isDragged || isZoomed;
      viewRef.current = viewport;
      if (isDragged) {
        onChange(getCenter());
      }
    },
  };
}
