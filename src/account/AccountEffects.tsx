import type {ReactElement} from 'react';

import {useProfile} from '@/hooks/useProfile';

import SignedInEffects from './SignedInEffects';
import {useAccountRefresh} from './useAccountRefresh';
import {useBlockSync} from './useBlockSync';
import {useDeletionRequestReset} from './useDeletionRequestReset';
import {useNamePrompt} from './useNamePrompt';
import {usePushNotifications} from './usePushNotifications';
import {useSessionRevocation} from './useSessionRevocation';

/** The account's work that belongs to no screen. */
export default function AccountEffects(): ReactElement | null {
  const {data: profile} = useProfile();
  useAccountRefresh();
  useBlockSync();
  useDeletionRequestReset();
  useNamePrompt();
  usePushNotifications();
  useSessionRevocation();
  return profile ? (
    <SignedInEffects key={profile.id} profile={profile} />
  ) : null;
}
