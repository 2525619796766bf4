import type {ConceptTable} from './conceptTable.js';

/** Workplaces and activities, which imply a category but name no job. */
export const FIELDS_OF_WORK: ConceptTable = {
  retail: [
    {
      en: 'shop, shops, store, stores, retail, supermarket*, boutique*',
      hu: `bolt*, üzlet, üzletb*, üzletünk*, áruház*, élelmiszerbolt*,
        dohánybolt*`,
      pl: 'sklep*, supermarket*, butik*',
    },
  ],
  hospitality: [
    {
      en: 'restaurant*, bistro*, diner',
      hu: 'étterem*, étterm*, vendéglő*, vendéglát*',
      pl: 'restauracj*, gastronomi*',
    },
    {
      en: 'cafe, cafes, coffee shop*',
      hu: 'kávézó*, cukrászd*',
      pl: 'kawiarni*, cukierni, cukiernia',
    },
    {
      en: 'bar, bars, pub, pubs',
      hu: 'kocsm*, söröző*, bárba',
      pl: 'baru, pubu',
    },
    {
      en: 'hotel*, hostel*, guesthouse*',
      hu: 'szállod*, panzió*',
      pl: 'pensjonat*',
    },
  ],
  kitchen: [
    {
      en: 'kitchen*, catering, canteen*',
      hu: 'konyh*',
      pl: 'kuchni*, kuchenn*, stołówk*',
    },
    {
      en: 'bakery, bakeries',
      hu: 'pékség*, sütőipar*, sütöd*',
      pl: 'piekarni*',
    },
    {
      en: 'pizzeria*',
      hu: 'pizzéri*',
      pl: 'pizzeri*',
    },
  ],
  cleaning: [
    {
      en: 'cleaning, housekeeping',
      hu: 'takarítás*',
      pl: 'sprzątani*',
    },
    {
      en: 'laundry, launderette*',
      hu: 'mosod*',
      pl: 'pralni*',
    },
  ],
  warehouse: [
    {
      en: 'warehouse*, logistics',
      hu: 'raktár*, logisztik*',
      pl: 'magazyn*, logistyk*',
    },
    {
      en: 'factory, factories, production line',
      hu: 'gyár, gyárba*, gyártósor*',
      pl: 'fabryk*, produkcj*',
    },
  ],
  driving: [
    {
      en: 'delivery, deliveries, driving',
      hu: 'kiszállítás*, fuvaroz*',
      pl: 'dostaw, dostawy, dowóz, dowozu, rozwoż*',
    },
  ],
  office: [
    {
      en: 'office, offices',
      hu: 'iroda*',
      pl: 'biuro, biura, biurze, biurow*',
    },
  ],
  care: [
    {
      en: 'care home*, home care, nursing home*, elderly',
      hu: 'idősotthon*, idősgondozás*, ápolás*',
      pl: 'opiek*, dom* senior*',
    },
    {
      en: 'childcare, nursery, daycare, kindergarten*',
      hu: 'óvod*, bölcsőd*',
      pl: 'przedszkol*, żłob*',
    },
  ],
  trades: [
    {
      en: 'construction, building site*, renovation*',
      hu: 'építkezés*, építőipar*, felújítás*',
      pl: 'budow*, remont*',
    },
    {
      en: 'workshop*, garage*',
      hu: 'műhely*, autószerviz*',
      pl: 'warsztat*',
    },
  ],
  other: [
    {
      en: 'hair salon*, beauty salon*, barbershop*',
      hu: 'fodrászat*, szépségszalon*',
      pl: 'salon* fryzjersk*, salon* kosmetyczn*, salon* urody',
    },
  ],
};
