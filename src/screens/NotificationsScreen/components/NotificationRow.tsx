import type {LucideIcon} from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Notification, NotificationKind} from '@/api/generated/api';
import AppText from '@/components/AppText';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import {useFormatters} from '@/hooks/useFormatters';

interface KindAppearance {
  icon: LucideIcon;
  tone: 'brand' | 'open' | 'uncertain' | 'danger';
}

const appearances: Record<NotificationKind | 'other', KindAppearance> = {
  nearbyNotice: {icon: MapPin, tone: 'brand'},
  comment: {icon: MessageCircle, tone: 'brand'},
  noticeApproved: {icon: CircleCheck, tone: 'open'},
  noticeRejected: {icon: CircleX, tone: 'danger'},
  noticeFlagged: {icon: Hourglass, tone: 'uncertain'},
  noticeHidden: {icon: EyeOff, tone: 'uncertain'},
  claimApproved: {icon: BadgeCheck, tone: 'open'},
  claimRejected: {icon: BadgeX, tone: 'danger'},
  other: {icon: Bell, tone: 'brand'},
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export default function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const {noticeTitle, rejectionReason, isRead} = notification;
  // A newer server may send a kind that this build does not know.
  const kind =
    notification.kind in NotificationKind ? notification.kind : 'other';
  const {icon: Icon, tone} = appearances[kind];
  const headline = t(`notifications.kind.${kind}`, {
    name: notification.actorName ?? t('common.unnamedUser'),
  });
  const detail =
    rejectionReason === null
      ? notification.commentText
      : t(`profile.rejectionReason.${rejectionReason}`);
  const age = formatAge(notification.createdAt);
  return (
    <Touchable
      aria-label={[
        !isRead && t('notifications.unread'),
        headline,
        noticeTitle,
        detail,
        age,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      className="flex-row gap-3 px-5 py-3">
      <View
        className="size-10 items-center justify-center rounded-full"
        style={{backgroundColor: color[`${tone}-tint`]}}>
        <Icon size={20} color={color[tone]} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{headline}</AppText>
        <AppText variant="subtitle" color="secondary" numberOfLines={2}>
          {noticeTitle}
        </AppText>
        {detail !== null && (
          <View className="my-1 border-l-2 border-border pl-2.5">
            <AppText variant="caption" color="secondary" numberOfLines={3}>
              {detail}
            </AppText>
          </View>
        )}
        <AppText variant="caption" color="tertiary">
          {age}
        </AppText>
      </View>
      {!isRead && <View className="mt-1.5 size-2.5 rounded-full bg-brand" />}
    </Touchable>
  );
}
