import {addProtocol} from 'maplibre-gl';
import {Protocol} from 'pmtiles';

import type {MapAdapter, MapAssetUrls} from '@/adapters/mapTypes';

import BrowserMapView from './BrowserMapView';

/** dev/mapStaticEntries.js serves these paths. */
async function resolveAssetUrls(): Promise<MapAssetUrls> {
  const bundleUrl = `${window.location.origin}/map-assets/`;
  const streetArchiveUrl = `${window.location.origin}/street-tiles`;
  // Without an HTML `Accept` header, the history fallback leaves a 404 alone.
  const response = await fetch(streetArchiveUrl, {
    method: 'HEAD',
    headers: {Accept: 'application/octet-stream'},
  });
  return {
    bundleUrl,
    overviewArchiveUrl: `${bundleUrl}map/overview.pmtiles`,
    streetArchiveUrl: response.ok ? streetArchiveUrl : null,
  };
}

export function createBrowserMapAdapter(): MapAdapter {
  addProtocol('pmtiles', new Protocol().tile);
  return {resolveAssetUrls, MapView: BrowserMapView};
}
