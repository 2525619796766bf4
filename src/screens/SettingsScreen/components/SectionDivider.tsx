import type {ReactElement} from 'react';
import {View} from 'react-native';

export default function SectionDivider(): ReactElement {
  return <View className="h-2 bg-surface" />;
}
