import type en from '../en/notifications';
import type {Translation} from '../types';

export default {
  title: 'Értesítések',
  bellUnread: 'Értesítések, {{count}} olvasatlan',
  unread: 'Olvasatlan',
  unreadCount: '{{count}} olvasatlan',
  markAllRead: 'Mind olvasott',
  channelName: 'Állások és válaszok',
  empty: {
    title: 'Még nincs újdonság',
    description:
      'Itt látod majd a környéked új állásait és a hirdetéseidre érkező válaszokat.',
    action: 'Környék beállítása',
  },
  kind: {
    nearbyNotice: 'Új állás a közeledben',
    comment: '{{name}} hozzászólt',
    noticeApproved: 'Megjelent a hirdetésed',
    noticeRejected: 'A hirdetésed nem jelent meg',
    noticeFlagged: 'A hirdetésedet moderátor ellenőrzi',
    noticeHidden: 'A hirdetésedet a vizsgálat idejére elrejtettük',
    claimApproved: 'Jóváhagytuk az igénylésedet',
    claimRejected: 'Elutasítottuk az igénylésedet',
  },
  push: {
    pushNearby: 'Jelzés a közeli állásokról',
    pushReplies: 'Jelzés a válaszokról',
    granted: 'Naponta legfeljebb 5 jelzés, amíg a Vitrina nyitva van.',
    requestable: 'Bekapcsoláskor a telefonod engedélyt kér.',
    blocked:
      'A jelzések ki vannak kapcsolva a telefon beállításaiban. Az appban így is mindent megkapsz.',
  },
  settings: {
    title: 'Értesítési beállítások',
    radius: 'Értesítési körzet',
    home: 'A környéked',
    homeHint:
      'Innen mérjük a körzetet. Csak kb. 1 km-es pontossággal tároljuk, és senkinek nem mutatjuk meg.',
    homeUnset: 'Nincs megadva',
    homeUnnamed: 'A választott hely',
    useLocation: 'A mostani helyzetem',
    chooseCity: 'Város választása',
    homeSaved: 'Elmentettük a környékedet.',
    noPosition:
      'Nem találjuk, hol vagy. Próbáld újra a szabadban, vagy válassz várost.',
  },
} satisfies Translation<typeof en>;
