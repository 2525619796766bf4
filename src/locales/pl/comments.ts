import type en from '../en/comments';
import type {PolishTranslation} from '../types';

export default {
  title: 'Porady i aktualności',
  add: 'Dodaj poradę lub stawkę',
  empty: 'Nie ma jeszcze komentarzy. Wiesz coś o tej pracy?',
  showMore: 'Pokaż wcześniejsze komentarze',
  kind: {
    tip: 'Porada',
    salary: 'Stawka',
    update: 'Aktualizacja',
  },
  period: {
    hour: 'Za godzinę',
    month: 'Za miesiąc',
  },
  salary: {
    hour: '{{amount}} / godz.',
    month: '{{amount}} / mies.',
  },
  menu: {
    label: 'Opcje komentarza: {{name}}',
    reportComment: 'Zgłoś komentarz',
    reportAuthor: 'Zgłoś tę osobę',
    blockAuthor: 'Zablokuj tę osobę',
  },
  form: {
    title: 'Dodaj komentarz',
    editTitle: 'Edytuj komentarz',
    kind: 'Czym się dzielisz?',
    amount: 'Kwota',
    amountInvalid: 'Wpisz kwotę w postaci 2400 lub 28,50.',
    period: 'Okres',
    currency: 'Waluta',
    text: 'Komentarz',
    salaryTextRequired:
      'Dopisz kilka słów o stawce, np. czy to brutto, czy netto.',
    placeholder: {
      tip: 'O kogo pytać, kiedy przyjść, co zabrać…',
      salary: 'Brutto czy netto? Są napiwki lub dodatki?',
      update: 'Rekrutacja trwa? Zmieniły się godziny?',
    },
    hint: 'Każdy może go przeczytać. Do 500 znaków i 30 komentarzy dziennie.',
    submit: 'Opublikuj',
    alreadySent: 'Komentarz został wysłany przed zapisaniem zmian.',
  },
} satisfies PolishTranslation<typeof en>;
