import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import type {SvgProps} from 'react-native-svg';

import type {Rank} from '@/api/generated/api';
import Hunter from '@/assets/ranks/hunter.svg';
import Master from '@/assets/ranks/master.svg';
import Rookie from '@/assets/ranks/rookie.svg';
import Scout from '@/assets/ranks/scout.svg';
import Tracker from '@/assets/ranks/tracker.svg';

const artworks: Record<Rank, FC<SvgProps>> = {
  Rookie,
  Scout,
  Tracker,
  Hunter,
  Master,
};

interface RankArtworkProps {
  rank: Rank;
  size: number;
}

export default function RankArtwork({
  rank,
  size,
}: RankArtworkProps): ReactElement {
  const Artwork = artworks[rank];
  return (
    <View aria-hidden>
      <Artwork width={size} height={size} />
    </View>
  );
}
