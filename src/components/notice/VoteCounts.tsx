import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import AppText from '@/components/AppText';
import {color} from '@/constant/theme';

export default function VoteCounts({
  openVotes,
  filledVotes,
}: Pick<Notice, 'openVotes' | 'filledVotes'>): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <CircleCheck size={15} color={color.open} />
      <AppText variant="badge" color="secondary" className="mr-1.5">
        {openVotes}
      </AppText>
      <CircleX size={15} color={color.tertiary} />
      <AppText variant="badge" color="secondary">
        {filledVotes}
      </AppText>
    </View>
  );
}
