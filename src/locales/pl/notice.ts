import type en from '../en/notice';
import type {PolishTranslation} from '../types';

export default {
  spotted: 'dodano {{age}}',
  photo: 'Zdjęcie ogłoszenia',
  openPhoto: 'Powiększ zdjęcie',
  photoFailed:
    'Nie udało się wczytać zdjęcia. Sprawdź połączenie i otwórz je ponownie.',
  save: 'Zapisz ofertę',
  unsave: 'Usuń z zapisanych',
  saved: 'Dodano do zapisanych ofert',
  saveLimit: 'Limit zapisanych ofert to {{limit}}. Najpierw usuń jedną z nich.',
  browse: 'Przeglądaj oferty',
  neverPay: 'Nigdy nie płać za przyjęcie do pracy.',
  noApp: 'Żadna aplikacja w telefonie nie może tego otworzyć.',
  removed: {
    title: 'To ogłoszenie nie jest już dostępne',
    description: 'Zostało usunięte, ale w pobliżu mogą być inne oferty.',
  },
  status: {
    Pending: {
      title: 'Sprawdzamy zdjęcie',
      description:
        'Zwykle trwa to kilka sekund. Do tego czasu ogłoszenie widzisz tylko Ty.',
    },
    awaitingModerator: {
      title: 'Sprawdzi to moderator',
      description:
        'Automatyczna kontrola nie dała wyniku. Damy Ci znać, a do tego czasu ogłoszenie widzisz tylko Ty.',
    },
    Hidden: {
      title: 'Ukryte po zgłoszeniach',
      description:
        'Kilka osób zgłosiło to ogłoszenie. Do decyzji moderatora widzisz je tylko Ty.',
    },
    Rejected: {
      title: 'To ogłoszenie nie jest opublikowane',
      description: 'Nie przeszło kontroli, a zdjęcie zostało usunięte.',
    },
    Filled: {
      title: 'To stanowisko jest już obsadzone',
      description: 'Nie widać go już na liście ani na mapie.',
    },
    Expired: {
      title: 'To ogłoszenie wygasło',
      description:
        'Nikt nie potwierdził go przez 30 dni, więc pewnie jest nieaktualne.',
    },
  },
  vote: {
    question: 'Nadal aktualne?',
    closed: 'Głosowanie zakończone',
    lastConfirmed: 'Potwierdzono {{age}}',
    open: 'Aktualne',
    filled: 'Obsadzone',
    mine: 'Twój głos: {{vote}}',
    ownNotice: 'To Twoje ogłoszenie, więc głosują na nie inni.',
  },
  queued: {
    sending: 'Wysyłamy…',
    offline: 'Wyślemy, gdy wróci internet',
    refused: 'Nie wysłano. {{reason}}',
  },
  contact: {
    title: 'Kontakt',
    call: 'Zadzwoń',
    message: 'SMS',
    email: 'E-mail',
    askInside: 'Zapytaj na miejscu',
    none: 'W ogłoszeniu nie ma numeru telefonu ani adresu e-mail.',
    goInside: 'Idź i zapytaj',
  },
  location: {
    title: 'Gdzie wisi ogłoszenie',
    openInMaps: 'Otwórz w Mapach',
    poster: 'Dodane przez: {{name}} · {{rank}}',
  },
  menu: {
    share: 'Udostępnij link',
    markFilled: 'Oznacz jako obsadzone',
    claim: 'Przejmij ogłoszenie',
    report: 'Zgłoś',
    block: 'Zablokuj autora',
  },
} satisfies PolishTranslation<typeof en>;
