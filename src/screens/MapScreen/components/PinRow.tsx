import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {originAtom} from '@/atoms/origin';
import {PIN_COLORS} from '@/components/maps/pinColors';
import {CATEGORY_ICONS} from '@/constant/categories';
import {useFormatters} from '@/hooks/useFormatters';
import type {PinMarker} from '@/hooks/useMapContent';
import {getDistanceKm} from '@/utils/distance';

import MarkerRow from './MarkerRow';

interface PinRowProps {
  pin: PinMarker;
  /** Called before the row opens Notice Detail. */
  onOpen?: () => void;
}

export default function PinRow({pin, onOpen}: PinRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDistance} = useFormatters();
  const origin = useAtomValue(originAtom);
  return (
    <MarkerRow
      icon={CATEGORY_ICONS[pin.category]}
      iconBackgroundColor={PIN_COLORS[pin.status]}
      title={pin.title}
      details={[
        t(`common.category.${pin.category}`),
        t(`common.status.${pin.status}`),
        ...(origin ? [formatDistance(getDistanceKm(origin, pin))] : []),
      ]}
      onPress={() => {
        onOpen?.();
        navigation.navigate('NoticeDetail', {noticeId: pin.id});
      }}
    />
  );
}
