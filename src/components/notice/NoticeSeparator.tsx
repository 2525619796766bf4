import type {ReactElement} from 'react';
import {View} from 'react-native';

export default function NoticeSeparator(): ReactElement {
  return <View className="mx-5 h-px bg-border" />;
}
