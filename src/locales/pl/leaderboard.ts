import type en from '../en/leaderboard';
import type {PolishTranslation} from '../types';

export default {
  period: {weekly: 'Tygodniowy', allTime: 'Ogólny'},
  you: 'Ty',
  blockedUser: 'Nazwa ukryta',
  entry: 'Miejsce {{position}}: {{name}}, {{xp}}',
  unranked: 'Dodaj lub potwierdź ogłoszenie, aby trafić do rankingu.',
  report: 'Zgłoś tę osobę',
  block: 'Zablokuj tę osobę',
  empty: {
    weekly: 'W tym tygodniu nikt nie ma jeszcze punktów',
    allTime: 'Nikt nie ma jeszcze punktów',
    description: 'Dodaj ogłoszenie i zajmij pierwsze miejsce.',
  },
  guest: {
    title: 'Kto znajduje najwięcej ofert?',
    description:
      'Zaloguj się, zdobywaj XP za każde dodane lub potwierdzone ogłoszenie i wspinaj się w tygodniowym rankingu.',
  },
} satisfies PolishTranslation<typeof en>;
