import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {LeaderboardEntry} from '@/api/generated/api';
import AppText from '@/components/AppText';
import {mergeClassNames} from '@/utils/mergeClassNames';

import type {EntryProps} from '../hooks/useEntryView';
import PodiumEntry from './PodiumEntry';

/** From left to right. */
const STEPS = [
  {position: 2, className: 'h-16 bg-brand-tint'},
  {position: 1, className: 'h-[92px] bg-accent'},
  {position: 3, className: 'h-12 bg-brand-tint'},
];

export const PODIUM_SIZE = STEPS.length;

interface PodiumProps extends Pick<EntryProps, 'onOpenMenu'> {
  /** In order of position. */
  entries: LeaderboardEntry[];
}

export default function Podium({
  entries,
  onOpenMenu,
}: PodiumProps): ReactElement {
  return (
    <View className="mb-1 flex-row items-end gap-2 border-b border-border px-5 pt-3">
      {STEPS.map(({position, className}) => {
        const entry = entries[position - 1];
        return (
          <View key={position} className="flex-1">
            {entry && <PodiumEntry entry={entry} onOpenMenu={onOpenMenu} />}
            <View
              aria-hidden
              className={mergeClassNames(
                'items-center rounded-t-button pt-2',
                className,
              )}>
              <AppText variant="title" allowFontScaling={false}>
                {position}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}
