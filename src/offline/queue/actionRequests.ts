import type {FileAdapter} from '@/adapters/types';
import {
  castVote,
  createComment,
  createNotice,
  listDuplicateNotices,
  type Notice,
} from '@/api/generated/api';
import type {RequestOptions} from '@/api/sendRequest';

import {loadUploadPart, UPLOAD_TIMEOUT_MS} from '../storedPhotos';
import type {Delivery, PublishAction, QueuedAction} from '../types';

type ActionRequest = (options: RequestOptions) => Promise<Delivery>;

/** Prefers the user's own notice, because a vote on another would leave both. */
export async function findDuplicate(
  {userId, values, region}: PublishAction,
  options: RequestOptions,
): Promise<Notice | undefined> {
  const {position, title, phones} = values;
  const {items} = await listDuplicateNotices(
    {...position, title, phones, region},
    options,
  );
  return items.find(({posterId}) => posterId === userId) ?? items[0];
}

/**
 * Does the asynchronous preparation. The returned function starts its request
 * synchronously, so the account cannot change between a check and the call.
 */
export async function prepareRequest(
  action: QueuedAction,
  files: FileAdapter,
): Promise<ActionRequest> {
  const headers = {'Idempotency-Key': action.id};
  const {performedAt} = action;
  switch (action.type) {
    case 'vote':
      return async options => ({
        type: 'vote',
        action,
        result: await castVote(
          action.noticeId,
          {value: action.value, performedAt},
          headers,
          options,
        ),
      });
    case 'comment':
      return async options => ({
        type: 'comment',
        action,
        result: await createComment(
          action.noticeId,
          action.comment,
          headers,
          options,
        ),
      });
    case 'publish': {
      const {position, businessName, ...fields} = action.values;
      const newNotice = {
        ...fields,
        ...position,
        businessName: businessName || undefined,
        photo: await loadUploadPart(files, action.id),
        region: action.region,
        performedAt,
      };
      return async options => ({
        type: 'publish',
        action,
        result: await createNotice(newNotice, headers, {
          ...options,
          timeout: UPLOAD_TIMEOUT_MS,
        }),
      });
    }
  }
}
