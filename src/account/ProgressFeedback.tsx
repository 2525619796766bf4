import {type ReactElement, useState} from 'react';

import type {Profile, Rank} from '@/api/generated/api';

import {getProgressGain, type ProgressGain} from './getProgressGain';
import NewRankSheet from './NewRankSheet';
import XpGainBanner from './XpGainBanner';

/** Compares successive states of the profile, so each gain shows once, whatever reported it. */
export default function ProgressFeedback({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const [previousProfile, setPreviousProfile] = useState(profile);
  const [banner, setBanner] = useState<{
    key: number;
    gain: ProgressGain;
  } | null>(null);
  const [newRank, setNewRank] = useState<Rank | null>(null);

  if (profile !== previousProfile) {
    setPreviousProfile(profile);
    const gain = getProgressGain(previousProfile, profile);
    if (gain !== null) {
      setBanner({key: (banner?.key ?? 0) + 1, gain});
      setNewRank(gain.newRank ?? newRank);
    }
  }

  return (
    <>
      {banner !== null && <XpGainBanner key={banner.key} gain={banner.gain} />}
      {newRank !== null && <NewRankSheet key={newRank} rank={newRank} />}
    </>
  );
}
