import type en from '../en/outbox';
import type {Translation} from '../types';

export default {
  title: 'Küldendők',
  empty: {
    title: 'Mindent elküldtünk',
    description: 'Itt várnak a piszkozatok, és amit internet nélkül küldenél.',
  },
  group: {
    needsInput: 'Teendőd van vele',
    pending: 'Küldésre vár',
    drafts: 'Piszkozatok',
  },
  offlineHint: 'Nincs kapcsolat. Amint lesz internet, elküldjük.',
  status: {
    sending: 'Küldés…',
    waiting: 'Várakozik',
    unconfirmed: 'Újra megpróbáljuk',
    failed: 'Nem ment el',
    duplicate: 'Már fent van?',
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
    open: 'A szavazatod: aktuális',
    filled: 'A szavazatod: betöltve',
  },
  comment: 'A hozzászólásod: {{text}}',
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
    failed: '{{reason}} Amit küldtél volna, a Küldendők között találod.',
    duplicate:
      'Lehet, hogy ez a hirdetés már fent van. A Küldendők között összevetheted őket.',
  },
} satisfies Translation<typeof en>;
