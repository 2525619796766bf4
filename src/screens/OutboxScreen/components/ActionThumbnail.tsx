import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {color} from '@/constant/theme';
import type {QueuedAction} from '@/offline/types';

import StoredThumbnail from './StoredThumbnail';

const voteIcons = {open: CircleCheck, filled: CircleX};

export default function ActionThumbnail({
  action,
}: {
  action: QueuedAction;
}): ReactElement {
  if (action.type === 'publish') {
    return (
      <StoredThumbnail ownerId={action.id} category={action.values.category} />
    );
  }
  const Icon = action.type === 'vote' ? voteIcons[action.value] : MessageSquare;
  return (
    <View className="size-12 items-center justify-center rounded-input bg-brand-tint">
      <Icon size={24} color={color.brand} />
    </View>
  );
}
