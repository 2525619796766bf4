import type en from '../en/leaderboard';
import type {Translation} from '../types';

export default {
  period: {weekly: 'Heti', allTime: 'Összesített'},
  you: 'Te',
  blockedUser: 'Letiltva',
  entry: '{{position}}. hely: {{name}}, {{xp}}',
  unranked:
    'Fotózz le vagy erősíts meg egy hirdetést, és felkerülsz a listára.',
  report: 'Felhasználó jelentése',
  block: 'Felhasználó letiltása',
  empty: {
    weekly: 'Ezen a héten még senkinek nincs pontja',
    allTime: 'Még senkinek nincs pontja',
    description: 'Ossz meg egy hirdetést, és tiéd a dobogó teteje.',
  },
  guest: {
    title: 'Ki találja a legtöbb állást?',
    description:
      'Jelentkezz be, gyűjts XP-t minden megosztott vagy megerősített hirdetéssel, és kerülj fel a heti ranglistára.',
  },
} satisfies Translation<typeof en>;
