import type en from '../en/review';
import type {PolishTranslation} from '../types';

export default {
  title: 'Sprawdź i opublikuj',
  publish: 'Opublikuj',
  checkPin: 'Sprawdź pinezkę i ponownie dotknij „Opublikuj”.',
  retake: 'Nowe zdjęcie',
  readAgain: 'Ponów odczyt',
  zoomPhoto: 'Powiększ zdjęcie',
  recognition: {
    reading: {
      title: 'Odczytujemy…',
      description: 'W tym czasie możesz już pisać.',
    },
    read: {
      title: 'Odczytano',
      description: 'Porównaj dane ze zdjęciem.',
    },
    readWithoutContacts: {
      title: 'Odczytano',
      description: 'Brak danych kontaktowych. Jeśli je widzisz, wpisz.',
    },
    noText: {
      title: 'Nie znaleźliśmy tekstu',
      description: 'Zrób zdjęcie z bliska albo wpisz dane.',
    },
    offline: {
      title: 'Brak połączenia',
      description:
        'Wpisz dane albo zachowaj szkic, a zdjęcie odczytamy później.',
    },
    unavailable: {
      title: 'Nie udało się odczytać',
      description: 'Możesz wpisać dane samodzielnie.',
    },
    badPhoto: {
      title: 'Nie możemy użyć zdjęcia',
      description: '{{reason}}',
    },
    skipped: {
      title: 'Jeszcze nieopublikowane',
      description: 'Wprowadź zmiany i opublikuj ponownie.',
    },
  },
  form: {
    title: 'Tytuł',
    titlePlaceholder: 'Np. Zatrudnimy baristę',
    phones: {
      label: 'Telefon',
      add: 'Dodaj kolejny numer telefonu',
    },
    emails: {
      label: 'E-mail',
      add: 'Dodaj kolejny adres e-mail',
    },
    addContact: 'Dodaj kolejny',
    removeContact: 'Usuń: {{contact}}',
    optional: 'Opcjonalnie',
    category: 'Kategoria',
    categoryRequired: 'Wybierz kategorię.',
    pin: 'Gdzie wisi ogłoszenie? Przesuń mapę',
    pinMissing: 'Gdzie wisi ogłoszenie? Ustaw pinezkę',
    pinRequired: 'Ustaw pinezkę tam, gdzie wisi ogłoszenie.',
    pinUncertain: 'Lokalizacja była niedokładna. Sprawdź pinezkę.',
    businessName: 'Nazwa firmy',
    body: 'Treść ogłoszenia',
  },
  leave: {
    title: 'Zachować jako szkic?',
    description:
      'Szkice zostają na tym telefonie, w Skrzynce nadawczej w Twoim profilu.',
    keep: 'Zachowaj szkic',
    saved: 'Szkic zapisano w Skrzynce nadawczej',
  },
  resume: {
    title: 'Dokończyć ogłoszenie?',
    description:
      'Dodawanie ogłoszenia zostało przerwane. Zachowaliśmy zdjęcie i wpisany tekst.',
    confirm: 'Kontynuuj',
  },
  contactCheck: {
    title: 'Dane kontaktowe się zgadzają?',
    description:
      'Odczytaliśmy zdjęcie w trakcie edycji. Jedna błędna cyfra i ktoś zadzwoni do obcej osoby.',
    confirm: 'Tak, opublikuj',
    edit: 'Popraw',
  },
  duplicate: {
    title: 'To samo ogłoszenie?',
    newPhoto: 'Twoje zdjęcie',
    existingPhoto: 'Już dodane',
    other: {
      description:
        'Ktoś dodał już tutaj podobne ogłoszenie. Jeśli to to samo, potwierdzisz, że jest nadal aktualne.',
      confirm: 'Tak, nadal aktualne',
    },
    own: {
      description: 'Masz już w tym miejscu podobne ogłoszenie.',
      confirm: 'Tak, otwórz moje',
    },
    dismiss: 'Nie, opublikuj jako nowe',
  },
  result: {
    done: 'Gotowe',
    snapAnother: 'Dodaj kolejne',
    uploading: {
      title: 'Wysyłamy…',
      description: 'Możesz opuścić ten ekran, a my dokończymy wysyłanie.',
    },
    checking: 'To potrwa kilka sekund. Możesz wyjść, damy znać o wyniku.',
    awaitingModerator:
      'To ogłoszenie musi najpierw obejrzeć moderator. Damy znać o decyzji.',
    saved: {
      title: 'Wyślemy później',
      offline:
        'Brak połączenia. Opublikujemy ogłoszenie, gdy wróci internet, a Vitrina będzie otwarta.',
      unreachable:
        'Nie możemy połączyć się z Vitriną. Ogłoszenie jest zapisane i próbujemy dalej.',
    },
    refused: {
      title: 'Jeszcze nieopublikowane',
      fix: 'Popraw dane',
      kept: 'Ogłoszenie czeka w Skrzynce nadawczej.',
    },
    live: {
      title: 'Opublikowano',
      description: 'Osoby w okolicy już je widzą. Dziękujemy!',
      xp: '+{{points}} XP za dodanie',
      open: 'Zobacz ogłoszenie',
    },
  },
  edit: {
    title: 'Edytuj ogłoszenie',
    photoFixed: 'Zdjęcia nie można zmienić',
    posterHint: 'Zmiana danych kontaktowych usuwa głosy „Aktualne”.',
    ownerHint: 'Twoje zmiany pojawią się z odznaką „Zweryfikowane”.',
    clearsVotes_one: 'Zapisanie usunie {{count}} głos „Aktualne”.',
    clearsVotes_few: 'Zapisanie usunie {{count}} głosy „Aktualne”.',
    clearsVotes_many: 'Zapisanie usunie {{count}} głosów „Aktualne”.',
    clearsVotes_other: 'Zapisanie usunie {{count}} głosu „Aktualne”.',
    saved: 'Zapisano zmiany',
    unavailable: 'Nie możesz edytować tego ogłoszenia',
  },
} satisfies PolishTranslation<typeof en>;
