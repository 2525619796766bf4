import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Defaults to going back in the stack. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export default function ScreenHeader({
  title,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[52px] flex-row items-center px-2">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            className="text-center">
            {title}
          </AppText>
        )}
      </View>
      <View className="min-w-11 items-end">{trailing}</View>
    </View>
  );
}
