import type en from '../en/settings';
import type {Translation} from '../types';

export default {
  title: 'Beállítások',
  language: 'Nyelv',
  distanceUnit: 'Mértékegység',
  unit: {km: 'Kilométer', mi: 'Mérföld'},
  signedInAs: 'Bejelentkezve: {{email}}',
  blocked: {
    title: 'Letiltott felhasználók',
    unblock: 'Feloldás',
    unblockUser: 'Feloldás: {{name}}',
    done: '{{name}} tiltását feloldottad.',
    empty: 'Nem tiltottál le senkit',
    emptyDescription:
      'Bárkit letilthatsz a hirdetése vagy a hozzászólása menüjéből, illetve a ranglistáról.',
  },
  password: {
    set: 'Jelszó beállítása',
    change: 'Jelszó módosítása',
    description:
      'Kóddal továbbra is bármikor bejelentkezhetsz. Mentéskor a többi telefonodon kijelentkeztetünk.',
    current: 'Jelenlegi jelszó',
    new: 'Új jelszó',
    hint: 'Legalább {{min}} karakter.',
    done: 'Elmentettük a jelszavadat.',
  },
  signOut: {
    action: 'Kijelentkezés',
    title: 'Kijelentkezel?',
    description: 'Vendégként továbbra is böngészheted az állásokat.',
    queued_one:
      '{{count}} elem még küldésre vár. Megmarad a telefonon, de csak akkor küldjük el, ha újra bejelentkezel itt.',
    queued_other:
      '{{count}} elem még küldésre vár. Megmarad a telefonon, de csak akkor küldjük el, ha újra bejelentkezel itt.',
  },
  deleteAccount: {
    title: 'Fiók törlése',
    heading: 'Ezt nem lehet visszavonni',
    content:
      'A hirdetéseidet, fotóidat, hozzászólásaidat, szavazataidat és XP-det azonnal elrejtjük, és 24 órán belül töröljük.',
    device:
      'A piszkozataid és a küldésre váró elemek törlődnek erről a telefonról.',
    address: 'Ezzel az e-mail-címmel 30 napig nem tudsz bejelentkezni.',
    word: 'TÖRLÉS',
    label: 'Megerősítésként írd be: {{word}}',
    submit: 'Törlöm a fiókomat',
    done: 'A fiókodat töröltük.',
  },
  about: {
    title: 'A Vitrináról',
    version: 'Verzió: {{version}}',
    tagline: 'Utcai álláshirdetések azoktól, akik arra járnak.',
    storedHeading: 'Mit tárolunk?',
    stored: {
      phone: {
        title: 'A telefonodon',
        text: 'A nyelvet, a szűrőket, a választott helyet, a mentett állásokat, a legutóbbi kereséseket és a már látott állások másolatát. Ha van fiókod, a bejelentkezésedet, a piszkozatokat és a küldésre váró elemeket is.',
      },
      browsing: {
        title: 'Böngészés közben',
        text: 'A helyzeted vagy a választott város eljut a szerverünkre, hogy megtaláljuk a közeli állásokat. Fiók nélkül nem őrizzük meg.',
      },
      account: {
        title: 'Ha van fiókod',
        text: 'Az e-mail-címedet, a nevedet, a nyelvet, az időzónát, az értesítési beállításokat, a telepítés véletlenszerű azonosítóját és kb. 1 km-es pontossággal a környékedet. Továbbá a hirdetéseidet, szavazataidat, hozzászólásaidat, XP-det, értesítéseidet, jelentéseidet, tiltásaidat és átvételi kérelmeidet. A jelszót csak kódolt formában őrizzük. Rövid ideig a fotóidról beolvasott szöveget is tároljuk, a bejelentkezési kísérletek korlátozásához pedig kódolva az IP-címedet.',
      },
      public: {
        title: 'Amit mások látnak',
        text: 'A nevedet, a rangodat, az XP-det, a hozzászólásaidat, valamint a hirdetéseidet a fotóval és a helyszínnel. A fotókat kameraadatok nélkül mentjük. Az e-mail-címedet, a környékedet és az igazolásaidat más felhasználó soha nem látja.',
      },
      crashes: {
        title: 'Ha az app összeomlik',
        text: 'Hibajelentést küldhetünk a Bugsnag szolgáltatásnak, a neved, az e-mail-címed és a helyzeted nélkül.',
      },
      deletion: {
        title: 'Ha törlöd a fiókodat',
        text: '24 órán belül mindent törlünk. Az e-mail-címed kódolt formában 30 napig megmarad, hogy addig ne lehessen vele bejelentkezni.',
      },
    },
    creditsHeading: 'Források',
    credit: {
      map: 'Térkép',
      cities: 'Városok',
      fonts: 'Betűtípusok',
      icons: 'Ikonok',
      textRecognition: 'Szövegfelismerés',
      photoCheck: 'Fotók ellenőrzése',
    },
  },
} satisfies Translation<typeof en>;
