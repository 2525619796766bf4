import type en from '../en/comments';
import type {Translation} from '../types';

export default {
  title: 'Tippek és hírek',
  add: 'Írj tippet, béradatot, hírt',
  empty: 'Még nincs hozzászólás. Tudsz valamit erről az állásról?',
  showMore: 'Korábbi hozzászólások',
  kind: {
    tip: 'Tipp',
    salary: 'Bér',
    update: 'Friss hír',
  },
  period: {
    hour: 'Órabér',
    month: 'Havi bér',
  },
  salary: {
    hour: '{{amount}} / óra',
    month: '{{amount}} / hó',
  },
  menu: {
    label: 'Lehetőségek: {{name}} hozzászólása',
    reportComment: 'Hozzászólás jelentése',
    reportAuthor: 'Szerző jelentése',
    blockAuthor: 'Szerző letiltása',
  },
  form: {
    title: 'Új hozzászólás',
    editTitle: 'Hozzászólás szerkesztése',
    kind: 'Mit osztasz meg?',
    amount: 'Összeg',
    amountInvalid: 'Így írd az összeget: 2400 vagy 28,50.',
    period: 'A bér típusa',
    currency: 'Pénznem',
    text: 'Hozzászólás',
    salaryTextRequired:
      'Írj pár szót a bérről, például hogy bruttó vagy nettó.',
    placeholder: {
      tip: 'Kit keress, mikor menj, mit vigyél…',
      salary: 'Bruttó vagy nettó? Van borravaló, pótlék?',
      update: 'Tart még a felvétel? Változott a műszak?',
    },
    hint: 'Bárki elolvashatja. Legfeljebb 500 karakter, naponta 30 hozzászólás.',
    submit: 'Küldés',
    alreadySent: 'A hozzászólás elment, mielőtt a módosítást mentetted volna.',
  },
} satisfies Translation<typeof en>;
