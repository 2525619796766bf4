import type {Language} from '../profiles/schemas.js';

const en = {
  verified: 'Verified',
  open: 'Hiring',
  filled: 'Filled',
  expired: 'Expired',
  spotted: 'Spotted',
  photo: 'Photo of the sign',
  openApp: 'Open in Vitrina',
  safetyTip: 'Never pay to get a job.',
  tagline: 'Job signs from shop windows, shared by people walking past.',
  removal: 'Is this your sign? To have it removed, write to',
  missingTitle: 'This sign isn’t available',
  missingText:
    'It may have been removed, or the link is incomplete. Vitrina shows the jobs that are open near you.',
};

export const SHARE_MESSAGES: Record<Language, typeof en> = {
  en,
  hu: {
    verified: 'Hitelesített',
    open: 'Felvétel van',
    filled: 'Betöltve',
    expired: 'Lejárt',
    spotted: 'Feltöltve:',
    photo: 'A hirdetés fotója',
    openApp: 'Megnyitás a Vitrinában',
    safetyTip: 'Soha ne fizess egy állásért.',
    tagline: 'Utcai álláshirdetések azoktól, akik arra járnak.',
    removal: 'A te hirdetésed? Ha a törlését kéred, írj ide:',
    missingTitle: 'Ez a hirdetés nem érhető el',
    missingText:
      'Lehet, hogy törölték, vagy hiányos a link. A Vitrinában megtalálod a környékbeli állásokat.',
  },
  pl: {
    verified: 'Zweryfikowane',
    open: 'Trwa rekrutacja',
    filled: 'Obsadzone',
    expired: 'Wygasłe',
    spotted: 'Dodano',
    photo: 'Zdjęcie ogłoszenia',
    openApp: 'Otwórz w Vitrinie',
    safetyTip: 'Nigdy nie płać za przyjęcie do pracy.',
    tagline: 'Ogłoszenia o pracę z witryn, dodawane przez przechodniów.',
    removal: 'To Twoje ogłoszenie? Aby je usunąć, napisz na adres',
    missingTitle: 'To ogłoszenie jest niedostępne',
    missingText:
      'Mogło zostać usunięte albo link jest niepełny. W Vitrinie znajdziesz aktualne oferty w okolicy.',
  },
};
