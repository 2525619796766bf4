import type en from '../en/feed';
import type {PolishTranslation} from '../types';

export default {
  nearYou: 'W pobliżu',
  changeOrigin: '{{name}}, zmień lokalizację',
  empty:
    'Nikt jeszcze nie wypatrzył pracy w pobliżu – zrób to jako pierwsza osoba.',
  filteredEmpty: 'Żadna oferta w pobliżu nie pasuje do tych filtrów.',
  snapSign: 'Sfotografuj ogłoszenie',
  widen: 'Szukaj w promieniu {{radius}}',
  clearFilters: 'Wyczyść filtry',
  loadMore: 'Wczytaj więcej ofert',
  newJobs_one: '{{count}} nowe ogłoszenie',
  newJobs_few: '{{count}} nowe ogłoszenia',
  newJobs_many: '{{count}} nowych ogłoszeń',
  newJobs_other: '{{count}} nowego ogłoszenia',
  needsAttention_one: '{{count}} niewysłana pozycja wymaga uwagi',
  needsAttention_few: '{{count}} niewysłane pozycje wymagają uwagi',
  needsAttention_many: '{{count}} niewysłanych pozycji wymaga uwagi',
  needsAttention_other: '{{count}} niewysłanej pozycji wymaga uwagi',
  offline: {
    title: 'Offline',
    refreshFailed: 'Nie udało się odświeżyć',
    updated: 'Odświeżono {{age}}',
    waiting_one: '{{count}} pozycja czeka na wysłanie',
    waiting_few: '{{count}} pozycje czekają na wysłanie',
    waiting_many: '{{count}} pozycji czeka na wysłanie',
    waiting_other: '{{count}} pozycji czeka na wysłanie',
  },
  filters: {
    title: 'Filtry',
    distance: 'Odległość',
    date: 'Dodane w ciągu',
    category: 'Kategoria',
    anyTime: 'Bez limitu',
    hours: '{{count}} godz.',
    days: '{{count}} dni',
    categoryCount_one: '{{count}} kategoria',
    categoryCount_few: '{{count}} kategorie',
    categoryCount_many: '{{count}} kategorii',
    categoryCount_other: '{{count}} kategorii',
    clear: 'Wyczyść',
    apply: 'Pokaż oferty',
  },
  saved: {
    title: 'Zapisane oferty',
    emptyTitle: 'Nie masz zapisanych ofert',
    emptyDescription:
      'Dotknij zakładki przy ofercie, aby mieć ją w tym telefonie, także bez internetu.',
    removed: 'Już niedostępne',
  },
} satisfies PolishTranslation<typeof en>;
