import type en from '../en/claims';
import type {Translation} from '../types';

export default {
  form: {
    title: 'Hirdetés átvétele',
    description:
      'A te üzleted? Moderátori jóváhagyás után a hirdetés Hitelesített jelzést kap, és csak te szerkesztheted.',
    businessName: 'Cég vagy üzlet neve',
    role: 'A beosztásod',
    rolePlaceholder: 'Tulajdonos, üzletvezető…',
    proof: 'Hogyan igazolod?',
    proofType: {email: 'Céges e-mail', photo: 'Fotó'},
    email: 'Céges e-mail-cím',
    emailHint:
      'Kódot küldünk rá. Ha Gmailt vagy más ingyenes címet használsz, küldj inkább fotót.',
    photoHint:
      'Egy fotó rólad az üzletben. Csak a moderátorok látják, és a döntés után töröljük.',
    photoRequired: 'Csatolj egy fotót, amelyen az üzletben vagy.',
    photoPreview: 'Az igazoláshoz csatolt fotó',
    takePhoto: 'Fotó készítése',
    pickPhoto: 'Választás a galériából',
    cameraUnavailable: 'A kamera nem indult el. Válassz fotót a galériából.',
    submit: 'Kérelem küldése',
    sent: 'Megkaptuk a kérelmedet. A döntésről értesítünk.',
  },
  title: 'Átvételi kérelmeim',
  empty: {
    title: 'Még nincs kérelmed',
    description:
      'A tiéd valamelyik hirdetés? Nyisd meg, és a hitelesítéshez válaszd a menüjéből a „Hirdetés átvétele” pontot.',
    action: 'Hirdetés keresése',
  },
  state: {
    Pending: 'Elbírálás alatt',
    Approved: 'Jóváhagyva',
    Rejected: 'Elutasítva',
  },
  explanation: {
    Pending: 'Egy moderátor ellenőrzi az igazolást.',
    Rejected: 'A moderátor nem tudta elfogadni a kérelmet.',
  },
  noticeRemoved: 'Ez a hirdetés már nem érhető el',
  editContacts: 'Elérhetőség módosítása',
  markFilled: {
    action: 'Betöltöttnek jelölöm',
    title: 'Betöltöttétek az állást?',
    description:
      'A hirdetés lekerül a listáról és a térképről, és Betöltve jelzést kap. Ezt nem lehet visszavonni.',
    confirm: 'Igen, betöltöttük',
    done: 'Az állást betöltöttnek jelöltük.',
  },
} satisfies Translation<typeof en>;
