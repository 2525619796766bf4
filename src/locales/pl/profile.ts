import type en from '../en/profile';
import type {PolishTranslation} from '../types';

export default {
  guest: {
    title: 'Pomóż sąsiadom znaleźć pracę',
    description:
      'Zaloguj się, aby dodawać mijane ogłoszenia, potwierdzać aktualne oferty i zdobywać rangi. To nic nie kosztuje.',
  },
  addName: 'Dodaj swoją nazwę',
  editName: 'Edytuj nazwę: {{name}}',
  xp: '{{points, number}} XP',
  xpNumber: '{{points, number}}',
  xpUnit: 'XP',
  toNextRank: '{{points, number}} XP do rangi {{rank}}',
  topRank: 'Masz najwyższą rangę',
  streak: {
    current: '{{count}}-dniowa seria',
    none: 'Jeszcze bez serii',
    best_one: 'Rekord: {{count}} dzień',
    best_few: 'Rekord: {{count}} dni',
    best_many: 'Rekord: {{count}} dni',
    best_other: 'Rekord: {{count}} dnia',
    hint: 'Dodaj lub potwierdź ogłoszenie, aby zaliczyć dzisiejszy dzień.',
    weekdayInitials: 'Pn Wt Śr Cz Pt So Nd',
    week: 'Dni serii w tym tygodniu: {{count}}',
  },
  rankUp: {
    title: 'Nowa ranga!',
    description: 'Dziękujemy, że dbasz o aktualność ofert w okolicy.',
    close: 'Działam dalej',
  },
  signs: {
    title: 'Moje ogłoszenia',
    options: 'Opcje: {{title}}',
    open: 'Otwórz',
    untitled: 'Ogłoszenie bez tytułu',
    unsent: {
      draft: 'Szkic',
      queued: 'Czeka na wysłanie',
      stopped: 'Wymaga uwagi',
    },
    empty: 'Nie masz jeszcze ogłoszeń',
    emptyDescription:
      'Widzisz ogłoszenie w witrynie? Zrób zdjęcie i zdobądź 10 XP.',
  },
  rejectionReason: {
    inappropriatePhoto: 'Zdjęcie prawdopodobnie zawiera niedozwolone treści.',
    offensivePhotoText: 'Tekst na zdjęciu zawiera obraźliwe słowa.',
    offensiveText: 'Tytuł lub wpisana treść zawiera obraźliwe słowa.',
    moderatorDecision:
      'Moderator uznał, że to ogłoszenie nie pasuje do Vitriny.',
    reportUpheld: 'Ogłoszenie zostało zgłoszone i moderator je usunął.',
  },
  deleteSign: {
    title: 'Usunąć to ogłoszenie?',
    description:
      'Znikną też zdjęcie, głosy i komentarze oraz XP zdobyte za jego dodanie.',
    done: 'Ogłoszenie zostało usunięte.',
  },
} satisfies PolishTranslation<typeof en>;
