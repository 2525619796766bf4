import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, View} from 'react-native';

import type {Notice, Profile} from '@/api/generated/api';
import {listItems} from '@/api/paging';
import AppText from '@/components/AppText';
import MenuRow from '@/components/MenuRow';
import QueryList from '@/components/QueryList';
import {useProfile} from '@/hooks/useProfile';
import {draftsAtom, queuedActionsAtom} from '@/offline/outboxAtoms';

import FirstSignPrompt from '../components/FirstSignPrompt';
import MyNoticeMenu from '../components/MyNoticeMenu';
import MyNoticeRow from '../components/MyNoticeRow';
import UnsentSignRow from '../components/UnsentSignRow';
import {useMyNotices} from '../hooks/useMyNotices';
import StreakSection from './StreakSection';

/** `profile` is undefined until it has loaded; unsent signs show without it. */
export default function SignsSection({
  profile,
}: {
  profile: Profile | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {refetch: refetchProfile} = useProfile();
  const query = useMyNotices();
  const actions = useAtomValue(queuedActionsAtom);
  const drafts = useAtomValue(draftsAtom);
  const [menu, setMenu] = useState<{notice: Notice; isVisible: boolean} | null>(
    null,
  );
  const listRef = useRef<FlatList<Notice>>(null);
  useScrollToTop(listRef);

  const notices = listItems(query.data);
  const unsentSigns = [
    ...actions.filter(action => action.type === 'publish'),
    ...drafts,
  ].reverse();
  const signCount = notices.length + unsentSigns.length;
  // The API has no total, so the count is known only once every page has loaded.
  const isCountComplete = query.data !== undefined && !query.hasNextPage;
  const outboxCount = actions.length + drafts.length;

  const header = (
    <>
      {profile?.isSuspended && (
        <View className="mx-5 mt-3 rounded-input bg-danger-tint p-3.5">
          <AppText variant="label" color="danger">
            {t('errors.api.accountSuspended')}
          </AppText>
        </View>
      )}
      {profile && <StreakSection profile={profile} />}
      <MenuRow
        icon={Store}
        label={t('claims.title')}
        onPress={() => navigation.navigate('MyClaims')}
        className="min-h-12"
      />
      <MenuRow
        icon={Send}
        label={t('outbox.title')}
        value={outboxCount > 0 ? String(outboxCount) : undefined}
        onPress={() => navigation.navigate('Outbox')}
        className="min-h-12"
      />
      <View className="mx-5 mt-1 border-t border-border pb-1 pt-4">
        <AppText role="heading" variant="heading">
          {t('profile.signs.title')}
          {isCountComplete && signCount > 0 && (
            <AppText variant="heading" color="tertiary">
              {` ${signCount}`}
            </AppText>
          )}
        </AppText>
      </View>
      {unsentSigns.map(sign => (
        <UnsentSignRow key={sign.id} sign={sign} />
      ))}
    </>
  );

  return (
    <>
      <QueryList
        ref={listRef}
        query={query}
        items={notices}
        getItemKey={notice => notice.id}
        renderItem={notice => (
          <MyNoticeRow
            notice={notice}
            onOpenMenu={() => setMenu({notice, isVisible: true})}
          />
        )}
        skeleton="thumbnail"
        header={header}
        onRefresh={() => Promise.all([refetchProfile(), query.refetch()])}
        emptyState={signCount > 0 ? null : <FirstSignPrompt />}
      />
      {menu && (
        <MyNoticeMenu
          {...menu}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </>
  );
}
