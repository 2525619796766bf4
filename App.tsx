import './global.css';

import {Provider as StoreProvider} from 'jotai';
import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AdaptersContext} from '@/adapters/AdaptersContext';
import type {Adapters} from '@/adapters/types';
import {ApiContext} from '@/api/ApiContext';
import AppNavigation from '@/app/AppNavigation';
import {createAppServices} from '@/app/createAppServices';
import {useDeviceState} from '@/app/useDeviceState';
import {useSessionRestore} from '@/app/useSessionRestore';
import ErrorBoundary from '@/components/ErrorBoundary';
import QueryProvider from '@/offline/QueryProvider';

export default function App({
  adapters,
}: {
  adapters: Adapters;
}): ReactElement | null {
  const [{store, queryClient, api, i18n}] = useState(() =>
    createAppServices(adapters),
  );
  const isSessionRestored = useSessionRestore(store, adapters.crashReporter);
  useDeviceState(adapters.network);

  if (!isSessionRestored) {
    return null;
  }
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <ApiContext value={api}>
            <QueryProvider client={queryClient}>
              <GestureHandlerRootView>
                <SafeAreaProvider>
                  <KeyboardProvider>
                    <RootSiblingParent>
                      <ErrorBoundary
                        onError={error =>
                          adapters.crashReporter.reportError(error)
                        }>
                        <AppNavigation />
                      </ErrorBoundary>
                    </RootSiblingParent>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </QueryProvider>
          </ApiContext>
        </I18nextProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
