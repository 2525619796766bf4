import type en from '../en/common';
import type {PolishTranslation} from '../types';

export default {
  back: 'Wstecz',
  cancel: 'Anuluj',
  close: 'Zamknij',
  save: 'Zapisz',
  edit: 'Edytuj',
  delete: 'Usuń',
  retry: 'Spróbuj ponownie',
  notNow: 'Nie teraz',
  more: 'Więcej opcji',
  loading: 'Wczytywanie',
  signIn: 'Zaloguj się',
  noConnection: 'Brak połączenia',
  loadFailed: 'Nie udało się wczytać',
  searchPlaceholder: 'Praca lub firma',
  unnamedUser: 'Łowca ogłoszeń',
  xpGain: '+{{points}} XP',
  tab: {
    Feed: 'Oferty',
    Map: 'Mapa',
    Capture: 'Dodaj ogłoszenie',
    Leaderboard: 'Ranking',
    Profile: 'Profil',
  },
  category: {
    retail: 'Handel',
    hospitality: 'Gastronomia',
    kitchen: 'Kuchnia',
    cleaning: 'Sprzątanie',
    warehouse: 'Magazyn',
    driving: 'Transport',
    office: 'Biuro',
    care: 'Opieka',
    trades: 'Rzemiosło',
    other: 'Inne',
  },
  rank: {
    Rookie: 'Nowicjusz',
    Scout: 'Zwiadowca',
    Tracker: 'Tropiciel',
    Hunter: 'Łowca',
    Master: 'Mistrz',
  },
  status: {
    verified: 'Zweryfikowane',
    confirmedToday: 'Potwierdzone dziś',
    open: 'Raczej aktualne',
    uncertain: 'Niepewne',
    Pending: 'Sprawdzamy zdjęcie…',
    awaitingModerator: 'Czeka na moderatora',
    Active: 'Aktywne',
    Rejected: 'Nieopublikowane',
    Hidden: 'W trakcie sprawdzania',
    Filled: 'Obsadzone',
    Expired: 'Wygasłe',
  },
  voteCounts: 'Głosy: aktualne {{open}}, obsadzone {{filled}}',
  distance: {
    km: '{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} km',
    mi: '{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} mi',
  },
  radius: {
    km: '{{value, number(maximumFractionDigits: 1)}} km',
    mi: '{{value, number(maximumFractionDigits: 1)}} mi',
  },
  age: {
    now: 'przed chwilą',
    minutes: '{{count}} min temu',
    hours: '{{count}} godz. temu',
    yesterday: 'wczoraj',
    days: '{{count}} dni temu',
  },
  discard: {
    title: 'Odrzucić wpisany tekst?',
    description: 'Nie został wysłany i nie zostanie zachowany.',
    confirm: 'Odrzuć',
    cancel: 'Edytuj dalej',
  },
  permission: {
    openSettings: 'Ustawienia telefonu',
    camera: {
      title: 'Brak dostępu do aparatu',
      description:
        'Zezwól na dostęp w ustawieniach telefonu albo wybierz zdjęcie z galerii.',
    },
    location: {
      title: 'Brak dostępu do lokalizacji',
      description:
        'Zezwól na lokalizację w ustawieniach telefonu, aby widzieć najbliższe oferty. Nadal możesz wybrać miasto.',
    },
    notifications: {
      title: 'Powiadomienia są wyłączone',
      description:
        'Zezwól na powiadomienia w ustawieniach telefonu, aby je otrzymywać. Wszystkie nadal znajdziesz pod ikoną dzwonka.',
    },
  },
  crash: {
    title: 'Coś poszło nie tak',
    description:
      'Twoje szkice i wszystko, co czeka na wysłanie, są bezpieczne.',
    action: 'Wróć do ofert',
  },
} satisfies PolishTranslation<typeof en>;
