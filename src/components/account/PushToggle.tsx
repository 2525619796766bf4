import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Switch, View} from 'react-native';

import type {Profile} from '@/api/generated/api';
import AppText from '@/components/AppText';
import {color} from '@/constant/theme';
import {useProfilePreference} from '@/hooks/useProfilePreference';

interface PushToggleProps {
  profile: Profile;
  name: 'pushNearby' | 'pushReplies';
  isPermitted: boolean;
  /** Resolves to whether notifications are permitted afterwards. */
  onRequestPermission: () => Promise<boolean>;
}

export default function PushToggle({
  profile,
  name,
  isPermitted,
  onRequestPermission,
}: PushToggleProps): ReactElement {
  const {t} = useTranslation();
  const [isEnabled, setIsEnabled] = useProfilePreference(profile, name);
  const isOn = isEnabled && isPermitted;
  const label = t(`notifications.push.${name}`);

  async function changeValue(value: boolean): Promise<void> {
    if (isPermitted || (await onRequestPermission())) {
      setIsEnabled(value);
    }
  }

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <AppText
        aria-hidden
        variant="subtitle"
        onPress={() => void changeValue(!isOn)}
        className="flex-1 py-3 font-semibold">
        {label}
      </AppText>
      <Switch
        accessibilityLabel={label}
        value={isOn}
        onValueChange={changeValue}
        trackColor={{false: color.disabled, true: color.brand}}
        thumbColor={color.white}
      />
    </View>
  );
}
