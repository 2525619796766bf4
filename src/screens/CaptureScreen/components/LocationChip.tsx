import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PositionFix} from '@/adapters/types';
import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import type {Permission} from '@/hooks/usePermission';
import PermissionSheet from '@/modals/PermissionSheet';

import {convertFix} from '../photoPosition';

const appearances = {
  // The `open` token is too dark for the black background.
  found: {Icon: MapPin, iconColor: '#4ADE80'},
  approximate: {Icon: MapPin, iconColor: color.accent},
  searching: {Icon: MapPin, iconColor: color.disabled},
  missing: {Icon: MapPinOff, iconColor: color.accent},
  off: {Icon: MapPinOff, iconColor: color.accent},
};

interface LocationChipProps {
  permission: Permission;
  fix: PositionFix | undefined;
  hasFailed: boolean;
}

function getLocationStatus({
  permission,
  fix,
  hasFailed,
}: LocationChipProps): keyof typeof appearances {
  if (permission.status === 'requestable' || permission.status === 'blocked') {
    return 'off';
  }
  if (fix === undefined) {
    return hasFailed ? 'missing' : 'searching';
  }
  return convertFix(fix, Date.now()).isPositionUncertain
    ? 'approximate'
    : 'found';
}

export default function LocationChip(props: LocationChipProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {permission} = props;
  const status = getLocationStatus(props);
  const {Icon, iconColor} = appearances[status];

  const chip = (
    <View className="min-h-9 shrink flex-row items-center gap-1.5 rounded-full bg-white/15 px-3.5 py-1">
      <Icon size={16} color={iconColor} />
      <AppText
        aria-live="polite"
        variant="label"
        color="white"
        className="shrink">
        {t(`capture.location.${status}`)}
      </AppText>
    </View>
  );
  if (status !== 'off') {
    return chip;
  }
  return (
    <>
      <Touchable
        className="shrink py-1"
        onPress={() =>
          permission.status === 'blocked'
            ? setIsSheetVisible(true)
            : void permission.request()
        }>
        {chip}
      </Touchable>
      <PermissionSheet
        name="location"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        description={t('capture.location.blockedDescription')}
      />
    </>
  );
}
