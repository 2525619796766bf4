import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LeaderboardEntry} from '@/api/generated/api';
import BlockUserSheet from '@/modals/BlockUserSheet';
import MenuSheet from '@/modals/MenuSheet';
import type {SheetControlProps} from '@/modals/Sheet';

import {useEntryView} from '../hooks/useEntryView';

interface EntryMenuProps extends SheetControlProps {
  entry: LeaderboardEntry;
}

export default function EntryMenu({
  entry,
  ...sheetProps
}: EntryMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useEntryView(entry);
  const [isBlocking, setIsBlocking] = useState(false);
  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={name}
        items={[
          {
            icon: Flag,
            label: t('leaderboard.report'),
            onPress: () =>
              navigation.navigate('Report', {
                targetType: 'user',
                targetId: entry.userId,
              }),
          },
          {
            icon: Ban,
            label: t('leaderboard.block'),
            isDestructive: true,
            onPress: () => setIsBlocking(true),
          },
        ]}
      />
      <BlockUserSheet
        user={{id: entry.userId, displayName: entry.displayName}}
        isVisible={isBlocking}
        onClose={() => setIsBlocking(false)}
      />
    </>
  );
}
