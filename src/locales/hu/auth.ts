import type en from '../en/auth';
import type {Translation} from '../types';

export default {
  email: {
    title: 'Jelentkezz be',
    description:
      'E-mailben küldünk egy hatjegyű kódot. Nem kell hozzá se jelszó, se regisztráció.',
    label: 'E-mail-cím',
    submit: 'Kérem a kódot',
    usePassword: 'Bejelentkezés jelszóval',
  },
  code: {
    title: 'Nézd meg a leveleidet',
    description: 'A kód 10 percig érvényes. Ide küldtük: {{email}}',
    label: 'Hatjegyű kód',
    incomplete: 'Írd be mind a hat számjegyet.',
    submit: 'Megerősítés',
    resend: 'Új kódot kérek',
    resendIn: 'Új kód {{seconds}} mp múlva kérhető',
    resent: 'Elküldtük az új kódot.',
    changeAddress: 'Másik címet adok meg',
  },
  password: {
    title: 'Üdv újra!',
    description: 'Jelentkezz be a Beállításokban megadott jelszavaddal.',
    label: 'Jelszó',
    show: 'Jelszó megjelenítése',
    hide: 'Jelszó elrejtése',
    forgot: 'Elfelejtetted? Kérj kódot',
  },
  name: {
    title: 'Hogy szólíthatunk?',
    description:
      'Ez a név jelenik meg a hirdetéseidnél, a hozzászólásaidnál és a ranglistán.',
    label: 'Megjelenített név',
    hint: '{{min}}–{{max}} karakter. Becenév is lehet.',
    submit: 'Tovább',
  },
} satisfies Translation<typeof en>;
