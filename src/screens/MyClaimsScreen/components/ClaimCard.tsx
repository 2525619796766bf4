import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Claim, ClaimState} from '@/api/generated/api';
import SignRow from '@/components/account/SignRow';
import AppText from '@/components/AppText';
import Badge, {type BadgeProps} from '@/components/Badge';
import {getStatusBadges} from '@/components/notice/getStatusBadges';
import {useFormatters} from '@/hooks/useFormatters';

import OwnerActions from './OwnerActions';

const stateTones: Record<ClaimState, BadgeProps['tone']> = {
  Pending: 'uncertain',
  Approved: 'open',
  Rejected: 'danger',
};

export default function ClaimCard({claim}: {claim: Claim}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatAge} = useFormatters();
  const {notice, state} = claim;
  return (
    <View className="mx-5 my-1.5 gap-2 rounded-card border border-border p-4">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <AppText variant="heading">{claim.businessName}</AppText>
          <AppText variant="caption" color="secondary">
            {`${claim.role} · ${formatAge(claim.createdAt)}`}
          </AppText>
        </View>
        <Badge tone={stateTones[state]} label={t(`claims.state.${state}`)} />
      </View>
      {notice === null ? (
        <AppText variant="subtitle" color="secondary">
          {t('claims.noticeRemoved')}
        </AppText>
      ) : (
        <SignRow
          title={notice.title}
          thumbUri={notice.thumbUrl}
          category={notice.category}
          badges={getStatusBadges(t, notice)}
          onPress={() =>
            navigation.navigate('NoticeDetail', {noticeId: notice.id})
          }
        />
      )}
      {state === 'Approved' ? (
        notice && <OwnerActions notice={notice} />
      ) : (
        <AppText variant="caption" color="secondary">
          {t(`claims.explanation.${state}`)}
        </AppText>
      )}
    </View>
  );
}
