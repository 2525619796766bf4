import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useAdapters} from '@/adapters/AdaptersContext';

import {parseNoticeLink} from './parseNoticeLink';

/** Opens the notice of a share link above whatever is on screen, onboarding included. */
export function useDeepLinks(): void {
  const {links} = useAdapters();
  const navigation = useNavigation();
  useEffect(() => {
    const openLink = (url: string | null): void => {
      const noticeId = url === null ? null : parseNoticeLink(url);
      if (noticeId !== null) {
        navigation.navigate('NoticeDetail', {noticeId});
      }
    };
    void links.getInitialUrl().then(openLink);
    return links.subscribeToUrl(openLink);
  }, [links, navigation]);
}
