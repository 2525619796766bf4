import ZoomIn from 'lucide-react-native/icons/zoom-in';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapCluster} from '@/api/generated/api';
import {color} from '@/constant/theme';
import {findNearestCity} from '@/utils/cities';

import MarkerRow from './MarkerRow';

interface ClusterRowProps {
  cluster: MapCluster;
  onPress: () => void;
}

export default function ClusterRow({
  cluster,
  onPress,
}: ClusterRowProps): ReactElement {
  const {t} = useTranslation();
  const city = useMemo(() => findNearestCity(cluster), [cluster]);
  return (
    <MarkerRow
      icon={ZoomIn}
      iconBackgroundColor={color.primary}
      title={t('map.list.cluster', {count: cluster.count})}
      details={[...(city ? [city.name] : []), t('map.list.clusterHint')]}
      onPress={onPress}
    />
  );
}
