import List from 'lucide-react-native/icons/list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapCamera} from '@/adapters/mapTypes';
import IconButton from '@/components/IconButton';
import {createCamera} from '@/components/maps/mapCamera';
import type {MapMarkers} from '@/hooks/useMapContent';
import Sheet from '@/modals/Sheet';

import MarkerList from '../components/MarkerList';
import {SERVER_CLUSTER_ZOOM_STEP} from '../resolveMapPress';

interface MarkerListButtonProps {
  markers: MapMarkers;
  viewport: MapCamera;
  onMove: (camera: MapCamera) => void;
}

/** Map layers are invisible to screen readers; this list reaches every marker. */
export default function MarkerListButton({
  markers,
  viewport,
  onMove,
}: MarkerListButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <IconButton
        isFloating
        icon={List}
        label={t('map.list.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('map.list.title')}
        isVisible={isSheetVisible}
        onClose={closeSheet}>
        <MarkerList
          markers={markers}
          center={viewport}
          onPinOpen={closeSheet}
          onClusterPress={cluster => {
            closeSheet();
            onMove(
              createCamera(cluster, viewport.zoom + SERVER_CLUSTER_ZOOM_STEP),
            );
          }}
        />
      </Sheet>
    </>
  );
}
