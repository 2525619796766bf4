import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Profile} from '@/api/generated/api';
import Chip from '@/components/Chip';
import ChipGroup from '@/components/form/ChipGroup';
import {useFormatters} from '@/hooks/useFormatters';
import {useProfilePreference} from '@/hooks/useProfilePreference';

const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25];

export default function NotificationRadiusChips({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const {formatRadius} = useFormatters();
  const [radiusKm, setRadiusKm] = useProfilePreference(
    profile,
    'notifyRadiusKm',
  );
  return (
    <ChipGroup role="radiogroup" label={t('notifications.settings.radius')}>
      {RADIUS_OPTIONS_KM.map(option => (
        <Chip
          key={option}
          role="radio"
          label={formatRadius(option)}
          isSelected={option === radiusKm}
          onPress={() => setRadiusKm(option)}
        />
      ))}
    </ChipGroup>
  );
}
