import type en from '../en/errors';
import type {PolishTranslation} from '../types';

export default {
  api: {
    network:
      'Nie możemy połączyć się z Vitriną. Sprawdź połączenie i spróbuj ponownie.',
    validationFailed: 'Niektóre dane wymagają poprawki.',
    malformedRequest: 'Dane nie dotarły poprawnie. Spróbuj ponownie.',
    requestTooLarge: 'Tego nie da się wysłać, bo jest za duże.',
    notFound: 'Ta treść nie jest już dostępna.',
    forbidden: 'Nie masz do tego uprawnień.',
    rateLimited: 'Zbyt wiele prób. Odczekaj chwilę i spróbuj ponownie.',
    idempotencyKeyReused: 'To zostało już wysłane.',
    internalError: 'Coś poszło nie tak po naszej stronie. Spróbuj ponownie.',
    serviceUnavailable: 'Vitrina jest chwilowo niedostępna. Spróbuj za minutę.',
    signInRequired: 'Zaloguj się, aby to zrobić.',
    invalidToken: 'Wylogowaliśmy Cię. Zaloguj się ponownie.',
    accountSuspended:
      'Moderator zawiesił Twoje konto. Nadal możesz przeglądać oferty.',
    accountDeleted:
      'To konto zostało usunięte. Adresu można użyć ponownie 30 dni po usunięciu.',
    codeInvalid:
      'Ten kod jest nieprawidłowy. Sprawdź e-mail i spróbuj ponownie.',
    codeExpired: 'Ten kod wygasł. Poproś o nowy.',
    codeAttemptsExceeded: 'Zbyt wiele błędnych prób. Poproś o nowy kod.',
    codeResendTooSoon:
      'Kod został właśnie wysłany. Odczekaj minutę, zanim poprosisz o kolejny.',
    mailUnavailable: 'Nie udało się wysłać e-maila. Spróbuj za minutę.',
    invalidCredentials: 'Nieprawidłowy adres e-mail lub hasło.',
    currentPasswordRequired:
      'Podaj obecne hasło lub zaloguj się ponownie kodem.',
    currentPasswordWrong: 'To nie jest Twoje obecne hasło.',
    photoEmpty: 'Plik zdjęcia jest pusty. Zrób lub wybierz inne.',
    photoUnsupported:
      'Nie możemy otworzyć tego pliku. Użyj zdjęcia JPEG, PNG, WebP lub HEIC.',
    photoCorrupt: 'Zdjęcie jest uszkodzone. Zrób lub wybierz inne.',
    photoTooLarge: 'Zdjęcie ma ponad 20 MB. Wybierz mniejsze.',
    photoTooManyPixels: 'Zdjęcie ma ponad 65 megapikseli. Wybierz mniejsze.',
    ocrUnavailable:
      'Nie możemy teraz odczytać ogłoszenia. Możesz wpisać dane ręcznie.',
    noticeLimitReached:
      'Dzienny limit 20 ogłoszeń został wykorzystany. Kolejne dodasz jutro.',
    commentLimitReached:
      'Dzienny limit 30 komentarzy został wykorzystany. Kolejne dodasz jutro.',
    noticeClosed: 'Ta oferta nie jest już aktualna.',
    noticeVerified:
      'Pracodawca zweryfikował to ogłoszenie, więc tylko on może je edytować.',
    ownContent: 'Nie możesz tego zrobić z własną treścią.',
    noticeAlreadyClaimed: 'Pracodawca już przejął to ogłoszenie.',
    claimAlreadyPending: 'Twój wniosek o przejęcie już czeka na moderatora.',
  },
  field: {
    required: 'Uzupełnij to pole.',
    invalid: 'Sprawdź, czy nie ma tu błędu.',
    tooShort: 'Za mało znaków.',
    tooLong: 'Za dużo znaków.',
    tooMany: 'Za dużo pozycji.',
    outOfRange: 'Ta liczba jest za mała lub za duża.',
    invalidEmail: 'Podaj pełny adres, np. imie@example.com.',
    invalidPhone: 'To nie jest pełny numer telefonu.',
    offensiveText: 'Usuń obraźliwe słowa.',
    freeMailDomain:
      'Darmowy adres nie wystarczy. Podaj firmowy albo wyślij zdjęcie.',
  },
  minLength_one: 'Wpisz co najmniej {{count}} znak.',
  minLength_few: 'Wpisz co najmniej {{count}} znaki.',
  minLength_many: 'Wpisz co najmniej {{count}} znaków.',
  minLength_other: 'Wpisz co najmniej {{count}} znaku.',
  maxLength_one: 'Wpisz najwyżej {{count}} znak.',
  maxLength_few: 'Wpisz najwyżej {{count}} znaki.',
  maxLength_many: 'Wpisz najwyżej {{count}} znaków.',
  maxLength_other: 'Wpisz najwyżej {{count}} znaku.',
} satisfies PolishTranslation<typeof en>;
