import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {listItems} from '@/api/paging';
import ShieldIllustration from '@/assets/illustrations/shield.svg';
import EmptyState from '@/components/EmptyState';
import QueryList from '@/components/QueryList';
import SafeAreaScreen from '@/components/SafeAreaScreen';
import ScreenHeader from '@/components/ScreenHeader';

import BlockedUserRow from './components/BlockedUserRow';
import {useBlocks} from './hooks/useBlocks';

export default function BlockedUsersScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useBlocks();
  return (
    <SafeAreaScreen>
      <ScreenHeader title={t('settings.blocked.title')} />
      <QueryList
        query={query}
        items={listItems(query.data)}
        getItemKey={block => block.blockedId}
        renderItem={block => <BlockedUserRow block={block} />}
        skeleton="avatar"
        emptyState={
          <EmptyState
            illustration={ShieldIllustration}
            title={t('settings.blocked.empty')}
            description={t('settings.blocked.emptyDescription')}
          />
        }
      />
    </SafeAreaScreen>
  );
}
