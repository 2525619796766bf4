import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Profile} from '@/api/generated/api';
import SegmentedField from '@/components/form/SegmentedField';
import {useFormatters} from '@/hooks/useFormatters';
import {useProfilePreference} from '@/hooks/useProfilePreference';

const RADIUS_OPTIONS_KM = [1, 3, 5, 10, 25];

export default function NotificationRadiusField({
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
    <SegmentedField
      label={t('notifications.settings.radius')}
      options={RADIUS_OPTIONS_KM}
      getOptionLabel={formatRadius}
      value={radiusKm}
      onChange={setRadiusKm}
    />
  );
}
