import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import RankArtwork from '@/components/account/RankArtwork';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import BrandHeader from '@/components/BrandHeader';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

import RankProgress from '../components/RankProgress';
import SettingsButton from '../components/SettingsButton';

const MAX_TITLE_NAME_LENGTH = 12;

/** `profile` is undefined for a guest, and until it has loaded. */
export default function HeaderSection({
  profile,
}: {
  profile: Profile | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (profile === undefined) {
    return (
      <BrandHeader>
        <View className="flex-row items-center justify-between">
          <AppText role="heading" variant="title" color="white">
            {t('common.tab.Profile')}
          </AppText>
          <SettingsButton />
        </View>
      </BrandHeader>
    );
  }

  const name = profile.displayName;
  const isNameLong = name === null || name.length > MAX_TITLE_NAME_LENGTH;
  const rankName = t(`common.rank.${profile.rank}`);
  return (
    <BrandHeader>
      <View className="flex-row items-center gap-2 pt-1">
        <Touchable
          aria-label={`${
            name === null ? t('profile.addName') : t('profile.editName', {name})
          }, ${rankName}`}
          onPress={() => navigation.navigate('EditName')}
          className="flex-1 flex-row items-center gap-3.5">
          <Avatar name={name ?? profile.email} size={58} isCurrentUser />
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-2">
              <AppText
                variant={isNameLong ? 'heading' : 'title'}
                color="white"
                numberOfLines={2}
                className="shrink">
                {name ?? t('profile.addName')}
              </AppText>
              <View>
                <Pencil size={15} color={color.white} />
              </View>
            </View>
            <View className="flex-row items-center gap-1.5">
              <RankArtwork rank={profile.rank} size={22} />
              <AppText variant="label" color="white">
                {rankName}
              </AppText>
            </View>
          </View>
        </Touchable>
        <SettingsButton />
      </View>
      <RankProgress profile={profile} />
    </BrandHeader>
  );
}
