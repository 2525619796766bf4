import {useNavigation} from '@react-navigation/native';
import {atom, useStore} from 'jotai';
import {useEffect} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';

import {parseNoticeLink} from './parseNoticeLink';

// Crash recovery mounts the hook again, and must not reopen the screen that crashed.
const isLaunchLinkHandledAtom = atom(false);

/** Opens the notice of a share link above whatever is on screen, onboarding included. */
export function useDeepLinks(): void {
  const {links} = useAdapters();
  const navigation = useNavigation();
  const store = useStore();
  useEffect(() => {
    const openLink = (url: string | null): void => {
      const noticeId = url === null ? null : parseNoticeLink(url);
      if (noticeId !== null) {
        navigation.navigate('NoticeDetail', {noticeId});
      }
    };
    if (!store.get(isLaunchLinkHandledAtom)) {
      store.set(isLaunchLinkHandledAtom, true);
      void links.getInitialUrl().then(openLink);
    }
    return links.subscribeToUrl(openLink);
  }, [links, navigation, store]);
}
