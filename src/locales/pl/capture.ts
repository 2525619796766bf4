import type en from '../en/capture';
import type {PolishTranslation} from '../types';

export default {
  guest: {
    title: 'Widzisz ogłoszenie o pracę?',
    description:
      'Zaloguj się i zrób zdjęcie, a osoby w okolicy zobaczą ofertę w kilka sekund.',
  },
  suspended: 'Nie możesz teraz dodawać ogłoszeń',
  shutter: 'Zrób zdjęcie',
  gallery: 'Wybierz z galerii',
  flashOn: 'Włącz lampę błyskową',
  flashOff: 'Wyłącz lampę błyskową',
  frameHint: 'Obejmij całe ogłoszenie',
  location: {
    found: 'Mamy lokalizację',
    approximate: 'Przybliżona lokalizacja',
    searching: 'Ustalamy lokalizację…',
    missing: 'Brak sygnału GPS',
    off: 'Włącz lokalizację',
    blockedDescription:
      'Zezwól na lokalizację w ustawieniach telefonu, a sami ustawimy pinezkę. Do tego czasu możesz wskazać miejsce na mapie.',
  },
  permission: {
    title: 'Zezwól na dostęp do aparatu',
    description: 'Vitrina nigdy nie używa go w tle.',
    action: 'Zezwól',
  },
  unavailable: {
    title: 'Aparat się nie uruchomił',
    description: 'Możesz zrobić zdjęcie zwykłym aparatem w telefonie.',
    action: 'Otwórz aparat',
  },
  error: {
    camera:
      'Nie udało się zapisać zdjęcia. Sprawdź wolne miejsce i spróbuj ponownie.',
    gallery:
      'Nie możemy otworzyć tego pliku. Wybierz zdjęcie JPEG, PNG, WebP lub HEIC.',
  },
} satisfies PolishTranslation<typeof en>;
