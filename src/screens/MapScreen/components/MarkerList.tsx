import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Coordinates} from '@/adapters/types';
import type {MapCluster} from '@/api/generated/api';
import Button from '@/components/Button';
import type {MapMarkers} from '@/hooks/useMapContent';
import {getDistanceKm} from '@/utils/distance';

import ClusterRow from './ClusterRow';
import PinRow from './PinRow';

const PAGE_SIZE = 20;

interface MarkerListProps {
  markers: MapMarkers;
  center: Coordinates;
  onPinOpen: () => void;
  onClusterPress: (cluster: MapCluster) => void;
}

/** Lists the markers from the centre of the map outwards. */
export default function MarkerList({
  markers: {pins, clusters},
  center,
  onPinOpen,
  onClusterPress,
}: MarkerListProps): ReactElement {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = [...pins, ...clusters]
    .map(marker => ({marker, distanceKm: getDistanceKm(center, marker)}))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return (
    <>
      {rows
        .slice(0, rowCount)
        .map(({marker}) =>
          'id' in marker ? (
            <PinRow key={marker.id} pin={marker} onOpen={onPinOpen} />
          ) : (
            <ClusterRow
              key={`${marker.lat},${marker.lng}`}
              cluster={marker}
              onPress={() => onClusterPress(marker)}
            />
          ),
        )}
      {rows.length > rowCount && (
        <Button
          variant="link"
          label={t('map.list.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
