import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/adapters/AdaptersContext';
import {showToast} from '@/utils/showToast';

export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = useAdapters();
  return url => {
    links.openUrl(url).catch(() => showToast(t('notice.noApp')));
  };
}
