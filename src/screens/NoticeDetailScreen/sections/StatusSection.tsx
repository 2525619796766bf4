import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Notice} from '@/api/generated/api';

import Callout from '../components/Callout';

const appearances = {
  Pending: {icon: Hourglass, background: 'uncertain-tint'},
  Hidden: {icon: EyeOff, background: 'uncertain-tint'},
  Rejected: {icon: CircleAlert, background: 'danger-tint'},
  Filled: {icon: CircleX, background: 'surface'},
  Expired: {icon: CalendarX, background: 'surface'},
} as const;

/** Explains why a notice is not in the feed. */
export default function StatusSection({
  notice: {status, isAwaitingModerator, rejectionReason},
}: {
  notice: Notice;
}): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'Active') {
    return null;
  }
  const key = isAwaitingModerator ? 'awaitingModerator' : status;
  return (
    <Callout
      {...appearances[status]}
      title={t(`notice.status.${key}.title`)}
      description={t(
        rejectionReason === null
          ? `notice.status.${key}.description`
          : `profile.rejectionReason.${rejectionReason}`,
      )}
    />
  );
}
