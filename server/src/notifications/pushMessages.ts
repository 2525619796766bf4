import type {PushPayload} from '../adapters/push/types.js';
import type {Language} from '../profiles/schemas.js';
import type {NotificationRow} from './repository.js';
import type {NotificationKind} from './schemas.js';

// Moderation results stay in the app, so that they do not use up the day's pushes.
const PUSH_TITLES = {
  nearbyNotice: {
    en: 'New job near you',
    hu: 'Új állás a közeledben',
    pl: 'Nowa oferta w pobliżu',
  },
  comment: {
    en: 'New comment on your sign',
    hu: 'Új hozzászólás a hirdetésedhez',
    pl: 'Nowy komentarz do Twojego ogłoszenia',
  },
  claimApproved: {
    en: 'Your claim was approved',
    hu: 'Jóváhagytuk az átvételi kérelmedet',
    pl: 'Twój wniosek został przyjęty',
  },
  claimRejected: {
    en: 'Your claim wasn’t approved',
    hu: 'Elutasítottuk az átvételi kérelmedet',
    pl: 'Twój wniosek został odrzucony',
  },
} satisfies Partial<Record<NotificationKind, Record<Language, string>>>;

export function isPushedKind(
  kind: NotificationKind,
): kind is keyof typeof PUSH_TITLES {
  return kind in PUSH_TITLES;
}

export function composePush(
  {kind, noticeId, noticeTitle, actorName, commentText}: NotificationRow,
  language: Language,
): PushPayload | null {
  if (!isPushedKind(kind)) {
    return null;
  }
  const text = commentText ?? noticeTitle;
  return {
    title: PUSH_TITLES[kind][language],
    body: actorName ? `${actorName}: ${text}` : text,
    noticeId,
  };
}
