import type {ReactElement} from 'react';

import type {Profile} from '@/api/generated/api';

import ProgressFeedback from './ProgressFeedback';
import {useProfileSync} from './useProfileSync';
import {usePushRegistration} from './usePushRegistration';

export default function SignedInEffects({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  useProfileSync(profile);
  usePushRegistration();
  return <ProgressFeedback profile={profile} />;
}
