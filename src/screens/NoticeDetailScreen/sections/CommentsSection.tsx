import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/errors';
import type {Notice, PublicProfile} from '@/api/generated/api';
import {userIdAtom} from '@/atoms/session';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import ListSkeleton from '@/components/ListSkeleton';
import Touchable from '@/components/Touchable';
import {color} from '@/constant/theme';
import {useProfile} from '@/hooks/useProfile';
import {useRequireSignIn} from '@/hooks/useRequireSignIn';
import BlockUserSheet from '@/modals/BlockUserSheet';
import {getNoticePermissions} from '@/utils/noticeRules';

import CommentMenu from '../components/CommentMenu';
import CommentRow from '../components/CommentRow';
import QueuedActionStatus from '../components/QueuedActionStatus';
import {useComments} from '../hooks/useComments';

export default function CommentsSection({
  notice,
}: {
  notice: Notice;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const userId = useAtomValue(userIdAtom);
  const {data: profile} = useProfile();
  const {query, comments, queuedComments} = useComments(notice.id);
  const [authorToBlock, setAuthorToBlock] = useState<PublicProfile | null>(
    null,
  );

  const canBlockPoster = getNoticePermissions(notice, userId).canReport;
  const isFullyLoaded = query.data !== undefined && !query.hasNextPage;
  const commentCount = isFullyLoaded ? comments.length : notice.commentCount;
  const isMissingComments = query.data === undefined && commentCount > 0;

  return (
    <View className="gap-1">
      <AppText role="heading" variant="heading">
        {t('comments.title')}
        {commentCount > 0 && (
          <AppText variant="heading" color="tertiary">
            {` ${commentCount}`}
          </AppText>
        )}
      </AppText>
      <Touchable
        onPress={() =>
          requireSignIn(() =>
            navigation.navigate('CommentForm', {noticeId: notice.id}),
          )
        }
        className="my-1 min-h-12 flex-row items-center gap-2.5 rounded-input border border-border px-3.5 py-2">
        <MessageCirclePlus size={20} color={color.brand} />
        <AppText variant="subtitle" color="secondary" className="flex-1">
          {t('comments.add')}
        </AppText>
      </Touchable>
      {queuedComments.map(action => (
        <CommentRow
          key={action.id}
          comment={action.comment}
          author={profile}
          createdAt={action.performedAt}>
          <QueuedActionStatus action={action} />
        </CommentRow>
      ))}
      {comments.map(comment => (
        <CommentRow
          key={comment.id}
          comment={comment}
          author={comment.author}
          createdAt={comment.createdAt}
          trailing={
            comment.authorId !== userId && (
              <CommentMenu
                comment={comment}
                canBlockAuthor={
                  canBlockPoster || comment.authorId !== notice.posterId
                }
                onBlockAuthor={() => setAuthorToBlock(comment.author)}
              />
            )
          }
        />
      ))}
      {commentCount + queuedComments.length === 0 && (
        <AppText variant="caption" color="tertiary">
          {t('comments.empty')}
        </AppText>
      )}
      {isMissingComments && !query.isError && (
        <View className="-mx-5">
          <ListSkeleton leading="avatar" rowCount={1} />
        </View>
      )}
      {((isMissingComments && query.isError) || query.isFetchNextPageError) && (
        <AppText role="alert" variant="caption" color="secondary">
          {getErrorMessage(t, query.error)}
        </AppText>
      )}
      {(query.hasNextPage || (isMissingComments && query.isError)) && (
        <Button
          variant="link"
          label={t(query.hasNextPage ? 'comments.showMore' : 'common.retry')}
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {authorToBlock && (
        <BlockUserSheet
          isVisible
          onClose={() => setAuthorToBlock(null)}
          user={authorToBlock}
        />
      )}
    </View>
  );
}
