import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityActionEvent, View} from 'react-native';

import type {Coordinates} from '@/adapters/types';
import type {Category} from '@/api/generated/api';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import BaseMap from './BaseMap';
import CenterPin from './CenterPin';
import {wrapLongitude} from './mapCamera';
import MapFootnote from './MapFootnote';
import {usePinPickerCamera} from './usePinPickerCamera';

/** About 20 m of latitude. */
const NUDGE_DEGREES = 0.00018;

/** Screen readers cannot drag, so they move the pin with these actions. */
const NUDGES = [
  {name: 'north', northSign: 1, eastSign: 0},
  {name: 'south', northSign: -1, eastSign: 0},
  {name: 'east', northSign: 0, eastSign: 1},
  {name: 'west', northSign: 0, eastSign: -1},
] as const;

interface PinPickerMapProps {
  /** Null until the user has placed the pin. */
  value: Coordinates | null;
  /** Shown while `value` is null. */
  fallbackCenter: Coordinates | null;
  category: Category | null;
  onChange: (coordinates: Coordinates) => void;
  hasError?: boolean;
}

/** The pin stays in the centre while the user drags the map under it. */
export default function PinPickerMap({
  value,
  fallbackCenter,
  category,
  onChange,
  hasError = false,
}: PinPickerMapProps): ReactElement {
  const {t} = useTranslation();
  const [areStreetsMissing, setAreStreetsMissing] = useState(false);
  const {camera, getCenter, zoomBy, zoomOutToOverview, handleViewportChange} =
    usePinPickerCamera(value, fallbackCenter, onChange);

  const handleStreetCheck = (isMissing: boolean): void => {
    setAreStreetsMissing(isMissing);
    if (isMissing) {
      zoomOutToOverview();
    }
  };

  const nudgePin = ({nativeEvent}: AccessibilityActionEvent): void => {
    const nudge = NUDGES.find(({name}) => name === nativeEvent.actionName);
    if (nudge) {
      const {lat, lng} = getCenter();
      const lngDegrees = NUDGE_DEGREES / Math.cos((lat * Math.PI) / 180);
      onChange({
        lat: lat + nudge.northSign * NUDGE_DEGREES,
        lng: wrapLongitude(lng + nudge.eastSign * lngDegrees),
      });
    }
  };

  return (
    <View className="gap-2">
      <View
        className={mergeClassNames(
          'h-[220px] overflow-hidden rounded-card border',
          hasError ? 'border-danger' : 'border-border',
        )}>
        <BaseMap
          label={t(value ? 'map.picker.placedLabel' : 'map.picker.emptyLabel')}
          accessibilityActions={NUDGES.map(({name}) => ({
            name,
            label: t(`map.picker.nudge.${name}`),
          }))}
          onAccessibilityAction={nudgePin}
          camera={camera}
          isInteractive
          isEmbedded
          onViewportChange={handleViewportChange}
          onStreetCheck={handleStreetCheck}>
          <CenterPin
            category={category}
            backgroundColor={value ? color.brand : color.tertiary}
          />
          <View className="absolute right-2 top-2 gap-2">
            <IconButton
              isFloating
              icon={Plus}
              label={t('map.picker.zoomIn')}
              onPress={() => zoomBy(1)}
            />
            <IconButton
              isFloating
              icon={Minus}
              label={t('map.picker.zoomOut')}
              onPress={() => zoomBy(-1)}
            />
          </View>
          <MapFootnote
            areStreetsMissing={areStreetsMissing}
            className="absolute bottom-1.5 left-2 right-2"
          />
        </BaseMap>
      </View>
      {value === null && (
        <Button
          variant="secondary"
          label={t('map.picker.placeHere')}
          onPress={() => onChange(getCenter())}
        />
      )}
    </View>
  );
}
