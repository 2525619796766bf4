import type en from '../en/notifications';
import type {PolishTranslation} from '../types';

export default {
  title: 'Powiadomienia',
  bellUnread: 'Powiadomienia, nieprzeczytane: {{count}}',
  unread: 'Nieprzeczytane',
  unreadCount: 'Nowe: {{count}}',
  markAllRead: 'Oznacz jako przeczytane',
  channelName: 'Oferty i odpowiedzi',
  empty: {
    title: 'Na razie nic nowego',
    description:
      'Tu pojawią się nowe oferty z Twojej okolicy i komentarze do Twoich ogłoszeń.',
    action: 'Ustaw swoją okolicę',
  },
  kind: {
    nearbyNotice: 'Nowa oferta w pobliżu',
    comment: '{{name}} komentuje',
    noticeApproved: 'Twoje ogłoszenie jest już widoczne',
    noticeRejected: 'Nie opublikowaliśmy Twojego ogłoszenia',
    noticeFlagged: 'Moderator sprawdzi Twoje ogłoszenie',
    noticeHidden: 'Twoje ogłoszenie jest ukryte na czas sprawdzania',
    claimApproved: 'Twój wniosek został przyjęty',
    claimRejected: 'Twój wniosek został odrzucony',
    other: 'Wiadomość o ofercie',
  },
  push: {
    pushNearby: 'Nowe oferty w pobliżu',
    pushReplies: 'Nowe odpowiedzi',
    granted: 'Najwyżej 5 powiadomień push dziennie, gdy Vitrina jest otwarta.',
    requestable: 'Po włączeniu telefon poprosi o zgodę.',
    blocked:
      'Powiadomienia są wyłączone w ustawieniach telefonu. Wszystko nadal znajdziesz w aplikacji.',
  },
  settings: {
    title: 'Ustawienia powiadomień',
    radius: 'Zasięg powiadomień',
    home: 'Twoja okolica',
    homeHint:
      'Stąd liczymy zasięg. Zapisujemy to miejsce z dokładnością do ok. 1 km i nikomu go nie pokazujemy.',
    homeUnset: 'Nie ustawiono',
    homeUnnamed: 'Wybrane miejsce',
    useLocation: 'Użyj mojej lokalizacji',
    chooseCity: 'Wybierz miasto',
    homeSaved: 'Zapisaliśmy Twoją okolicę.',
    noPosition:
      'Nie udało się ustalić lokalizacji. Spróbuj na zewnątrz lub wybierz miasto.',
  },
} satisfies PolishTranslation<typeof en>;
