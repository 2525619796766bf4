import type en from '../en/outbox';
import type {PolishTranslation} from '../types';

export default {
  title: 'Skrzynka nadawcza',
  empty: {
    title: 'Wszystko wysłane',
    description: 'Tutaj czekają szkice i to, co zrobisz bez połączenia.',
  },
  group: {
    needsInput: 'Wymaga uwagi',
    pending: 'Czeka na wysłanie',
    drafts: 'Szkice',
  },
  offlineHint: 'Brak połączenia. Wyślemy wszystko, gdy wróci internet.',
  status: {
    sending: 'Wysyłamy…',
    waiting: 'Oczekuje',
    unconfirmed: 'Spróbujemy ponownie',
    failed: 'Nie wysłano',
    duplicate: 'Już dodane?',
  },
  draftStatus: {
    pending: 'Czeka na odczyt',
    done: 'Do sprawdzenia',
    failed: 'Zdjęcie do wymiany',
    skipped: 'Nieopublikowane',
  },
  newSign: 'Nowe ogłoszenie',
  untitled: 'Ogłoszenie bez tytułu',
  vote: {
    open: 'Twój głos: aktualne',
    filled: 'Twój głos: obsadzone',
  },
  comment: 'Twój komentarz: {{text}}',
  continue: 'Kontynuuj',
  compare: 'Porównaj',
  discard: {
    label: 'Odrzuć: {{title}}',
    title: 'Odrzucić?',
    unsent: 'Nic nie zostało wysłane. Usuniemy to z tego telefonu.',
    unconfirmed:
      'Przestaniemy ponawiać wysyłkę. Wcześniejsza próba mogła już dotrzeć.',
  },
  toast: {
    failed: '{{reason}} Niewysłaną treść znajdziesz w Skrzynce nadawczej.',
    duplicate:
      'To ogłoszenie może już być dodane. Porównaj je w Skrzynce nadawczej.',
  },
} satisfies PolishTranslation<typeof en>;
