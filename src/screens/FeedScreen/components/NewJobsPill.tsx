import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color, floatingShadow} from '@/constant/theme';

interface NewJobsPillProps {
  count: number;
  onPress: () => void;
}

export default function NewJobsPill({
  count,
  onPress,
}: NewJobsPillProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View aria-live="polite" className="absolute top-2 self-center">
      <Touchable
        onPress={onPress}
        style={floatingShadow}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-brand px-4">
        <ArrowUp size={18} color={color.white} />
        <AppText variant="label" color="white">
          {t('feed.newJobs', {count})}
        </AppText>
      </Touchable>
    </View>
  );
}
