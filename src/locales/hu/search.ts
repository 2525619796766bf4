import type en from '../en/search';
import type {Translation} from '../types';

export default {
  clearText: 'Keresés törlése',
  recent: 'Korábbi keresések',
  removeRecent: '„{{search}}” eltávolítása',
  introTitle: 'Milyen munkát keresel?',
  introDescription:
    'Írj be egy munkakört vagy üzletnevet. A „pincér” szóra angol és lengyel hirdetéseket is találsz.',
  emptyTitle: 'Nincs találat',
  emptyDescription: 'Próbálj másik szót, vagy keress nagyobb körben.',
} satisfies Translation<typeof en>;
