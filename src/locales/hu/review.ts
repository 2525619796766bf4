import type en from '../en/review';
import type {Translation} from '../types';

export default {
  title: 'Ellenőrzés és közzététel',
  publish: 'Közzéteszem',
  checkPin: 'Ellenőrizd a jelölőt, majd koppints újra a gombra.',
  retake: 'Új fotó',
  readAgain: 'Újraolvasás',
  zoomPhoto: 'Fotó nagyítása',
  recognition: {
    reading: {
      title: 'Beolvasás…',
      description: 'Közben már írhatsz is.',
    },
    read: {
      title: 'Beolvastuk',
      description: 'Vesd össze az elérhetőséget a fotóval.',
    },
    readWithoutContacts: {
      title: 'Beolvastuk',
      description: 'Elérhetőséget nem találtunk. Ha látsz, írd be.',
    },
    noText: {
      title: 'Nem találtunk szöveget',
      description: 'Fotózd le közelebbről, vagy írd be.',
    },
    offline: {
      title: 'Nincs kapcsolat',
      description:
        'Írd be az adatokat, vagy mentsd piszkozatként, és később beolvassuk.',
    },
    unavailable: {
      title: 'Nem sikerült beolvasni',
      description: 'Az adatokat te is beírhatod.',
    },
    badPhoto: {
      title: 'Ez a fotó nem használható',
      description: '{{reason}}',
    },
    skipped: {
      title: 'Még nincs közzétéve',
      description: 'Javítsd ki, majd tedd közzé újra.',
    },
  },
  form: {
    title: 'A hirdetés címe',
    titlePlaceholder: 'Például: Baristát keresünk',
    phones: {
      label: 'Telefon',
      add: 'Újabb telefonszám hozzáadása',
    },
    emails: {
      label: 'E-mail',
      add: 'Újabb e-mail-cím hozzáadása',
    },
    addContact: 'Újabb',
    removeContact: '{{contact}} törlése',
    optional: 'Nem kötelező',
    category: 'Kategória',
    categoryRequired: 'Válassz kategóriát.',
    pin: 'Hol van a hirdetés? Húzd a térképet',
    pinMissing: 'Hol van a hirdetés? Jelöld meg',
    pinRequired: 'Jelöld meg a térképen, hol láttad.',
    pinUncertain: 'A helyzeted pontatlan volt. Ellenőrizd a jelölőt.',
    businessName: 'Cég vagy üzlet neve',
    body: 'A hirdetés szövege',
  },
  leave: {
    title: 'Megtartod piszkozatként?',
    description:
      'A piszkozatok ezen a telefonon maradnak, a profilodban, a Küldendők között.',
    keep: 'Megtartom',
    saved: 'A piszkozat a Küldendők közé került',
  },
  resume: {
    title: 'Befejezed a hirdetést?',
    description:
      'Félbemaradt egy hirdetés megosztása. A fotó és minden, amit beírtál, megvan.',
    confirm: 'Folytatom',
  },
  contactCheck: {
    title: 'Jók az elérhetőségek?',
    description:
      'Szerkesztés közben beolvastuk a fotót. Elég egy rossz számjegy, és a jelentkezők egy idegent hívnak fel.',
    confirm: 'Igen, közzéteszem',
    edit: 'Javítom',
  },
  duplicate: {
    title: 'Ugyanaz a hirdetés?',
    newPhoto: 'A te fotód',
    existingPhoto: 'Már megosztva',
    other: {
      description:
        'Valaki már megosztott itt egy hasonlót. Ha ugyanaz, megerősíted vele, hogy még aktuális.',
      confirm: 'Igen, még aktuális',
    },
    own: {
      description: 'Itt már megosztottál egy hasonló hirdetést.',
      confirm: 'Igen, megnyitom',
    },
    dismiss: 'Nem, ez egy másik',
  },
  result: {
    done: 'Kész',
    snapAnother: 'Újabb hirdetés fotózása',
    uploading: {
      title: 'Feltöltés…',
      description: 'Nyugodtan továbbléphetsz, a küldés folytatódik.',
    },
    checking: 'Ez pár másodperc. Továbbléphetsz, szólunk az eredményről.',
    awaitingModerator:
      'Ezt előbb egy moderátornak is látnia kell. Szólunk, ha döntött.',
    saved: {
      title: 'Később elküldjük',
      offline:
        'Nincs kapcsolat. Közzétesszük, amint lesz internet, és nyitva van a Vitrina.',
      unreachable:
        'Most nem érjük el a Vitrinát. A hirdetés megvan, és tovább próbálkozunk.',
    },
    refused: {
      title: 'Még nincs közzétéve',
      fix: 'Kijavítom',
      kept: 'A profilodban, a Küldendők között megtalálod.',
    },
    live: {
      title: 'Megjelent a hirdetés',
      description: 'A közeli álláskeresők már látják. Köszönjük!',
      xp: '+{{points}} XP a megosztásért',
      open: 'Megnézem',
    },
  },
  edit: {
    title: 'Hirdetés szerkesztése',
    photoFixed: 'A fotó nem cserélhető',
    posterHint:
      'Ha módosítod az elérhetőséget, az „Aktuális” szavazatok törlődnek.',
    ownerHint: 'A módosításaid Hitelesített jelzéssel jelennek meg.',
    clearsVotes_one: 'A mentéssel {{count}} „Aktuális” szavazat törlődik.',
    clearsVotes_other: 'A mentéssel {{count}} „Aktuális” szavazat törlődik.',
    saved: 'Módosítások mentve',
    unavailable: 'Ez a hirdetés nem szerkeszthető',
  },
} satisfies Translation<typeof en>;
