import type {ReactElement} from 'react';
import {View} from 'react-native';

import AppText from '@/components/AppText';

interface OutboxGroupProps {
  title: string;
  hint?: string;
  rows: ReactElement[];
}

export default function OutboxGroup({
  title,
  hint,
  rows,
}: OutboxGroupProps): ReactElement | null {
  if (rows.length === 0) {
    return null;
  }
  return (
    <View className="gap-2.5">
      <View className="gap-0.5">
        <AppText role="heading" variant="heading">
          {title}
          <AppText variant="heading" color="tertiary">
            {` ${rows.length}`}
          </AppText>
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )}
      </View>
      {rows}
    </View>
  );
}
