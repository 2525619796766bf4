import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/AppText';

interface AboutItemProps {
  title: string;
  text: string;
}

export default function AboutItem({title, text}: AboutItemProps): ReactElement {
  return (
    <View accessible className="gap-0.5">
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="subtitle" color="secondary">
        {text}
      </AppText>
    </View>
  );
}
