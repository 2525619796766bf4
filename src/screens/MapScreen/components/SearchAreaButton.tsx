import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color, floatingShadow} from '@/constant/theme';

interface SearchAreaButtonProps {
  isSearching: boolean;
  onPress: () => void;
}

export default function SearchAreaButton({
  isSearching,
  onPress,
}: SearchAreaButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-busy={isSearching}
      disabled={isSearching}
      onPress={onPress}
      style={floatingShadow}
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full bg-white px-4">
      {isSearching ? (
        <ActivityIndicator aria-hidden color={color.brand} />
      ) : (
        <RotateCw size={16} color={color.brand} />
      )}
      <AppText
        variant="label"
        color={isSearching ? 'secondary' : 'brand'}
        className="shrink">
        {t(isSearching ? 'map.searching' : 'map.searchArea')}
      </AppText>
    </Touchable>
  );
}
