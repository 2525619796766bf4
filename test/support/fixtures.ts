import type {Notice, Profile} from '@/api/generated/api';
import type {ValidNoticeValues} from '@/offline/types';

export const BUDAPEST = {lat: 47.5009, lng: 19.0593};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    email: 'hunter@example.com',
    displayName: 'Test hunter',
    xp: 0,
    rank: 'Rookie',
    rankXp: 0,
    nextRank: 'Scout',
    nextRankXp: 100,
    streakCurrent: 0,
    streakBest: 0,
    lastActiveDay: null,
    language: 'en',
    timeZone: 'Europe/Budapest',
    notifyRadiusKm: 5,
    homeLat: 47.5,
    homeLng: 19.06,
    pushNearby: true,
    pushReplies: true,
    hasPassword: false,
    isSuspended: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildNotice(overrides: Partial<Notice> = {}): Notice {
  const {
    id = '00000000-0000-4000-8000-0000000000b1',
    posterId = '00000000-0000-4000-8000-0000000000a2',
  } = overrides;
  const now = new Date().toISOString();
  return {
    id,
    posterId,
    poster: {id: posterId, displayName: 'Test poster', rank: 'Scout'},
    title: 'Barista wanted',
    body: 'Weekend shifts',
    businessName: null,
    category: 'hospitality',
    phones: ['+36301234567'],
    emails: ['jobs@example.com'],
    ...BUDAPEST,
    currency: 'HUF',
    photoUrl: `https://vitrina.example/media/${id}/photo.jpg`,
    thumbUrl: `https://vitrina.example/media/${id}/thumb.jpg`,
    shareUrl: `https://vitrina.example/n/${id}`,
    status: 'Active',
    rejectionReason: null,
    isAwaitingModerator: false,
    verified: false,
    claimOwnerId: null,
    openVotes: 0,
    filledVotes: 0,
    myVote: null,
    commentCount: 0,
    lastConfirmedAt: now,
    createdAt: now,
    expiresAt: null,
    ...overrides,
  };
}

export function buildNoticeValues(
  overrides: Partial<ValidNoticeValues> = {},
): ValidNoticeValues {
  return {
    title: 'Barista wanted',
    body: '',
    businessName: '',
    category: 'hospitality',
    phones: [],
    emails: [],
    position: BUDAPEST,
    ...overrides,
  };
}
