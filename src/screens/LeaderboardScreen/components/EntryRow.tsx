import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Touchable from '@/components/Touchable';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {type EntryProps, useEntryView} from '../hooks/useEntryView';

export default function EntryRow({
  entry,
  onOpenMenu,
}: EntryProps): ReactElement {
  const {t} = useTranslation();
  const {name, xp, accessibilityLabel, avatar, hasMenu} = useEntryView(entry);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={!hasMenu}
      onPress={() => onOpenMenu(entry)}
      className={mergeClassNames(
        'min-h-[60px] flex-row items-center gap-3 px-5 py-2',
        avatar.isCurrentUser && 'bg-accent-tint',
      )}>
      <AppText variant="label" color="secondary" className="min-w-6">
        {entry.position}
      </AppText>
      <Avatar {...avatar} size={40} />
      <View className="flex-1">
        <AppText
          variant="bodyStrong"
          color={entry.isBlocked ? 'secondary' : 'primary'}
          numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(`common.rank.${entry.rank}`)}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{xp}</AppText>
    </Touchable>
  );
}
