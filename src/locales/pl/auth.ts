import type en from '../en/auth';
import type {PolishTranslation} from '../types';

export default {
  email: {
    title: 'Zaloguj się lub dołącz',
    description:
      'Wyślemy Ci e-mailem sześciocyfrowy kod. Hasło nie jest potrzebne.',
    label: 'Adres e-mail',
    submit: 'Wyślij kod',
    usePassword: 'Zaloguj się hasłem',
  },
  code: {
    title: 'Sprawdź pocztę',
    description:
      'Wpisz kod wysłany na adres {{email}}. Jest ważny przez 10 minut.',
    label: 'Sześciocyfrowy kod',
    incomplete: 'Wpisz wszystkie sześć cyfr.',
    submit: 'Potwierdź',
    resend: 'Wyślij nowy kod',
    resendIn: 'Nowy kod za {{seconds}} s',
    resent: 'Wysłaliśmy nowy kod.',
    changeAddress: 'Użyj innego adresu',
  },
  password: {
    title: 'Witaj ponownie',
    description: 'Zaloguj się hasłem podanym w Ustawieniach.',
    label: 'Hasło',
    show: 'Pokaż hasło',
    hide: 'Ukryj hasło',
    forgot: 'Nie pamiętasz? Użyj kodu',
  },
  name: {
    title: 'Jak się do Ciebie zwracać?',
    description:
      'Inni zobaczą tę nazwę przy Twoich ogłoszeniach, komentarzach i w rankingu.',
    label: 'Nazwa wyświetlana',
    hint: 'Od {{min}} do {{max}} znaków. Może być pseudonim.',
    submit: 'Dalej',
  },
} satisfies PolishTranslation<typeof en>;
