import type en from '../en/outbox';
import type {Translation} from '../types';

export default {
  title: 'Kimenők',
  empty: {
    title: 'Mindent elküldtünk',
    description: 'Itt várnak a piszkozatok, és amit internet nélkül küldenél.',
  },
  group: {
    needsInput: 'Rád vár',
    pending: 'Küldésre vár',
    drafts: 'Piszkozatok',
  },
  offlineHint: 'Nincs kapcsolat. Amint lesz internet, elküldjük.',
  status: {
    sending: 'Küldés…',
    waiting: 'Várakozik',
    unconfirmed: 'Újra megpróbáljuk',
    failed: 'Nem ment el',
    duplicate: 'Ugyanaz a hirdetés?',
  },
  draftStatus: {
    pending: 'Beolvasásra vár',
    done: 'Ellenőrizheted',
    failed: 'Hibás fotó',
    skipped: 'Még nincs közzétéve',
  },
  newSign: 'Új hirdetés',
  untitled: 'Cím nélküli hirdetés',
  vote: {
    open: 'Szavazatod: még aktuális',
    filled: 'Szavazatod: betöltve',
  },
  comment: 'Hozzászólásod: {{text}}',
  continue: 'Folytatom',
  compare: 'Összevetem',
  discard: {
    label: 'Elvetés: {{title}}',
    title: 'Elveted?',
    unsent: 'Még nem ment el, és törlődik erről a telefonról.',
    unconfirmed:
      'Nem próbáljuk újra elküldeni. Lehet, hogy egy korábbi próbálkozás már célba ért.',
  },
  toast: {
    failed: '{{reason}} Amit küldtél volna, a Kimenők között találod.',
    duplicate:
      'Lehet, hogy ez a hirdetés már fent van. A Kimenők között összevetheted őket.',
  },
} satisfies Translation<typeof en>;
