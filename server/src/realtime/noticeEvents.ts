import {findBlockerIds} from '../blocks/repository.js';
import type {NoticeEvent} from '../database/events.js';
import type {Dependencies} from '../dependencies.js';
import {findNotice, findVisibleNotice} from '../notices/repository.js';
import type {Notice, VoteValue} from '../notices/schemas.js';
import {serializeNotice} from '../notices/serialization.js';
import {getDistanceKm, isInsideBounds} from '../utils/geometry.js';
import {broadcastMessage, type Connection} from './connection.js';
import type {ConnectionRegistry} from './registry.js';
import {findVotesByUser} from './repository.js';
import type {ServerMessage} from './schemas.js';

function isFollowing({subscription}: Connection, event: NoticeEvent): boolean {
  if (!subscription) {
    return false;
  }
  const {radiusKm, bounds, noticeIds = []} = subscription;
  return (
    getDistanceKm(subscription, event) <= radiusKm ||
    (bounds && isInsideBounds(event, bounds)) ||
    noticeIds.includes(event.noticeId)
  );
}

function createMessage(
  type: NoticeEvent['type'],
  notice: Notice,
): ServerMessage {
  const {
    id: noticeId,
    status,
    openVotes,
    filledVotes,
    myVote,
    lastConfirmedAt,
  } = notice;
  if (type === 'vote.changed') {
    return {
      type,
      noticeId,
      openVotes,
      filledVotes,
      myVote,
      status,
      lastConfirmedAt,
    };
  }
  return type === 'notice.active' && status === 'Active'
    ? {type, noticeId, notice}
    : {type: 'notice.updated', noticeId, status, notice};
}

async function loadNotice(
  dependencies: Dependencies,
  viewerId: string | null,
  noticeId: string,
): Promise<Notice | null> {
  const row = await findVisibleNotice(dependencies.pool, viewerId, noticeId);
  return row && serializeNotice(dependencies, row);
}

async function sendRemoval(
  {pool}: Dependencies,
  connections: Connection[],
  noticeId: string,
): Promise<void> {
  const status = (await findNotice(pool, noticeId))?.status;
  const isModerated = status === 'Hidden' || status === 'Rejected';
  await broadcastMessage(connections, {
    type: 'notice.updated',
    noticeId,
    status: isModerated ? status : null,
    notice: null,
  });
}

async function sendToPoster(
  dependencies: Dependencies,
  connections: Connection[],
  event: NoticeEvent,
): Promise<void> {
  const notice = await loadNotice(dependencies, event.posterId, event.noticeId);
  if (!notice) {
    return sendRemoval(dependencies, connections, event.noticeId);
  }
  if (event.type !== 'notice.active') {
    return broadcastMessage(connections, createMessage(event.type, notice));
  }
  await broadcastMessage(connections, createMessage('notice.updated', notice));
  await broadcastMessage(
    connections.filter(connection => isFollowing(connection, event)),
    createMessage(event.type, notice),
  );
}

async function sendToFollowers(
  dependencies: Dependencies,
  followers: Connection[],
  {type, noticeId, posterId}: NoticeEvent,
): Promise<void> {
  const [notice, blockerIds, votes] = await Promise.all([
    loadNotice(dependencies, null, noticeId),
    findBlockerIds(dependencies.pool, posterId).then(ids => new Set(ids)),
    findVotesByUser(dependencies.pool, noticeId),
  ]);
  const recipients = followers.filter(
    ({user}) => !user || !blockerIds.has(user.id),
  );
  if (!notice) {
    return sendRemoval(dependencies, recipients, noticeId);
  }
  // Recipients differ only in myVote, so the message is encoded three times and not once each.
  const getVote = ({user}: Connection): VoteValue | null =>
    (user && votes.get(user.id)) ?? null;
  for (const myVote of [null, 'open', 'filled'] as const) {
    await broadcastMessage(
      recipients.filter(connection => getVote(connection) === myVote),
      createMessage(type, {...notice, myVote}),
    );
  }
}

/** Sends the notice's current state, which can be newer than the event. */
export async function dispatchNoticeEvent(
  dependencies: Dependencies,
  registry: ConnectionRegistry,
  event: NoticeEvent,
): Promise<void> {
  const posterConnections = registry.listByUser(event.posterId);
  if (posterConnections.length > 0) {
    await sendToPoster(dependencies, posterConnections, event);
  }
  const followers = [...registry.connections].filter(
    connection =>
      event.isBroadcast &&
      connection.user?.id !== event.posterId &&
      isFollowing(connection, event),
  );
  if (followers.length > 0) {
    await sendToFollowers(dependencies, followers, event);
  }
}
