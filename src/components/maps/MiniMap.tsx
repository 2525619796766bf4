import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Coordinates} from '@/adapters/types';
import type {Category} from '@/api/generated/api';
import type {PinStatus} from '@/utils/getPinStatus';

import BaseMap from './BaseMap';
import CenterPin from './CenterPin';
import {createCamera, OVERVIEW_ZOOM, STREET_ZOOM} from './mapCamera';
import MapFootnote from './MapFootnote';
import {PIN_COLORS} from './pinColors';

interface MiniMapProps {
  coordinates: Coordinates;
  category: Category;
  pinStatus: PinStatus;
}

/** A static map of one notice. Touches go to its parent. */
export default function MiniMap({
  coordinates: {lat, lng},
  category,
  pinStatus,
}: MiniMapProps): ReactElement {
  const {t} = useTranslation();
  const [areStreetsMissing, setAreStreetsMissing] = useState(false);
  const [zoom, setZoom] = useState(STREET_ZOOM);
  const camera = useMemo(
    () => createCamera({lat, lng}, zoom),
    [lat, lng, zoom],
  );

  const handleStreetCheck = (isMissing: boolean): void => {
    setAreStreetsMissing(isMissing);
    if (isMissing) {
      setZoom(OVERVIEW_ZOOM);
    }
  };

  return (
    <View className="h-40 overflow-hidden rounded-card">
      <BaseMap
        label={t('map.miniMapLabel', {status: t(`common.status.${pinStatus}`)})}
        camera={camera}
        isInteractive={false}
        isEmbedded
        onStreetCheck={handleStreetCheck}>
        <CenterPin
          category={category}
          backgroundColor={PIN_COLORS[pinStatus]}
        />
        <MapFootnote
          areStreetsMissing={areStreetsMissing}
          className="absolute bottom-1.5 left-2 right-2"
        />
      </BaseMap>
    </View>
  );
}
