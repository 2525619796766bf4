import type {ReactElement} from 'react';

import AccountEffects from '@/account/AccountEffects';
import {useOriginTracking} from '@/hooks/useOriginTracking';
import {useDeepLinks} from '@/navigation/useDeepLinks';
import OutboxEffects from '@/offline/OutboxEffects';
import {useRealtimeConnection} from '@/realtime/useRealtimeConnection';

import {useAccountCacheReset} from './useAccountCacheReset';

/** Work that belongs to no screen. It is mounted once navigation is ready. */
export default function AppEffects(): ReactElement {
  useAccountCacheReset();
  useDeepLinks();
  useOriginTracking();
  useRealtimeConnection();
  return (
    <>
      <AccountEffects />
      <OutboxEffects />
    </>
  );
}
