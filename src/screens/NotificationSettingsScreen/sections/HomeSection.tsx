import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldLabel from '@/components/form/FieldLabel';
import {color} from '@/constant/theme';
import {useLocateDevice} from '@/hooks/useLocateDevice';
import PermissionSheet from '@/modals/PermissionSheet';
import {findNearestCity} from '@/utils/cities';
import {showToast} from '@/utils/showToast';

import {useSaveHome} from '../hooks/useSaveHome';

interface HomeSectionProps {
  profile: Profile;
  onChooseCity: () => void;
}

export default function HomeSection({
  profile: {homeLat, homeLng},
  onChooseCity,
}: HomeSectionProps): ReactElement {
  const {t} = useTranslation();
  const locateDevice = useLocateDevice();
  const saveHome = useSaveHome();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const homeName = useMemo(
    () =>
      homeLat === null || homeLng === null
        ? t('notifications.settings.homeUnset')
        : findNearestCity({lat: homeLat, lng: homeLng})?.name ??
          t('notifications.settings.homeUnnamed'),
    [homeLat, homeLng, t],
  );

  function saveCurrentPosition(): void {
    locateDevice.mutate(undefined, {
      onSuccess: ({origin, failure}) => {
        if (origin) {
          saveHome.mutate(origin);
        } else if (failure === 'noFix') {
          showToast(t('notifications.settings.noPosition'));
        } else {
          setIsSheetVisible(true);
        }
      },
    });
  }

  return (
    <View className="gap-2">
      <FieldLabel label={t('notifications.settings.home')} />
      <View className="gap-2 rounded-card border border-border p-4">
        <View className="flex-row items-center gap-3">
          <View className="size-10 items-center justify-center rounded-full bg-brand-tint">
            <House size={20} color={color.brand} />
          </View>
          <AppText variant="heading" className="flex-1">
            {homeName}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary" className="mb-1">
          {t('notifications.settings.homeHint')}
        </AppText>
        <Button
          variant="secondary"
          icon={LocateFixed}
          label={t('notifications.settings.useLocation')}
          isLoading={locateDevice.isPending || saveHome.isPending}
          onPress={saveCurrentPosition}
        />
        <Button
          variant="secondary"
          icon={Building}
          label={t('notifications.settings.chooseCity')}
          onPress={onChooseCity}
        />
      </View>
      <PermissionSheet
        name="location"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
