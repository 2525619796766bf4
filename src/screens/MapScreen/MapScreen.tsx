import {useAtomValue} from 'jotai';
import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {filtersAtom} from '@/atoms/filters';
import {createCamera, MIN_ZOOM, STREET_ZOOM} from '@/components/maps/mapCamera';
import MapFootnote from '@/components/maps/MapFootnote';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import {type MapMarkers, useMapContent} from '@/hooks/useMapContent';

import {useLivePins} from './hooks/useLivePins';
import {useMapNavigation} from './hooks/useMapNavigation';
import {usePinSelection} from './hooks/usePinSelection';
import {
  countNotices,
  createMapParams,
  getMarkersInBounds,
  needsSearch,
} from './mapArea';
import LocateButton from './sections/LocateButton';
import MapSearchBar from './sections/MapSearchBar';
import MapStatus from './sections/MapStatus';
import MarkerListButton from './sections/MarkerListButton';
import NoticeMap from './sections/NoticeMap';
import PinPreview from './sections/PinPreview';

const NO_MARKERS: MapMarkers = {pins: [], clusters: []};
const ZOOM_OUT_STEP = 2;

export default function MapScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const {maxAgeHours, categories} = useAtomValue(filtersAtom);
  const [areStreetsMissing, setAreStreetsMissing] = useState(false);
  const navigation = useMapNavigation();
  const {viewport, searchedArea, moveTo, searchViewport} = navigation;

  const params = useMemo(
    () =>
      searchedArea && createMapParams(searchedArea, {maxAgeHours, categories}),
    [searchedArea, maxAgeHours, categories],
  );
  const {
    data: markers = NO_MARKERS,
    isFetching,
    error,
    refetch,
  } = useMapContent(params);
  useLivePins(params);
  const selection = usePinSelection(markers.pins);

  const visibleMarkers = viewport
    ? getMarkersInBounds(markers, viewport.bounds)
    : NO_MARKERS;
  const visibleNoticeCount = countNotices(visibleMarkers);

  return (
    <SafeAreaScreen safeEdges={[]}>
      <NoticeMap
        markers={markers}
        visibleNoticeCount={visibleNoticeCount}
        navigation={navigation}
        selection={selection}
        onStreetCheck={setAreStreetsMissing}
      />
      <View
        pointerEvents="box-none"
        className="flex-1 items-center gap-2.5 px-4"
        style={{paddingTop: insets.top + 8}}>
        <MapSearchBar />
        {viewport && searchedArea && (
          <MapStatus
            visibleNoticeCount={visibleNoticeCount}
            isSearchNeeded={needsSearch(
              viewport,
              searchedArea,
              markers.clusters.length > 0,
            )}
            isFetching={isFetching}
            error={error}
            onSearch={searchViewport}
            onRetry={() => void refetch()}
            onZoomOut={
              viewport.zoom > MIN_ZOOM
                ? () =>
                    moveTo(
                      createCamera(viewport, viewport.zoom - ZOOM_OUT_STEP),
                    )
                : null
            }
          />
        )}
      </View>
      <View pointerEvents="box-none" className="gap-2.5 px-4 pb-3">
        <View pointerEvents="box-none" className="flex-row items-end gap-2">
          <MapFootnote
            areStreetsMissing={areStreetsMissing}
            className="flex-1"
          />
          <View pointerEvents="box-none" className="gap-2.5">
            {viewport && visibleNoticeCount > 0 && !selection.selectedPin && (
              <MarkerListButton
                markers={visibleMarkers}
                viewport={viewport}
                onMove={moveTo}
              />
            )}
            <LocateButton
              onLocate={position => moveTo(createCamera(position, STREET_ZOOM))}
            />
          </View>
        </View>
        <PinPreview selection={selection} />
      </View>
    </SafeAreaScreen>
  );
}
