import {useAtomValue} from 'jotai';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  type Comment,
  CommentKind,
  type NewComment,
  type PublicProfile,
} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import {COMMENT_KIND_ICONS} from '@/constant/commentKinds';
import {useFormatters} from '@/hooks/useFormatters';
import {formatSalary} from '@/utils/formatSalary';

const tones = {tip: 'brand', salary: 'open', update: 'uncertain'} as const;

interface CommentRowProps {
  comment: Comment | NewComment;
  /** Undefined until the user's own profile has loaded. */
  author: PublicProfile | undefined;
  createdAt: string;
  /** Shown beside the comment. */
  trailing?: ReactNode;
  /** Shown under the text. */
  children?: ReactNode;
}

export default function CommentRow({
  comment,
  author,
  createdAt,
  trailing,
  children,
}: CommentRowProps): ReactElement {
  const {t, i18n} = useTranslation();
  const {formatAge} = useFormatters();
  const userId = useAtomValue(userIdAtom);
  const {text, salaryAmount, salaryPeriod, currency} = comment;
  // A newer server may send a kind that this build does not know.
  const kind = comment.kind in CommentKind ? comment.kind : 'tip';
  const name = author?.displayName ?? t('common.unnamedUser');
  const label =
    salaryAmount && salaryPeriod && currency
      ? formatSalary(i18n, {salaryAmount, salaryPeriod, currency})
      : t(`comments.kind.${kind}`);
  return (
    <View className="flex-row gap-3 py-2.5">
      <Avatar name={name} isCurrentUser={author?.id === userId} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="label" className="shrink text-[15px]">
            {name}
          </AppText>
          <AppText variant="caption" color="tertiary" className="shrink">
            {[author && t(`common.rank.${author.rank}`), formatAge(createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <Badge
          tone={tones[kind]}
          icon={COMMENT_KIND_ICONS[kind]}
          label={label}
          className="self-start"
        />
        <AppText variant="subtitle" selectable>
          {text}
        </AppText>
        {children}
      </View>
      {trailing}
    </View>
  );
}
