import type en from '../en/map';
import type {Translation} from '../types';

export default {
  unavailable:
    'Nem sikerült megnyitni a térképet. Lehet, hogy megtelt a telefon tárhelye.',
  noStreets: 'Erről a környékről nincs utcatérkép',
  miniMapLabel: 'A hirdetés helye a térképen. {{status}}',
  picker: {
    placedLabel:
      'Térkép a hirdetés jelölőjével. A jelölő áthelyezéséhez húzd el a térképet.',
    emptyLabel:
      'Térkép, még jelölő nélkül. A jelölő elhelyezéséhez húzd el a térképet.',
    placeHere: 'Ide teszem a jelölőt',
    zoomIn: 'Nagyítás',
    zoomOut: 'Kicsinyítés',
    nudge: {
      north: 'Jelölő mozgatása északra',
      south: 'Jelölő mozgatása délre',
      east: 'Jelölő mozgatása keletre',
      west: 'Jelölő mozgatása nyugatra',
    },
  },
  label_one: 'Térkép {{count}} állással',
  label_other: 'Térkép {{count}} állással',
  filters: 'Szűrők',
  activeFilters: 'Szűrők, bekapcsolva',
  searchArea: 'Keresés ezen a területen',
  searching: 'Állások keresése…',
  empty: 'Itt még senki nem talált állást',
  emptyFiltered: 'Itt nincs a szűrőidnek megfelelő állás',
  zoomOut: 'Nagyobb terület',
  clearFilters: 'Szűrők törlése',
  offline: 'Nincs kapcsolat. Lehet, hogy a térkép nem friss.',
  offlineEmpty: 'Nincs kapcsolat. Amint lesz internet, megjelennek az állások.',
  myLocation: 'Saját helyzetem mutatása',
  locationDenied:
    'Engedélyezd a helymeghatározást, hogy lásd, hol vagy a térképen.',
  locationFailed:
    'Nem találjuk a helyzetedet. Nézd meg, be van-e kapcsolva a helymeghatározás.',
  preview: {
    position: '{{position}}/{{total}} ezen a helyen',
    previous: 'Előző állás',
    next: 'Következő állás',
  },
  list: {
    open: 'A térképen lévő állások listája',
    title: 'Állások a térképen',
    cluster_one: '{{count, number}} állás',
    cluster_other: '{{count, number}} állás',
    clusterHint: 'Nagyíts rá a részletekért',
    showMore: 'Továbbiak',
  },
} satisfies Translation<typeof en>;
