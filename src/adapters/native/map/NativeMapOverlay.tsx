import {
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
} from '@maplibre/maplibre-react-native';
import {memo, type ReactElement} from 'react';

import type {MapOverlay} from '@/adapters/mapTypes';

interface NativeMapOverlayProps {
  overlay: MapOverlay;
  sourceRefs: Map<string, GeoJSONSourceRef | null>;
}

/** A source without `onPress` is not hit-tested; the press bubbles to the map. */
function enableHitTesting(): void {}

function NativeMapOverlay({
  overlay,
  sourceRefs,
}: NativeMapOverlayProps): ReactElement {
  return (
    <GeoJSONSource
      ref={source => {
        sourceRefs.set(overlay.id, source);
      }}
      id={overlay.id}
      data={overlay.data}
      {...overlay.sourceOptions}
      onPress={enableHitTesting}>
      {overlay.layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}

// `GeoJSONSource` serialises `data` on every render.
export default memo(NativeMapOverlay);
