import type en from '../en/notice';
import type {Translation} from '../types';

export default {
  spotted: '{{age}} fotózták',
  photo: 'A hirdetés fotója',
  openPhoto: 'Fotó nagyítása',
  photoFailed:
    'A fotó nem töltődött be. Ellenőrizd a kapcsolatot, és nyisd meg újra.',
  save: 'Állás mentése',
  unsave: 'Eltávolítás a mentettek közül',
  saved: 'Hozzáadva a mentett állásokhoz',
  saveLimit: 'Legfeljebb {{limit}} állást menthetsz. Előbb távolíts el egyet.',
  browse: 'Állások böngészése',
  neverPay: 'Soha ne fizess egy állásért.',
  noApp: 'Ezt egyik alkalmazás sem tudja megnyitni a telefonodon.',
  removed: {
    title: 'Ez a hirdetés már nem érhető el',
    description: 'Levették, de lehet, hogy találsz másik állást a közelben.',
  },
  status: {
    Pending: {
      title: 'Ellenőrizzük a fotót',
      description:
        'Ez általában néhány másodperc. Addig csak te látod a hirdetést.',
    },
    awaitingModerator: {
      title: 'Egy moderátor is megnézi',
      description:
        'Az automatikus ellenőrzés nem tudott dönteni. Szólunk, ha megvan az eredmény; addig csak te látod a hirdetést.',
    },
    Hidden: {
      title: 'Jelentések miatt elrejtve',
      description:
        'Többen jelentették ezt a hirdetést. A moderátor döntéséig csak te látod.',
    },
    Rejected: {
      title: 'Ez a hirdetés nem jelent meg',
      description: 'Nem ment át az ellenőrzésen, a fotót töröltük.',
    },
    Filled: {
      title: 'Ezt az állást betöltötték',
      description: 'Lekerült a listáról és a térképről.',
    },
    Expired: {
      title: 'Ez a hirdetés lejárt',
      description:
        '30 napig senki nem erősítette meg, így valószínűleg már nem aktuális.',
    },
  },
  vote: {
    question: 'Aktuális még?',
    closed: 'A szavazás lezárult',
    lastConfirmed: 'Megerősítve: {{age}}',
    open: 'Aktuális',
    filled: 'Betöltve',
    mine: 'A szavazatod: {{vote}}',
    ownNotice: 'Ezt a hirdetést te osztottad meg, ezért mások szavaznak rá.',
  },
  queued: {
    sending: 'Küldés…',
    offline: 'Elküldjük, amint újra lesz internet',
    refused: 'Nem ment el. {{reason}}',
  },
  contact: {
    title: 'Elérhetőség',
    call: 'Hívás',
    message: 'SMS',
    email: 'E-mail',
    askInside: 'Érdeklődj a helyszínen',
    none: 'A hirdetésen nincs telefonszám vagy e-mail-cím.',
    goInside: 'Odamegyek érdeklődni',
  },
  location: {
    title: 'Itt van a hirdetés',
    openInMaps: 'Megnyitás térképappban',
    poster: 'Feltöltötte: {{name}} · {{rank}}',
  },
  menu: {
    share: 'Link megosztása',
    markFilled: 'Betöltöttnek jelölöm',
    claim: 'Hirdetés átvétele',
    report: 'Jelentés',
    block: 'Feltöltő letiltása',
  },
} satisfies Translation<typeof en>;
