import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import {floatingShadow} from '@/constant/theme';

import PinCard from '../components/PinCard';
import type {PinSelection} from '../hooks/usePinSelection';

/** The selected pin's card, with a pager when several pins share a position. */
export default function PinPreview({
  selection: {pins, index, selectedPin, step},
}: {
  selection: PinSelection;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!selectedPin) {
    return null;
  }
  return (
    <View style={floatingShadow} className="rounded-card bg-white">
      {pins.length > 1 && (
        <View className="flex-row items-center border-b border-border px-1">
          <IconButton
            icon={ChevronLeft}
            label={t('map.preview.previous')}
            onPress={() => step(-1)}
          />
          <AppText
            aria-live="polite"
            variant="label"
            color="secondary"
            className="flex-1 text-center">
            {t('map.preview.position', {
              position: index + 1,
              total: pins.length,
            })}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('map.preview.next')}
            onPress={() => step(1)}
          />
        </View>
      )}
      <PinCard key={selectedPin.id} pin={selectedPin} />
    </View>
  );
}
