import {useMutation} from '@tanstack/react-query';
import {atom, useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';

import {useApi} from '@/api/ApiContext';
import {registerPushDevice, unregisterPushDevice} from '@/api/generated/api';
import {createPersistedAtom} from '@/atoms/createPersistedAtom';
import {sessionAtom} from '@/atoms/session';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsOnline} from '@/hooks/useIsOnline';
import {usePermission} from '@/hooks/usePermission';

const installationIdAtom = createPersistedAtom('installationId', () =>
  createUuid(),
);

// A persisted atom stores its initial value only once it is written.
const ensureInstallationIdAtom = atom(null, (get, set): string => {
  set(installationIdAtom, get(installationIdAtom));
  return get(installationIdAtom);
});

/** Keeps this installation registered for pushes exactly while they are permitted. */
export function usePushRegistration(): void {
  const api = useApi();
  const ensureInstallationId = useSetAtom(ensureInstallationIdAtom);
  // A registration ends with its session, so each new session repeats it.
  const session = useAtomValue(sessionAtom);
  const {status} = usePermission('notifications');
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const {mutate: setIsRegistered} = useMutation({
    scope: {id: 'pushDevice'},
    mutationFn: (isRegistered: boolean) =>
      isRegistered
        ? registerPushDevice(
            ensureInstallationId(),
            {platform: Platform.OS === 'ios' ? 'ios' : 'android'},
            api,
          )
        : unregisterPushDevice(ensureInstallationId(), api),
  });

  useEffect(() => {
    if (session !== null && status !== undefined && isOnline && isForeground) {
      setIsRegistered(status === 'granted');
    }
  }, [isForeground, isOnline, session, setIsRegistered, status]);
}
