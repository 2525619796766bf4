import type en from '../en/claims';
import type {Translation} from '../types';

export default {
  form: {
    title: 'Hirdetés átvétele',
    description:
      'A te üzleted? Moderátori jóváhagyás után a hirdetés Hitelesített jelzést kap, és csak te szerkesztheted.',
    businessName: 'Az üzlet neve',
    role: 'A beosztásod',
    rolePlaceholder: 'Tulajdonos, üzletvezető…',
    proof: 'Hogyan igazolod?',
    proofType: {email: 'Céges e-mail', photo: 'Fotó'},
    email: 'Céges e-mail-cím',
    emailHint:
      'Kódot küldünk rá. Ha Gmailt vagy más ingyenes címet használsz, küldj inkább fotót.',
    photoHint:
      'Egy fotó rólad az üzletben. Csak a moderátorok látják, és a döntés után töröljük.',
    photoRequired: 'Adj hozzá egy fotót magadról az üzletben.',
    photoPreview: 'Az igazoló fotód',
    takePhoto: 'Fotó készítése',
    pickPhoto: 'Választás a galériából',
    cameraUnavailable: 'A kamera nem indult el. Válassz fotót a galériából.',
    submit: 'Igénylés küldése',
    sent: 'Elküldtük az igénylést. A döntésről értesítünk.',
  },
  title: 'Igényléseim',
  empty: {
    title: 'Még nincs igénylésed',
    description:
      'A tiéd valamelyik hirdetés? Nyisd meg, és a menüjében kérd az átvételét, hogy hitelesítsük.',
    action: 'Megkeresem a hirdetésem',
  },
  state: {
    Pending: 'Elbírálás alatt',
    Approved: 'Jóváhagyva',
    Rejected: 'Elutasítva',
  },
  explanation: {
    Pending: 'Egy moderátor ellenőrzi az igazolást.',
    Rejected: 'A moderátor nem tudta elfogadni az igénylést.',
  },
  noticeRemoved: 'Ez a hirdetés már nem érhető el',
  editContacts: 'Adatok módosítása',
  markFilled: {
    action: 'Betöltöttnek jelölöm',
    title: 'Betöltötték az állást?',
    description:
      'A hirdetés lekerül a listáról és a térképről, és Betöltve jelzést kap. Ezt nem lehet visszavonni.',
    confirm: 'Igen, betöltöttük',
    done: 'Az állást betöltöttnek jelöltük.',
  },
} satisfies Translation<typeof en>;
