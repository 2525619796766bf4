import Sparkles from 'lucide-react-native/icons/sparkles';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Rank} from '@/api/generated/api';
import RankArtwork from '@/components/account/RankArtwork';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {color} from '@/constant/theme';
import Sheet from '@/modals/Sheet';

import PopIn from './PopIn';

const SHEET_OPENING_MS = 250;

/** Opens when it mounts. */
export default function NewRankSheet({rank}: {rank: Rank}): ReactElement {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = (): void => setIsVisible(false);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('profile.rankUp.title')}>
      <View className="items-center gap-2 px-5">
        <PopIn delayMs={SHEET_OPENING_MS}>
          <View className="rounded-full bg-accent-tint p-5">
            <RankArtwork rank={rank} size={112} />
            <View className="absolute -right-3 top-1">
              <Sparkles
                size={34}
                color={color.primary}
                fill={color.accent}
                strokeWidth={1.5}
              />
            </View>
          </View>
        </PopIn>
        <AppText variant="display">{t(`common.rank.${rank}`)}</AppText>
        <AppText color="secondary" className="text-center">
          {t('profile.rankUp.description')}
        </AppText>
        <Button
          label={t('profile.rankUp.close')}
          onPress={closeSheet}
          className="mt-3 self-stretch"
        />
      </View>
    </Sheet>
  );
}
