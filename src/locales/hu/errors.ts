import type en from '../en/errors';
import type {Translation} from '../types';

export default {
  api: {
    network:
      'Nem érjük el a Vitrinát. Ellenőrizd a kapcsolatot, és próbáld újra.',
    validationFailed: 'Néhány adatot javítani kell.',
    malformedRequest: 'Ez nem ment át rendesen. Próbáld újra.',
    requestTooLarge: 'Ez túl nagy az elküldéshez.',
    notFound: 'Ez már nem érhető el.',
    forbidden: 'Ezt a fiókoddal nem teheted meg.',
    rateLimited: 'Túl sok próbálkozás. Várj egy kicsit, és próbáld újra.',
    idempotencyKeyReused: 'Ezt már elküldted.',
    internalError: 'Hiba történt nálunk. Próbáld újra.',
    serviceUnavailable:
      'A Vitrina átmenetileg nem érhető el. Próbáld újra egy perc múlva.',
    signInRequired: 'Ehhez be kell jelentkezned.',
    invalidToken: 'Kijelentkeztettünk. Jelentkezz be újra.',
    accountSuspended:
      'Egy moderátor felfüggesztette a fiókodat. Az állásokat továbbra is böngészheted.',
    accountDeleted:
      'Ezt a fiókot törölték. A címet a törlés után 30 nappal használhatod újra.',
    codeInvalid: 'Ez a kód nem jó. Nézd meg az e-mailt, és próbáld újra.',
    codeExpired: 'Ez a kód lejárt. Kérj újat.',
    codeAttemptsExceeded: 'Túl sok hibás próbálkozás. Kérj új kódot.',
    codeResendTooSoon:
      'Most küldtünk kódot. Várj egy percet, mielőtt újat kérsz.',
    mailUnavailable:
      'Nem tudtuk elküldeni az e-mailt. Próbáld újra egy perc múlva.',
    invalidCredentials: 'Hibás az e-mail-cím vagy a jelszó.',
    currentPasswordRequired:
      'Add meg a jelenlegi jelszavadat, vagy jelentkezz be újra kóddal.',
    currentPasswordWrong: 'Ez nem a jelenlegi jelszavad.',
    photoEmpty: 'A képfájl üres. Készíts vagy válassz másikat.',
    photoUnsupported:
      'Ezt a fájlt nem tudjuk képként megnyitni. JPEG, PNG, WebP vagy HEIC képet használj.',
    photoCorrupt: 'A kép sérült. Készíts vagy válassz másikat.',
    photoTooLarge: 'A kép nagyobb 20 MB-nál. Válassz kisebbet.',
    photoTooManyPixels: 'A kép több mint 65 megapixeles. Válassz kisebbet.',
    ocrUnavailable:
      'Most nem tudjuk beolvasni a hirdetést. Az adatokat te is beírhatod.',
    noticeLimitReached:
      'Ma már 20 hirdetést osztottál meg, ennyi a napi keret. Holnap folytathatod.',
    commentLimitReached:
      'Ma már 30 hozzászólást írtál, ennyi a napi keret. Holnap folytathatod.',
    noticeClosed: 'Ez az állás már nem aktív.',
    noticeVerified:
      'A munkáltató hitelesítette ezt a hirdetést, ezért csak ő szerkesztheti.',
    ownContent: 'Ezt a saját tartalmaddal nem teheted meg.',
    noticeAlreadyClaimed: 'Ezt a hirdetést már átvette egy munkáltató.',
    claimAlreadyPending:
      'Ezt a hirdetést már igényelted. Egy moderátor hamarosan megnézi.',
  },
  field: {
    required: 'Ezt töltsd ki.',
    invalid: 'Ez nem tűnik helyesnek.',
    tooShort: 'Ez túl rövid.',
    tooLong: 'Ez túl hosszú.',
    tooMany: 'Ebből túl sok van.',
    outOfRange: 'Ez a szám túl kicsi vagy túl nagy.',
    invalidEmail: 'Teljes címet adj meg, például: nev@example.com.',
    invalidPhone: 'Ez nem teljes telefonszám.',
    offensiveText: 'Kérjük, hagyd ki a sértő szavakat.',
    freeMailDomain:
      'A vállalkozás saját domainjéhez tartozó címet adj meg, vagy küldj inkább fotót.',
  },
  minLength_one: 'Legalább {{count}} karakter kell.',
  minLength_other: 'Legalább {{count}} karakter kell.',
  maxLength_one: 'Legfeljebb {{count}} karakter lehet.',
  maxLength_other: 'Legfeljebb {{count}} karakter lehet.',
} satisfies Translation<typeof en>;
