import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import CameraIllustration from '@/assets/illustrations/camera.svg';
import EmptyState from '@/components/EmptyState';

type CameraMessageProps = Omit<
  ComponentProps<typeof EmptyState>,
  'illustration'
>;

/** Stands in for the viewfinder when the camera cannot be used. */
export default function CameraMessage(props: CameraMessageProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow justify-center px-4 pb-8">
      <View className="rounded-sheet bg-white py-2">
        <EmptyState illustration={CameraIllustration} {...props} />
      </View>
    </ScrollView>
  );
}
