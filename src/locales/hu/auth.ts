import type en from '../en/auth';
import type {Translation} from '../types';

export default {
  email: {
    title: 'Lépj be vagy csatlakozz',
    description: 'E-mailben küldünk egy hatjegyű kódot. Jelszó nem kell.',
    label: 'E-mail-cím',
    submit: 'Kérem a kódot',
    usePassword: 'Inkább jelszóval lépek be',
  },
  code: {
    title: 'Nézd meg a leveleidet',
    description: 'Ide küldtük a kódot: {{email}}. 10 percig érvényes.',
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
    description: 'Lépj be a Beállításokban megadott jelszavaddal.',
    label: 'Jelszó',
    show: 'Jelszó megjelenítése',
    hide: 'Jelszó elrejtése',
    forgot: 'Elfelejtetted? Kérj kódot',
  },
  name: {
    title: 'Hogy szólíthatunk?',
    description:
      'Ez a név jelenik meg a hirdetéseidnél, a hozzászólásaidnál és a ranglistán.',
    label: 'Megjelenő név',
    hint: '{{min}}–{{max}} karakter. Becenév is lehet.',
    submit: 'Tovább',
  },
} satisfies Translation<typeof en>;
