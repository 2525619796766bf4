import type en from '../en/settings';
import type {PolishTranslation} from '../types';

export default {
  title: 'Ustawienia',
  language: 'Język',
  distanceUnit: 'Jednostka odległości',
  unit: {km: 'Kilometry', mi: 'Mile'},
  signedInAs: 'Zalogowano jako {{email}}',
  blocked: {
    title: 'Zablokowane osoby',
    unblock: 'Odblokuj',
    unblockUser: 'Odblokuj: {{name}}',
    done: 'Odblokowano konto {{name}}.',
    empty: 'Nikogo nie blokujesz',
    emptyDescription:
      'Osobę zablokujesz w menu jej ogłoszenia lub komentarza albo w rankingu.',
  },
  password: {
    set: 'Ustaw hasło',
    change: 'Zmień hasło',
    description:
      'Nadal możesz logować się kodem. Po zapisaniu wylogujemy Cię na pozostałych telefonach.',
    current: 'Obecne hasło',
    new: 'Nowe hasło',
    hint: 'Co najmniej {{min}} znaków.',
    done: 'Hasło zostało zapisane.',
  },
  signOut: {
    action: 'Wyloguj się',
    title: 'Wylogować się?',
    description: 'Nadal możesz przeglądać oferty jako gość.',
    queued_one:
      '{{count}} element czeka na wysłanie. Zostanie w telefonie i wyślemy go dopiero, gdy znów się tu zalogujesz.',
    queued_few:
      '{{count}} elementy czekają na wysłanie. Zostaną w telefonie i wyślemy je dopiero, gdy znów się tu zalogujesz.',
    queued_many:
      '{{count}} elementów czeka na wysłanie. Zostaną w telefonie i wyślemy je dopiero, gdy znów się tu zalogujesz.',
    queued_other:
      '{{count}} elementu czeka na wysłanie. Zostaną w telefonie i wyślemy je dopiero, gdy znów się tu zalogujesz.',
  },
  deleteAccount: {
    title: 'Usuń konto',
    heading: 'Tego nie można cofnąć',
    content:
      'Twoje ogłoszenia, zdjęcia, komentarze, głosy i XP od razu ukryjemy i usuniemy w ciągu 24 godzin.',
    device: 'Szkice i wszystko, co czeka na wysłanie, znikną z tego telefonu.',
    address: 'Przez 30 dni nie zalogujesz się tym adresem e-mail.',
    word: 'USUŃ',
    label: 'Wpisz {{word}}, aby potwierdzić',
    submit: 'Usuń moje konto',
    done: 'Twoje konto zostało usunięte.',
  },
  about: {
    title: 'O aplikacji',
    version: 'Wersja {{version}}',
    tagline: 'Ogłoszenia o pracę z ulicy, dodawane przez przechodniów.',
    storedHeading: 'Co przechowujemy',
    stored: {
      phone: {
        title: 'W Twoim telefonie',
        text: 'Język, filtry, wybrane miejsce, zapisane oferty, ostatnie wyszukiwania i kopię obejrzanych ofert. Po zalogowaniu także dane logowania, szkice i wszystko, co czeka na wysłanie.',
      },
      browsing: {
        title: 'Podczas przeglądania',
        text: 'Twoja lokalizacja lub wybrane miasto trafia na nasz serwer, aby znaleźć oferty w pobliżu. Jeśli nie masz konta, nie zapisujemy tych danych.',
      },
      account: {
        title: 'Gdy masz konto',
        text: 'Adres e-mail, nazwę, język, strefę czasową, ustawienia powiadomień, losowy identyfikator instalacji i Twoją okolicę z dokładnością do ok. 1 km. Także Twoje ogłoszenia, głosy, komentarze, XP, powiadomienia, zgłoszenia, blokady i wnioski. Hasło przechowujemy tylko w zakodowanej postaci. Przez krótki czas mamy też tekst odczytany z Twoich zdjęć oraz zakodowany adres IP, aby ograniczać próby logowania.',
      },
      public: {
        title: 'Co widzą inni',
        text: 'Twoją nazwę, rangę, XP i komentarze oraz ogłoszenia ze zdjęciem i miejscem. Zdjęcia zapisujemy bez danych aparatu. Inni użytkownicy nigdy nie widzą Twojego adresu e-mail, okolicy ani potwierdzeń z wniosków.',
      },
      crashes: {
        title: 'W razie awarii aplikacji',
        text: 'Raport techniczny może trafić do usługi Bugsnag, bez Twojej nazwy, adresu e-mail i lokalizacji.',
      },
      deletion: {
        title: 'Po usunięciu konta',
        text: 'Wszystko usuwamy w ciągu 24 godzin. Zakodowany adres e-mail zostaje na 30 dni, aby nie dało się nim zalogować.',
      },
    },
    creditsHeading: 'Źródła',
    credit: {
      map: 'Mapa',
      cities: 'Miasta',
      fonts: 'Czcionki',
      icons: 'Ikony',
      textRecognition: 'Odczytywanie ogłoszeń',
      photoCheck: 'Sprawdzanie zdjęć',
    },
  },
} satisfies PolishTranslation<typeof en>;
