import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Notice} from '@/api/generated/api';
import {originAtom} from '@/atoms/origin';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import {
  getStatusBadge,
  getVerifiedBadge,
} from '@/components/notice/noticeBadges';
import {CATEGORY_ICONS} from '@/constant/categories';
import {useFormatters} from '@/hooks/useFormatters';
import {getDistanceKm} from '@/utils/distance';

export default function SummarySection({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const {formatAge, formatDistance} = useFormatters();
  const origin = useAtomValue(originAtom);
  const metadata = [
    notice.businessName,
    origin && formatDistance(getDistanceKm(origin, notice)),
    t('notice.spotted', {age: formatAge(notice.createdAt)}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="gap-1">
      <View className="mb-1 flex-row flex-wrap gap-1.5">
        {notice.status !== 'Active' && <Badge {...getStatusBadge(t, notice)} />}
        {notice.verified && <Badge {...getVerifiedBadge(t)} />}
        <Badge
          tone="neutral"
          icon={CATEGORY_ICONS[notice.category]}
          label={t(`common.category.${notice.category}`)}
        />
      </View>
      <AppText role="heading" variant="title" selectable>
        {notice.title}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        className="text-[14px] leading-[19px]">
        {metadata}
      </AppText>
      {notice.body !== '' && (
        <AppText selectable className="mt-2">
          {notice.body}
        </AppText>
      )}
    </View>
  );
}
