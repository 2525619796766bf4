import type en from '../en/map';
import type {PolishTranslation} from '../types';

export default {
  unavailable:
    'Nie udało się otworzyć mapy. W telefonie może brakować miejsca.',
  noStreets: 'Brak planu ulic dla tej okolicy',
  miniMapLabel: 'Mapa z miejscem, w którym wisi ogłoszenie. {{status}}',
  picker: {
    placedLabel:
      'Mapa z pinezką ogłoszenia. Przeciągnij mapę, aby przesunąć pinezkę.',
    emptyLabel: 'Mapa, jeszcze bez pinezki. Przeciągnij mapę, aby ją ustawić.',
    placeHere: 'Ustaw pinezkę tutaj',
    zoomIn: 'Przybliż',
    zoomOut: 'Oddal',
    nudge: {
      north: 'Przesuń pinezkę na północ',
      south: 'Przesuń pinezkę na południe',
      east: 'Przesuń pinezkę na wschód',
      west: 'Przesuń pinezkę na zachód',
    },
  },
  label_one: 'Mapa: {{count}} oferta',
  label_few: 'Mapa: {{count}} oferty',
  label_many: 'Mapa: {{count}} ofert',
  label_other: 'Mapa: {{count}} oferty',
  filters: 'Filtry',
  activeFilters: 'Filtry, niektóre są włączone',
  searchArea: 'Szukaj w tym obszarze',
  searching: 'Szukamy ofert…',
  empty: 'Nie ma tu jeszcze żadnych ofert',
  emptyFiltered: 'Żadna oferta tutaj nie pasuje do filtrów',
  zoomOut: 'Oddal mapę',
  clearFilters: 'Wyczyść filtry',
  offline: 'Brak połączenia. Oferty mogą być nieaktualne.',
  offlineEmpty: 'Brak połączenia. Oferty pojawią się, gdy wróci internet.',
  myLocation: 'Pokaż moją lokalizację',
  locationDenied:
    'Zezwól na dostęp do lokalizacji, aby zobaczyć, gdzie jesteś.',
  locationFailed:
    'Nie udało się ustalić lokalizacji. Sprawdź, czy jest włączona.',
  preview: {
    position: '{{position}} z {{total}} w tym miejscu',
    previous: 'Poprzednia oferta',
    next: 'Następna oferta',
  },
  list: {
    open: 'Pokaż listę ofert z mapy',
    title: 'Oferty na mapie',
    cluster_one: '{{count, number}} oferta',
    cluster_few: '{{count, number}} oferty',
    cluster_many: '{{count, number}} ofert',
    cluster_other: '{{count, number}} oferty',
    clusterHint: 'Przybliż, aby je zobaczyć',
    showMore: 'Pokaż więcej',
  },
} satisfies PolishTranslation<typeof en>;
