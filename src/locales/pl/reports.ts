import type en from '../en/reports';
import type {PolishTranslation} from '../types';

export default {
  title: {
    notice: 'Zgłoś ogłoszenie',
    comment: 'Zgłoś komentarz',
    user: 'Zgłoś tę osobę',
  },
  question: 'Co jest nie tak?',
  reason: {
    spam: 'Spam lub reklama',
    scam: 'Oszustwo lub żądanie pieniędzy',
    offensive: 'Obraża lub dyskryminuje',
    wrong: 'Błędne lub mylące informacje',
    other: 'Coś innego',
  },
  reasonRequired: 'Wybierz powód.',
  note: 'Uwagi (opcjonalnie)',
  noteHint: 'Zgłoszenie zobaczą tylko moderatorzy. {{length}}/{{max}}',
  submit: 'Wyślij zgłoszenie',
  sent: 'Dziękujemy. Moderator się tym zajmie.',
  block: {
    title: 'Zablokować konto {{name}}?',
    description:
      'Nie zobaczysz ogłoszeń, komentarzy ani nazwy tej osoby. Nie dowie się o tym, a blokadę zdejmiesz w Ustawieniach.',
    confirm: 'Zablokuj',
    done: 'Zablokowano konto {{name}}.',
  },
} satisfies PolishTranslation<typeof en>;
