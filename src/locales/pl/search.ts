import type en from '../en/search';
import type {PolishTranslation} from '../types';

export default {
  clearText: 'Wyczyść wyszukiwanie',
  recent: 'Ostatnio wyszukiwane',
  removeRecent: 'Usuń „{{search}}”',
  introTitle: 'Jakiej pracy szukasz?',
  introDescription:
    'Wpisz stanowisko lub firmę. „Kelner” znajdzie też ogłoszenia po angielsku i węgiersku.',
  emptyTitle: 'Nie znaleziono ofert',
  emptyDescription: 'Wpisz inne słowo lub poszukaj nieco dalej.',
} satisfies PolishTranslation<typeof en>;
