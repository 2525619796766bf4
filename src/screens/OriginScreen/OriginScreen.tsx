import {useAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {type Origin, originAtom} from '@/atoms/origin';
import AppText from '@/components/AppText';
import CityPicker from '@/components/CityPicker';
import FieldError from '@/components/form/FieldError';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import {useLocateDevice} from '@/hooks/useLocateDevice';
import PermissionSheet from '@/modals/PermissionSheet';
import type {RootScreenProps} from '@/navigation/types';
import {createCityOrigin} from '@/utils/createOrigin';

export default function OriginScreen({
  navigation,
}: RootScreenProps<'Origin'>): ReactElement {
  const {t} = useTranslation();
  const [currentOrigin, setOrigin] = useAtom(originAtom);
  const locate = useLocateDevice();
  const failure = locate.data?.failure;

  const selectOrigin = (origin: Origin): void => {
    setOrigin(origin);
    navigation.goBack();
  };

  const selectDeviceOrigin = (): void =>
    locate.mutate(undefined, {
      onSuccess: ({origin}) => origin && selectOrigin(origin),
    });

  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('onboarding.city.title')} />
      <CityPicker
        onSelect={city => selectOrigin(createCityOrigin(city))}
        header={
          <View className="mx-5 mb-1 gap-1 border-b border-border pb-2">
            <Touchable
              aria-label={t('onboarding.location.use')}
              aria-busy={locate.isPending}
              disabled={locate.isPending}
              onPress={selectDeviceOrigin}
              className="min-h-14 flex-row items-center gap-3 py-2">
              <View className="size-10 items-center justify-center rounded-full bg-brand-tint">
                {locate.isPending ? (
                  <ActivityIndicator aria-hidden color={color.brand} />
                ) : (
                  <LocateFixed size={20} color={color.brand} />
                )}
              </View>
              <View className="flex-1">
                <AppText variant="bodyStrong" color="brand">
                  {t('onboarding.location.use')}
                </AppText>
                <AppText variant="caption" color="secondary">
                  {t('onboarding.location.follows')}
                </AppText>
              </View>
              {currentOrigin?.source === 'device' && (
                <Check size={20} color={color.brand} />
              )}
            </Touchable>
            {(failure === 'denied' || failure === 'noFix') && (
              <FieldError message={t(`onboarding.location.${failure}`)} />
            )}
          </View>
        }
      />
      <PermissionSheet
        name="location"
        isVisible={failure === 'blocked'}
        onClose={locate.reset}
      />
    </SafeAreaScreen>
  );
}
