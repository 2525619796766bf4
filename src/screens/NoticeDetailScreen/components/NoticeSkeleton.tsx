import type {ReactElement} from 'react';
import {View} from 'react-native';

import Skeleton from '@/components/Skeleton';

export default function NoticeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5">
        <View className="mb-2 h-48 rounded-card bg-border" />
        <View className="h-6 w-3/4 rounded-badge bg-border" />
        <View className="h-4 w-1/2 rounded-badge bg-border" />
        <View className="mt-2 h-28 rounded-card bg-border" />
      </View>
    </Skeleton>
  );
}
