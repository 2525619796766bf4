import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import {originAtom} from '@/atoms/origin';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Touchable from '@/components/Touchable';
import {useFormatters} from '@/hooks/useFormatters';
import {getDistanceKm} from '@/utils/distance';
import {mergeClassNames} from '@/utils/mergeClassNames';

import {getAvailabilityBadge} from './noticeBadges';
import NoticeThumbnail from './NoticeThumbnail';
import VoteCounts from './VoteCounts';

const NARROW_SCREEN_WIDTH = 360;

interface NoticeCardProps {
  notice: Notice;
  /** Called before the card opens Notice Detail. */
  onOpen?: () => void;
  className?: string;
}

function NoticeCard({
  notice,
  onOpen,
  className,
}: NoticeCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const {formatAge, formatDistance} = useFormatters();
  const origin = useAtomValue(originAtom);

  const badge = getAvailabilityBadge(t, notice);
  const subtitle = [
    notice.businessName,
    t(`common.category.${notice.category}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const distance = origin && formatDistance(getDistanceKm(origin, notice));
  const age = formatAge(notice.createdAt);
  const voteCounts = t('common.voteCounts', {
    open: notice.openVotes,
    filled: notice.filledVotes,
  });

  return (
    <Touchable
      aria-label={[
        notice.title,
        subtitle,
        distance,
        age,
        badge.label,
        voteCounts,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => {
        onOpen?.();
        navigation.navigate('NoticeDetail', {noticeId: notice.id});
      }}
      className={mergeClassNames('flex-row gap-3.5 px-5 py-3.5', className)}>
      <NoticeThumbnail
        uri={notice.thumbUrl}
        category={notice.category}
        size={width < NARROW_SCREEN_WIDTH ? 76 : 96}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading" numberOfLines={2}>
          {notice.title}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={1}
          className="text-[14px] leading-[19px]">
          {subtitle}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {distance !== null && (
            <AppText variant="caption" className="font-semibold">
              {`${distance} · `}
            </AppText>
          )}
          {age}
        </AppText>
        <View className="grow flex-row items-end pt-1.5">
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1.5">
            <Badge {...badge} />
            <VoteCounts
              openVotes={notice.openVotes}
              filledVotes={notice.filledVotes}
            />
          </View>
        </View>
      </View>
    </Touchable>
  );
}

export default memo(NoticeCard);
