import {useQueryClient} from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import type {Coordinates} from '@/adapters/types';
import IconButton from '@/components/IconButton';
import {color} from '@/constant/theme';
import {useLocateDevice} from '@/hooks/useLocateDevice';
import {usePermission} from '@/hooks/usePermission';
import PermissionSheet from '@/modals/PermissionSheet';
import {showToast} from '@/utils/showToast';

import {USER_POSITION_KEY} from '../hooks/useUserPosition';

interface LocateButtonProps {
  onLocate: (position: Coordinates) => void;
}

export default function LocateButton({
  onLocate,
}: LocateButtonProps): ReactElement {
  const {t} = useTranslation();
  const permission = usePermission('location');
  const queryClient = useQueryClient();
  const {mutateAsync: locateDevice, isPending: isLocating} = useLocateDevice();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const locateUser = async (): Promise<void> => {
    const {origin, failure} = await locateDevice();
    if (origin) {
      queryClient.setQueryData<Coordinates>(USER_POSITION_KEY, origin);
      onLocate(origin);
    } else if (failure === 'blocked') {
      setIsSheetVisible(true);
    } else {
      showToast(
        t(failure === 'denied' ? 'map.locationDenied' : 'map.locationFailed'),
      );
    }
  };

  return (
    <>
      <IconButton
        isFloating
        icon={permission.status === 'blocked' ? LocateOff : LocateFixed}
        iconColor={isLocating ? 'transparent' : 'primary'}
        label={t('map.myLocation')}
        onPress={() => void locateUser()}>
        {isLocating && (
          <ActivityIndicator
            aria-hidden
            color={color.brand}
            className="absolute"
          />
        )}
      </IconButton>
      <PermissionSheet
        name="location"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
