import type en from '../en/errors';
import type {Translation} from '../types';

export default {
  api: {
    network:
      'Nem érjük el a Vitrinát. Ellenőrizd a kapcsolatot, és próbáld újra.',
    validationFailed: 'Néhány adatot javítani kell.',
    malformedRequest: 'Az adatok hibásan érkeztek meg. Próbáld újra.',
    requestTooLarge: 'Ez túl nagy, nem tudjuk elküldeni.',
    notFound: 'Ez már nem érhető el.',
    forbidden: 'Ehhez nincs jogosultságod.',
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
    photoEmpty: 'A fotó fájlja üres. Készíts vagy válassz másikat.',
    photoUnsupported:
      'Ezt a fájlt nem tudjuk megnyitni. Válassz JPEG, PNG, WebP vagy HEIC formátumú fotót.',
    photoCorrupt: 'A fotó sérült. Készíts vagy válassz másikat.',
    photoTooLarge: 'A fotó nagyobb 20 MB-nál. Válassz kisebbet.',
    photoTooManyPixels: 'A fotó több mint 65 megapixeles. Válassz kisebbet.',
    ocrUnavailable:
      'Most nem tudjuk beolvasni a hirdetést. Az adatokat te is beírhatod.',
    noticeLimitReached:
      'Ma már 20 hirdetést osztottál meg, ennyi a napi keret. Holnap folytathatod.',
    commentLimitReached:
      'Ma már 30 hozzászólást írtál, ennyi a napi keret. Holnap folytathatod.',
    noticeClosed: 'Ez az állás már nem aktuális.',
    noticeVerified:
      'A munkáltató hitelesítette ezt a hirdetést, ezért csak ő szerkesztheti.',
    ownContent: 'Ezt a saját tartalmaddal nem teheted meg.',
    noticeAlreadyClaimed: 'Ezt a hirdetést már átvette egy munkáltató.',
    claimAlreadyPending:
      'Már kérted a hirdetés átvételét. A kérelmed moderátorra vár.',
  },
  field: {
    required: 'Töltsd ki ezt a mezőt.',
    invalid: 'Ellenőrizd, jól írtad-e be.',
    tooShort: 'Ez túl rövid.',
    tooLong: 'Ez túl hosszú.',
    tooMany: 'Ebből túl sok van.',
    outOfRange: 'Ez a szám túl kicsi vagy túl nagy.',
    invalidEmail: 'Teljes címet adj meg, például: nev@example.com.',
    invalidPhone: 'Ez a telefonszám hiányos vagy hibás.',
    offensiveText: 'Kérjük, hagyd ki a sértő szavakat.',
    freeMailDomain:
      'Ingyenes címmel ez nem igazolható. Add meg a cég saját címét, vagy küldj fotót.',
  },
  minLength_one: 'Legalább {{count}} karakter kell.',
  minLength_other: 'Legalább {{count}} karakter kell.',
  maxLength_one: 'Legfeljebb {{count}} karakter lehet.',
  maxLength_other: 'Legfeljebb {{count}} karakter lehet.',
} satisfies Translation<typeof en>;
