import type en from '../en/capture';
import type {Translation} from '../types';

export default {
  guest: {
    title: 'Láttál egy álláshirdetést?',
    description:
      'Jelentkezz be, fotózd le, és a közeli álláskeresők másodperceken belül látják.',
  },
  suspended: 'Most nem oszthatsz meg hirdetést',
  shutter: 'Fotó készítése',
  gallery: 'Választás a galériából',
  flashOn: 'Vaku bekapcsolása',
  flashOff: 'Vaku kikapcsolása',
  frameHint: 'Férjen bele az egész hirdetés',
  location: {
    found: 'Megvan a helyzeted',
    approximate: 'Pontatlan helyzet',
    searching: 'Helymeghatározás…',
    missing: 'Még nincs GPS-jel',
    off: 'Helyadatok bekapcsolása',
    blockedDescription:
      'Ha a telefon beállításaiban engedélyezed a helymeghatározást, mi jelöljük meg a helyet. Addig te is megjelölheted a térképen.',
  },
  permission: {
    title: 'A fotózáshoz kell a kamera',
    description: 'A Vitrina a háttérben soha nem használja.',
    action: 'Engedélyezem',
  },
  unavailable: {
    title: 'A kamera nem indult el',
    description: 'A telefon saját kamerájával is lefotózhatod a hirdetést.',
    action: 'Kamera megnyitása',
  },
  error: {
    camera:
      'Nem sikerült menteni a fotót. Nézd meg, van-e szabad hely, és próbáld újra.',
    gallery:
      'Ezt a fájlt nem tudjuk megnyitni. Válassz JPEG, PNG, WebP vagy HEIC formátumú fotót.',
  },
} satisfies Translation<typeof en>;
