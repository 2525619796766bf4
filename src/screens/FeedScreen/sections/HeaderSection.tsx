import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {originAtom} from '@/atoms/origin';
import AppText from '@/components/AppText';
import BrandHeader from '@/components/BrandHeader';
import IconButton from '@/components/IconButton';
import NotificationBell from '@/components/NotificationBell';
import SearchButton from '@/components/SearchButton';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';

export default function HeaderSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const originName = useAtomValue(originAtom)?.cityName ?? t('feed.nearYou');
  return (
    <BrandHeader>
      <View className="-mr-2.5 mb-1.5 flex-row items-center">
        <View className="flex-1 items-start">
          <Touchable
            aria-label={t('feed.changeOrigin', {name: originName})}
            onPress={() => navigation.navigate('Origin')}
            className="min-h-11 max-w-full flex-row items-center gap-1.5">
            <MapPin size={20} color={color.accent} />
            <AppText
              variant="title"
              color="white"
              numberOfLines={1}
              className="shrink">
              {originName}
            </AppText>
            <ChevronDown size={20} color={color.white} />
          </Touchable>
        </View>
        <IconButton
          icon={Bookmark}
          iconColor="white"
          label={t('feed.saved.title')}
          onPress={() => navigation.navigate('Saved')}
        />
        <NotificationBell />
      </View>
      <SearchButton />
    </BrandHeader>
  );
}
