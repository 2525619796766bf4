import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import MiniMap from '@/components/maps/MiniMap';
import {getPinStatus} from '@/utils/getPinStatus';

import {createMapsUrl} from '../externalLinks';
import {useOpenUrl} from '../hooks/useOpenUrl';

export default function LocationSection({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View className="gap-2">
      <AppText role="heading" variant="heading">
        {t('notice.location.title')}
      </AppText>
      <MiniMap
        coordinates={notice}
        category={notice.category}
        pinStatus={getPinStatus(notice)}
      />
      <Button
        variant="outline"
        icon={Navigation}
        label={t('notice.location.openInMaps')}
        onPress={() => openUrl(createMapsUrl(notice))}
        className="min-h-12"
      />
      <AppText variant="caption" color="tertiary">
        {t('notice.location.poster', {
          name: notice.poster.displayName ?? t('common.unnamedUser'),
          rank: t(`common.rank.${notice.poster.rank}`),
        })}
      </AppText>
    </View>
  );
}
