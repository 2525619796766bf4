import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Block} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';

import {useUnblockUser} from '../hooks/useUnblockUser';

export default function BlockedUserRow({block}: {block: Block}): ReactElement {
  const {t} = useTranslation();
  const name = block.displayName ?? t('common.unnamedUser');
  const unblock = useUnblockUser(block.blockedId, name);
  return (
    <View className="flex-row items-center gap-3 px-5 py-2.5">
      <Avatar name={name} size={40} />
      <AppText variant="bodyStrong" numberOfLines={2} className="flex-1">
        {name}
      </AppText>
      <Button
        variant="outline"
        label={t('settings.blocked.unblock')}
        accessibilityLabel={t('settings.blocked.unblockUser', {name})}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate()}
        className="min-h-11"
      />
    </View>
  );
}
