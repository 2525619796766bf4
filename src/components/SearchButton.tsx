import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {color} from '@/constant/theme';
import {mergeClassNames} from '@/utils/mergeClassNames';

import AppText from './AppText';
import Touchable from './Touchable';

/** Looks like the search field and opens the Search screen. */
export default function SearchButton({
  className,
}: {
  className?: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      className={mergeClassNames(
        'min-h-12 flex-row items-center gap-2.5 rounded-input bg-white px-3.5',
        className,
      )}>
      <Search size={20} color={color.secondary} />
      <AppText color="tertiary" numberOfLines={1} className="flex-1">
        {t('common.searchPlaceholder')}
      </AppText>
    </Touchable>
  );
}
