import type en from '../en/profile';
import type {Translation} from '../types';

export default {
  guest: {
    title: 'Segíts másoknak munkát találni',
    description:
      'Jelentkezz be, oszd meg az utcán látott hirdetéseket, erősítsd meg az aktuálisakat, és lépj egyre magasabb rangra. Ingyenes.',
  },
  addName: 'Add meg a neved',
  editName: 'Név szerkesztése: {{name}}',
  xp: '{{points, number}} XP',
  xpNumber: '{{points, number}}',
  xpUnit: 'XP',
  toNextRank: '{{points, number}} XP a {{rank}} rangig',
  topRank: 'Tiéd a legmagasabb rang',
  streak: {
    current: '{{count}} napos sorozat',
    none: 'Még nincs sorozatod',
    best_one: 'Rekord: {{count}} nap',
    best_other: 'Rekord: {{count}} nap',
    hint: 'Ossz meg vagy erősíts meg egy hirdetést, hogy a mai nap is számítson.',
    weekdayInitials: 'H K Sze Cs P Szo V',
    week: 'A sorozat e heti napjai: {{count}}',
  },
  rankUp: {
    title: 'Új rangot értél el!',
    description: 'Köszönjük, hogy naprakészen tartod a környék állásait.',
    close: 'Csak így tovább',
  },
  signs: {
    title: 'Hirdetéseim',
    options: 'Lehetőségek: {{title}}',
    open: 'Megnyitás',
    untitled: 'Cím nélküli hirdetés',
    unsent: {
      draft: 'Piszkozat',
      queued: 'Küldésre vár',
      stopped: 'Teendőd van vele',
    },
    empty: 'Még nincs hirdetésed',
    emptyDescription:
      'Álláshirdetést látsz egy kirakatban? Fotózd le 10 XP-ért.',
  },
  rejectionReason: {
    inappropriatePhoto: 'Úgy tűnik, a fotón nem megengedett tartalom látható.',
    offensivePhotoText: 'A fotón látható szöveg sértő szavakat tartalmaz.',
    offensiveText: 'A cím vagy a beírt szöveg sértő szavakat tartalmaz.',
    moderatorDecision: 'Egy moderátor úgy döntött, hogy nem a Vitrinára való.',
    reportUpheld: 'Jelentették, és egy moderátor eltávolította.',
  },
  deleteSign: {
    title: 'Törlöd a hirdetést?',
    description:
      'A fotót, a szavazatokat és a hozzászólásokat is töröljük, a megosztásért kapott XP-t pedig levonjuk.',
    done: 'A hirdetést töröltük.',
  },
} satisfies Translation<typeof en>;
