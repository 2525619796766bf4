import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

import {type EntryProps, useEntryView} from '../hooks/useEntryView';

export default function PodiumEntry({
  entry,
  onOpenMenu,
}: EntryProps): ReactElement {
  const {name, xp, accessibilityLabel, avatar, hasMenu} = useEntryView(entry);
  const isFirst = entry.position === 1;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!hasMenu}
      onPress={() => onOpenMenu(entry)}
      className="items-center pb-2">
      {isFirst && (
        <Crown
          size={26}
          color={color['uncertain-pin']}
          fill={color.accent}
          strokeWidth={1.5}
        />
      )}
      <Avatar {...avatar} size={isFirst ? 64 : 52} />
      <AppText
        variant="label"
        color={entry.isBlocked ? 'secondary' : 'primary'}
        numberOfLines={2}
        className="mt-1.5 max-w-full text-center">
        {name}
      </AppText>
      <AppText variant="caption" color="secondary">
        {xp}
      </AppText>
    </Touchable>
  );
}
