import type en from '../en/common';
import type {Translation} from '../types';

export default {
  back: 'Vissza',
  cancel: 'Mégse',
  close: 'Bezárás',
  save: 'Mentés',
  edit: 'Szerkesztés',
  delete: 'Törlés',
  retry: 'Újrapróbálom',
  notNow: 'Most nem',
  more: 'További lehetőségek',
  loading: 'Betöltés',
  signIn: 'Bejelentkezés',
  noConnection: 'Nincs kapcsolat',
  loadFailed: 'Nem sikerült betölteni',
  searchPlaceholder: 'Állás vagy üzlet',
  unnamedUser: 'Állásvadász',
  xpGain: '+{{points}} XP',
  tab: {
    Feed: 'Állások',
    Map: 'Térkép',
    Capture: 'Hirdetés fotózása',
    Leaderboard: 'Ranglista',
    Profile: 'Profil',
  },
  category: {
    retail: 'Kereskedelem',
    hospitality: 'Vendéglátás',
    kitchen: 'Konyha',
    cleaning: 'Takarítás',
    warehouse: 'Raktár',
    driving: 'Szállítás',
    office: 'Iroda',
    care: 'Gondozás',
    trades: 'Szakmunka',
    other: 'Egyéb',
  },
  rank: {
    Rookie: 'Újonc',
    Scout: 'Felderítő',
    Tracker: 'Nyomkereső',
    Hunter: 'Vadász',
    Master: 'Mester',
  },
  status: {
    verified: 'Hitelesített',
    confirmedToday: 'Ma megerősítve',
    open: 'Aktuálisnak tűnik',
    uncertain: 'Bizonytalan',
    Pending: 'Fotó ellenőrzése…',
    awaitingModerator: 'Moderátorra vár',
    Active: 'Aktív',
    Rejected: 'Nem jelent meg',
    Hidden: 'Vizsgálat alatt',
    Filled: 'Betöltve',
    Expired: 'Lejárt',
  },
  voteCounts: 'Szavazatok: {{open}} aktuális, {{filled}} betöltve',
  distance: {
    km: '{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} km',
    mi: '{{value, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} mf',
  },
  radius: {
    km: '{{value, number(maximumFractionDigits: 1)}} km',
    mi: '{{value, number(maximumFractionDigits: 1)}} mf',
  },
  age: {
    now: 'az imént',
    minutes: '{{count}} perce',
    hours: '{{count}} órája',
    yesterday: 'tegnap',
    days: '{{count}} napja',
  },
  discard: {
    title: 'Elveted, amit beírtál?',
    description: 'Még nem küldted el, és nem marad meg.',
    confirm: 'Elvetem',
    cancel: 'Folytatom',
  },
  permission: {
    openSettings: 'Telefon beállításai',
    camera: {
      title: 'A kamera nincs engedélyezve',
      description:
        'A fotózáshoz engedélyezd a kamerát a telefon beállításaiban. A galériából így is választhatsz fotót.',
    },
    location: {
      title: 'A helymeghatározás nincs engedélyezve',
      description:
        'Engedélyezd a telefon beállításaiban, hogy lásd a legközelebbi állásokat. Várost így is választhatsz.',
    },
    notifications: {
      title: 'Az értesítések ki vannak kapcsolva',
      description:
        'Ha felugró értesítést is kérsz, engedélyezd a telefon beállításaiban. A csengő ikonnál így is mindent megtalálsz.',
    },
  },
  crash: {
    title: 'Valami hiba történt',
    description: 'A piszkozataid és a küldésre váró elemek megmaradtak.',
    action: 'Vissza az állásokhoz',
  },
} satisfies Translation<typeof en>;
