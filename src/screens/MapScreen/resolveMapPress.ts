import type {Feature} from 'geojson';

import type {MapCamera, MapHandle, MapViewport} from '@/adapters/mapTypes';
import type {Coordinates} from '@/adapters/types';
import {createCamera, MAX_ZOOM} from '@/components/maps/mapCamera';
import {getDistanceKm} from '@/utils/distance';

import {MARKER_OVERLAY_ID} from './mapOverlays';

/** Pins this close together overlap even at the maximum zoom. */
const SAME_POSITION_KM = 0.012;
/** The share of the view that an expanded cluster spans. */
const EXPANDED_VIEW_RATIO = 0.5;
/** The extent of a server cluster is unknown, so it is approached in steps. */
export const SERVER_CLUSTER_ZOOM_STEP = 2;

export type MapPressResult =
  | {type: 'select'; noticeIds: string[]}
  | {type: 'zoom'; camera: MapCamera};

interface Marker extends Coordinates {
  feature: Feature;
  noticeId: string | undefined;
}

function toMarkers(features: Feature[]): Marker[] {
  return features.flatMap(feature => {
    const {geometry, properties} = feature;
    if (geometry.type !== 'Point' || !properties?.noticeCount) {
      return [];
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const noticeId = properties.noticeId as string | undefined;
    return [{lat, lng, feature, noticeId}];
  });
}

function resolveMembers(
  members: Marker[],
  {zoom, bounds}: MapViewport,
): MapPressResult {
  const lats = members.map(member => member.lat);
  const lngs = members.map(member => member.lng);
  const min = {lat: Math.min(...lats), lng: Math.min(...lngs)};
  const max = {lat: Math.max(...lats), lng: Math.max(...lngs)};
  const center = {lat: (min.lat + max.lat) / 2, lng: (min.lng + max.lng) / 2};
  const noticeIds = members.flatMap(member => member.noticeId ?? []);

  if (noticeIds.length < members.length) {
    const camera = createCamera(center, zoom + SERVER_CLUSTER_ZOOM_STEP);
    return {type: 'zoom', camera};
  }
  if (getDistanceKm(min, max) <= SAME_POSITION_KM || zoom > MAX_ZOOM - 0.1) {
    return {type: 'select', noticeIds};
  }
  const scale = Math.min(
    (bounds.east - bounds.west) / (max.lng - min.lng),
    (bounds.north - bounds.south) / (max.lat - min.lat),
  );
  const zoomDelta = Math.max(1, Math.log2(scale * EXPANDED_VIEW_RATIO));
  return {type: 'zoom', camera: createCamera(center, zoom + zoomDelta)};
}

/** Acts on the marker nearest to the finger. The bare map selects nothing. */
export async function resolveMapPress(
  features: Feature[],
  pressPoint: Coordinates,
  viewport: MapViewport,
  map: Pick<MapHandle, 'getClusterLeaves'>,
): Promise<MapPressResult> {
  const [nearestMarker] = toMarkers(features).sort(
    (first, second) =>
      getDistanceKm(pressPoint, first) - getDistanceKm(pressPoint, second),
  );
  if (!nearestMarker) {
    return {type: 'select', noticeIds: []};
  }
  const {feature} = nearestMarker;
  const members = feature.properties?.cluster
    ? toMarkers(await map.getClusterLeaves(MARKER_OVERLAY_ID, feature))
    : [];
  return resolveMembers(
    members.length > 0 ? members : [nearestMarker],
    viewport,
  );
}
