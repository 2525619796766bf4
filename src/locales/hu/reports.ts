import type en from '../en/reports';
import type {Translation} from '../types';

export default {
  title: {
    notice: 'Hirdetés jelentése',
    comment: 'Hozzászólás jelentése',
    user: 'Felhasználó jelentése',
  },
  question: 'Mi a gond?',
  reason: {
    spam: 'Spam vagy reklám',
    scam: 'Átverés vagy pénzkérés',
    offensive: 'Sértő vagy kirekesztő',
    wrong: 'Hibás vagy félrevezető',
    other: 'Valami más',
  },
  reasonRequired: 'Válassz egy okot.',
  note: 'Megjegyzés (nem kötelező)',
  noteHint: 'A jelentést csak a moderátorok látják. {{length}}/{{max}}',
  submit: 'Jelentés küldése',
  sent: 'Köszönjük! Egy moderátor meg fogja nézni.',
  block: {
    title: '{{name}} letiltása',
    description:
      'Nem fogod látni a hirdetéseit, a hozzászólásait és a nevét. Erről nem kap értesítést, és a Beállításokban feloldhatod a tiltást.',
    confirm: 'Letiltás',
    done: '{{name}} letiltva.',
  },
} satisfies Translation<typeof en>;
