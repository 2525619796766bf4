import {Platform} from 'react-native';

import type {MapAdapter} from '@/adapters/mapTypes';

import NativeMapView from './NativeMapView';
import {resolveAndroidAssetUrls, resolveIosAssetUrls} from './resolveAssetUrls';

export function createNativeMapAdapter(appVersion: string): MapAdapter {
  return {
    MapView: NativeMapView,
    resolveAssetUrls: () =>
      Platform.OS === 'android'
        ? resolveAndroidAssetUrls(appVersion)
        : resolveIosAssetUrls(),
  };
}
