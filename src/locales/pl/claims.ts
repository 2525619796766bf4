import type en from '../en/claims';
import type {PolishTranslation} from '../types';

export default {
  form: {
    title: 'Przejmij ogłoszenie',
    description:
      'To Twoja firma? Gdy moderator przyjmie wniosek, oznaczymy ogłoszenie jako zweryfikowane i tylko Ty zmienisz jego treść.',
    businessName: 'Nazwa firmy',
    role: 'Twoje stanowisko',
    rolePlaceholder: 'Właściciel, kierowniczka…',
    proof: 'Jak to potwierdzisz?',
    proofType: {email: 'Firmowy e-mail', photo: 'Zdjęcie'},
    email: 'Firmowy adres e-mail',
    emailHint:
      'Wyślemy na niego kod. Jeśli masz Gmaila lub inny darmowy adres, wyślij zdjęcie.',
    photoHint:
      'Twoje zdjęcie w lokalu. Zobaczą je tylko moderatorzy, a po decyzji je usuniemy.',
    photoRequired: 'Dodaj swoje zdjęcie w lokalu.',
    photoPreview: 'Twoje zdjęcie potwierdzające',
    takePhoto: 'Zrób zdjęcie',
    pickPhoto: 'Wybierz z galerii',
    cameraUnavailable: 'Aparat się nie uruchomił. Wybierz zdjęcie z galerii.',
    submit: 'Wyślij wniosek',
    sent: 'Wniosek wysłany. Powiadomimy Cię o decyzji.',
  },
  title: 'Moje wnioski',
  empty: {
    title: 'Nie masz jeszcze wniosków',
    description:
      'Któreś ogłoszenie jest Twoje? Otwórz je i wybierz z menu „Przejmij ogłoszenie”, aby je zweryfikować.',
    action: 'Znajdź ogłoszenie',
  },
  state: {Pending: 'Oczekuje', Approved: 'Przyjęty', Rejected: 'Odrzucony'},
  explanation: {
    Pending: 'Moderator sprawdza Twój wniosek.',
    Rejected: 'Moderator nie mógł przyjąć tego wniosku.',
  },
  noticeRemoved: 'To ogłoszenie nie jest już dostępne',
  editContacts: 'Edytuj kontakt',
  markFilled: {
    action: 'Oznacz jako obsadzone',
    title: 'Stanowisko jest obsadzone?',
    description:
      'Ogłoszenie zniknie z listy i z mapy, a jego status zmieni się na „Obsadzone”. Tego nie można cofnąć.',
    confirm: 'Tak, obsadzone',
    done: 'Stanowisko oznaczono jako obsadzone.',
  },
} satisfies PolishTranslation<typeof en>;
