import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Notice, VoteValue} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import VoteCounts from '@/components/notice/VoteCounts';
import {CONFIRM_XP} from '@/constant/xp';
import {useFormatters} from '@/hooks/useFormatters';

import QueuedActionStatus from '../components/QueuedActionStatus';
import {useVote} from '../hooks/useVote';

const choices = {
  open: {icon: CircleCheck, selectedVariant: 'open', countKey: 'openVotes'},
  filled: {icon: CircleX, selectedVariant: 'dark', countKey: 'filledVotes'},
} as const;

export default function VoteSection({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const {formatAge} = useFormatters();
  const isPoster = useAtomValue(userIdAtom) === notice.posterId;
  const {optimisticNotice, queuedVote, castVote} = useVote(notice);
  const {myVote, openVotes, filledVotes, lastConfirmedAt} = optimisticNotice;
  const isActive = notice.status === 'Active';
  const canVote = isActive && !isPoster;

  return (
    <View className="gap-2.5 rounded-card bg-surface p-3.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {t(isActive ? 'notice.vote.question' : 'notice.vote.closed')}
          </AppText>
          {lastConfirmedAt !== null && (
            <AppText variant="caption" color="secondary">
              {t('notice.vote.lastConfirmed', {
                age: formatAge(lastConfirmedAt),
              })}
            </AppText>
          )}
        </View>
        {canVote && myVote === null && (
          <Badge
            tone="accent"
            label={t('common.xpGain', {points: CONFIRM_XP})}
          />
        )}
        {!canVote && (
          <View
            accessible
            role="img"
            aria-label={t('common.voteCounts', {
              open: openVotes,
              filled: filledVotes,
            })}
            className="pt-1">
            <VoteCounts openVotes={openVotes} filledVotes={filledVotes} />
          </View>
        )}
      </View>
      {canVote && (
        <View className="flex-row flex-wrap gap-2">
          {Object.values(VoteValue).map(value => {
            const {icon, selectedVariant, countKey} = choices[value];
            const count = optimisticNotice[countKey];
            return (
              <Button
                key={value}
                variant={myVote === value ? selectedVariant : 'outline'}
                icon={icon}
                label={`${t(`notice.vote.${value}`)} · ${count}`}
                onPress={() => castVote(value)}
                className="min-h-12 max-w-full grow px-2.5"
              />
            );
          })}
        </View>
      )}
      {isActive && isPoster && (
        <AppText variant="caption" color="secondary">
          {t('notice.vote.ownNotice')}
        </AppText>
      )}
      {myVote !== null && (
        <AppText aria-live="polite" variant="caption" color="secondary">
          {t('notice.vote.mine', {vote: t(`notice.vote.${myVote}`)})}
        </AppText>
      )}
      {queuedVote && <QueuedActionStatus action={queuedVote} />}
    </View>
  );
}
