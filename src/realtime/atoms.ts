import {atom} from 'jotai';

import type {
  SubscribeMessage,
  SubscribeMessageBounds,
} from '@/api/generated/api';
import {adaptersAtom} from '@/atoms/adapters';
import {filtersAtom} from '@/atoms/filters';
import {originAtom} from '@/atoms/origin';
import {sessionAtom} from '@/atoms/session';

import {RealtimeClient} from './RealtimeClient';

export const realtimeClientAtom = atom(get => {
  const adapters = get(adaptersAtom);
  const url = `${adapters.config.apiUrl.replace(/^http/, 'ws')}/realtime`;
  return new RealtimeClient(() => adapters.createWebSocket(url));
});

/** The notices on the focused screen, which may lie outside the radius. */
export const followedNoticeIdsAtom = atom<string[] | undefined>(undefined);

export const followedBoundsAtom = atom<SubscribeMessageBounds | undefined>(
  undefined,
);

/** Null until onboarding has set an origin. */
export const subscriptionAtom = atom((get): SubscribeMessage | null => {
  const origin = get(originAtom);
  return (
    origin && {
      type: 'subscribe',
      lat: origin.lat,
      lng: origin.lng,
      radiusKm: get(filtersAtom).radiusKm,
      token: get(sessionAtom)?.token,
      noticeIds: get(followedNoticeIdsAtom),
      bounds: get(followedBoundsAtom),
    }
  );
});
