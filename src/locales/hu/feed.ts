import type en from '../en/feed';
import type {Translation} from '../types';

export default {
  nearYou: 'A közeledben',
  changeOrigin: '{{name}}, hely módosítása',
  empty: 'A közelben még senki nem talált állást – légy te az első.',
  filteredEmpty: 'A közelben nincs a szűrőknek megfelelő állás.',
  snapSign: 'Hirdetés fotózása',
  widen: 'Tágabb kör: {{radius}}',
  clearFilters: 'Szűrők törlése',
  loadMore: 'További állások betöltése',
  newJobs_one: '{{count}} új állás',
  newJobs_other: '{{count}} új állás',
  needsAttention_one: '{{count}} el nem küldött elem vár rád',
  needsAttention_other: '{{count}} el nem küldött elem vár rád',
  offline: {
    title: 'Offline',
    refreshFailed: 'Nem sikerült frissíteni',
    updated: 'Frissítve: {{age}}',
    waiting_one: '{{count}} elem vár küldésre',
    waiting_other: '{{count}} elem vár küldésre',
  },
  filters: {
    title: 'Szűrők',
    distance: 'Távolság',
    date: 'Milyen friss legyen?',
    category: 'Kategória',
    anyTime: 'Mindegy',
    hours: '{{count}} óra',
    days: '{{count}} nap',
    categoryCount_one: '{{count}} kategória',
    categoryCount_other: '{{count}} kategória',
    clear: 'Törlés',
    apply: 'Állások mutatása',
  },
  saved: {
    title: 'Mentett állások',
    emptyTitle: 'Még nincs mentett állásod',
    emptyDescription:
      'Koppints egy állásnál a könyvjelzőre, és internet nélkül is megtalálod ezen a telefonon.',
    removed: 'Már nem érhető el',
  },
} satisfies Translation<typeof en>;
