import type {QueryClient} from '@tanstack/react-query';
import type {i18n as I18n} from 'i18next';

import {endRevokedSessionAtom} from '@/account/deletionAtoms';
import type {Adapters} from '@/adapters/types';
import {createApiClient} from '@/api/createApiClient';
import {createQueryClient} from '@/api/createQueryClient';
import type {RequestOptions} from '@/api/sendRequest';
import {type AppStore, createAppStore} from '@/atoms/createAppStore';
import {languageAtom} from '@/atoms/preferences';
import {sessionAtom} from '@/atoms/session';
import {createI18n} from '@/locales/createI18n';
import {showToast} from '@/utils/showToast';

interface AppServices {
  store: AppStore;
  queryClient: QueryClient;
  api: RequestOptions;
  i18n: I18n;
}

export function createAppServices(adapters: Adapters): AppServices {
  const store = createAppStore(adapters);
  const i18n = createI18n(store.get(languageAtom));
  store.sub(languageAtom, () => {
    void i18n.changeLanguage(store.get(languageAtom));
  });
  const client = createApiClient({
    baseUrl: adapters.config.apiUrl,
    getToken: () => store.get(sessionAtom)?.token,
    onInvalidToken: () => {
      void store.set(endRevokedSessionAtom);
      showToast(i18n.t('errors.api.invalidToken'));
    },
  });
  return {store, queryClient: createQueryClient(), api: {client}, i18n};
}
