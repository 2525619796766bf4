import type {
  GetMapContentParams,
  MapContent,
  MapPin,
  Notice,
  VoteChangedMessage,
} from '@/api/generated/api';
import type {NoticeMessage} from '@/realtime/applyNoticeMessages';
import {matchesContentFilters} from '@/utils/matchesContentFilters';

import {containsPoint} from './mapArea';

function matchesParams(notice: Notice, params: GetMapContentParams): boolean {
  return matchesContentFilters(notice, params) && containsPoint(params, notice);
}

function createPin(notice: Notice): MapPin {
  const {id, posterId, lat, lng, title, category} = notice;
  const {verified, openVotes, filledVotes} = notice;
  return {
    id,
    posterId,
    lat,
    lng,
    title,
    category,
    verified,
    openVotes,
    filledVotes,
  };
}

function removePin(content: MapContent, noticeId: string): MapContent {
  return {...content, pins: content.pins.filter(pin => pin.id !== noticeId)};
}

/** Adds, replaces or removes the pin of a notice, which is null when not visible. */
function applyNotice(
  content: MapContent,
  noticeId: string,
  notice: Notice | null,
  params: GetMapContentParams,
): MapContent {
  if (notice === null || !matchesParams(notice, params)) {
    return removePin(content, noticeId);
  }
  const index = content.pins.findIndex(pin => pin.id === noticeId);
  const pins = [...content.pins];
  pins[index === -1 ? pins.length : index] = createPin(notice);
  return {...content, pins};
}

function applyVotes(
  content: MapContent,
  {noticeId, status, openVotes, filledVotes}: VoteChangedMessage,
): MapContent {
  if (status !== 'Active') {
    return removePin(content, noticeId);
  }
  const pins = content.pins.map(pin =>
    pin.id === noticeId ? {...pin, openVotes, filledVotes} : pin,
  );
  return {...content, pins};
}

/** Server clusters keep their counts until the next search. */
export function updateMapPins(
  content: MapContent,
  message: NoticeMessage,
  params: GetMapContentParams,
): MapContent {
  if (message.type === 'vote.changed') {
    return applyVotes(content, message);
  }
  // A pin for an older notice would count it twice if a cluster includes it.
  const mayBeClustered =
    message.type === 'notice.updated' &&
    content.clusters.length > 0 &&
    !content.pins.some(pin => pin.id === message.noticeId);
  return mayBeClustered
    ? content
    : applyNotice(content, message.noticeId, message.notice, params);
}
