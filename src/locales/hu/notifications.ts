import type en from '../en/notifications';
import type {Translation} from '../types';

export default {
  title: 'Értesítések',
  bellUnread: 'Értesítések, {{count}} olvasatlan',
  unread: 'Olvasatlan',
  unreadCount: '{{count}} olvasatlan',
  markAllRead: 'Olvasottnak jelölöm',
  channelName: 'Állások és válaszok',
  empty: {
    title: 'Még nincs újdonság',
    description:
      'Itt látod majd a környéked új állásait és a hirdetéseidre érkező hozzászólásokat.',
    action: 'Környék beállítása',
  },
  kind: {
    nearbyNotice: 'Új állás a közeledben',
    comment: '{{name}} hozzászólt',
    noticeApproved: 'Megjelent a hirdetésed',
    noticeRejected: 'A hirdetésed nem jelent meg',
    noticeFlagged: 'A hirdetésedet moderátor ellenőrzi',
    noticeHidden: 'A hirdetésedet a vizsgálat idejére elrejtettük',
    claimApproved: 'Jóváhagytuk az átvételi kérelmedet',
    claimRejected: 'Elutasítottuk az átvételi kérelmedet',
    other: 'Hír egy állásról',
  },
  push: {
    pushNearby: 'Értesíts a közeli állásokról',
    pushReplies: 'Értesíts a válaszokról',
    granted:
      'Naponta legfeljebb 5 felugró értesítés, amíg a Vitrina nyitva van.',
    requestable: 'Bekapcsoláskor a telefonod engedélyt kér.',
    blocked:
      'Az értesítések ki vannak kapcsolva a telefon beállításaiban. Az appban így is mindent megtalálsz.',
  },
  settings: {
    title: 'Értesítési beállítások',
    radius: 'Értesítési körzet',
    home: 'A környéked',
    homeHint:
      'Innen mérjük a körzetet. Csak kb. 1 km-es pontossággal tároljuk, és senkinek nem mutatjuk meg.',
    homeUnset: 'Nincs megadva',
    homeUnnamed: 'A választott hely',
    useLocation: 'Jelenlegi helyzetem',
    chooseCity: 'Város választása',
    homeSaved: 'Elmentettük a környékedet.',
    noPosition:
      'Nem találjuk a helyzetedet. Próbáld újra a szabadban, vagy válassz várost.',
  },
} satisfies Translation<typeof en>;
