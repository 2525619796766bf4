import type {ReactElement} from 'react';
import {View} from 'react-native';

import {mergeClassNames} from '@/utils/mergeClassNames';

import Skeleton from './Skeleton';

const leadingClassNames = {
  photo: 'size-24 rounded-input',
  thumbnail: 'size-14 rounded-input',
  avatar: 'size-10 rounded-full',
} as const;

interface ListSkeletonProps {
  leading: keyof typeof leadingClassNames;
  rowCount?: number;
}

export default function ListSkeleton({
  leading,
  rowCount = 4,
}: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="flex-row items-center gap-3.5 px-5 py-3.5">
          <View
            className={mergeClassNames('bg-border', leadingClassNames[leading])}
          />
          <View className="flex-1 gap-2.5">
            <View className="h-4 w-3/4 rounded-badge bg-border" />
            <View className="h-3 w-1/2 rounded-badge bg-border" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
