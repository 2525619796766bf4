import type en from '../en/onboarding';
import type {Translation} from '../types';

export default {
  language: 'Nyelv',
  next: 'Tovább',
  skip: 'Kihagyom',
  start: 'Kezdjük',
  progress: '{{current}}. lépés, összesen {{total}}',
  slides: {
    find: {
      title: 'Állások, amelyek sosem kerülnek fel a netre',
      description:
        'Nézd meg a környékbeli kirakatok álláshirdetéseit, amelyeket a járókelők vettek észre.',
    },
    share: {
      title: 'Láttál egy hirdetést? Fotózd le',
      description:
        'A szöveget és a telefonszámot mi beolvassuk, a közeli álláskeresők pedig másodperceken belül látják.',
    },
    confirm: {
      title: 'Tudd meg, mi aktuális még',
      description:
        'A környékbeliek jelzik, melyik állás szabad még, és mennyit fizet. Segíts te is, és gyűjts pontokat.',
    },
  },
  location: {
    title: 'Találd meg a legközelebbi állásokat',
    description:
      'A Vitrina a helyzeted alapján keres közeli hirdetéseket, de csak amíg nyitva van. Mások nem látják, hol vagy.',
    use: 'Jelenlegi helyzetem',
    follows: 'Mindig ott keres, ahol éppen vagy',
    chooseCity: 'Inkább várost választok',
    denied:
      'A Vitrina nem fér hozzá a helyzetedhez. Választhatsz helyette várost.',
    noFix:
      'Nem találjuk a helyzetedet. Kapcsold be a helymeghatározást, vagy válassz várost.',
  },
  city: {
    title: 'Hol keresel munkát?',
    description:
      'A városközpont körüli állásokat mutatjuk. Ezt bármikor átállíthatod.',
    search: 'Város keresése',
    emptyTitle: 'Nincs ilyen nevű város',
    emptyDescription:
      'Ellenőrizd a nevet, vagy keress egy közeli nagyobb települést.',
  },
} satisfies Translation<typeof en>;
