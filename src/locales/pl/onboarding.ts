import type en from '../en/onboarding';
import type {PolishTranslation} from '../types';

export default {
  language: 'Język',
  next: 'Dalej',
  skip: 'Pomiń',
  start: 'Zaczynamy',
  progress: 'Krok {{current}} z {{total}}',
  slides: {
    find: {
      title: 'Oferty, których nie ma w internecie',
      description:
        'Zobacz ogłoszenia o pracę z witryn w okolicy, wypatrzone przez przechodniów.',
    },
    share: {
      title: 'Widzisz ogłoszenie? Zrób zdjęcie',
      description:
        'Odczytamy tekst i numer telefonu, a osoby w pobliżu zobaczą je w kilka sekund.',
    },
    confirm: {
      title: 'Sprawdź, co jest aktualne',
      description:
        'Sąsiedzi potwierdzają oferty i podają stawki. Pomagaj i zbieraj punkty.',
    },
  },
  location: {
    title: 'Znajdź pracę w okolicy',
    description:
      'Vitrina używa lokalizacji, aby znaleźć ogłoszenia w pobliżu – tylko gdy jest otwarta. Inni nie widzą, gdzie jesteś.',
    use: 'Użyj mojej lokalizacji',
    follows: 'Szukamy tam, gdzie akurat jesteś',
    chooseCity: 'Wolę wybrać miasto',
    denied: 'Vitrina nie ma dostępu do lokalizacji. Możesz wybrać miasto.',
    noFix:
      'Nie udało się ustalić lokalizacji. Sprawdź, czy jest włączona, lub wybierz miasto.',
  },
  city: {
    title: 'Gdzie szukasz?',
    description:
      'Pokażemy oferty wokół centrum miasta. Możesz to zmienić w każdej chwili.',
    search: 'Szukaj miasta',
    emptyTitle: 'Nie ma takiego miasta',
    emptyDescription:
      'Sprawdź pisownię lub wpisz większą miejscowość w pobliżu.',
  },
} satisfies PolishTranslation<typeof en>;
