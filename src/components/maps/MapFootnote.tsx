import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import {mergeClassNames} from '@/utils/mergeClassNames';

/** The data licences require this wording, so it is not translated. */
const ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors';

interface MapFootnoteProps {
  areStreetsMissing: boolean;
  className?: string;
}

export default function MapFootnote({
  areStreetsMissing,
  className,
}: MapFootnoteProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      className={mergeClassNames(
        'pointer-events-none items-start gap-0.5',
        className,
      )}>
      {areStreetsMissing && (
        <AppText
          variant="badge"
          color="secondary"
          maxFontSizeMultiplier={1.2}
          className="overflow-hidden rounded-badge bg-white px-1.5 py-0.5">
          {t('map.noStreets')}
        </AppText>
      )}
      <AppText
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={1}
        className="overflow-hidden rounded-badge bg-white/80 px-1.5 text-[10px] leading-[15px]">
        {ATTRIBUTION}
      </AppText>
    </View>
  );
}
