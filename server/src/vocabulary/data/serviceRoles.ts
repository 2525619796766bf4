import type {ConceptTable} from './conceptTable.js';

/** Jobs in shops, restaurants and hotels. */
export const SERVICE_ROLES: ConceptTable = {
  retail: [
    {
      en: `shop assistant*, sales assistant*, retail assistant*,
        store assistant*, store associate*, sales associate*,
        sales advisor*, sales staff, shop staff, salesperson, salesman,
        saleswoman, seller, sellers`,
      hu: 'eladó*, bolti eladó*, bolti kisegítő*',
      pl: 'sprzedawc*, ekspedient*, doradc* klient*, pracownik* sklepu',
    },
    {
      en: 'cashier*, checkout operator*, checkout assistant*',
      hu: 'pénztáros*, kasszás*',
      pl: 'kasjer*',
    },
    {
      en: 'shelf stacker*, stocker*, merchandiser*, replenisher*',
      hu: 'árufeltöltő*, polcfeltöltő*',
      pl: 'wykładani* towar*, merchandiser*',
    },
    {
      en: 'store manager*, shop manager*',
      hu: 'üzletvezető*, boltvezető*',
      pl: 'kierowni* sklepu',
    },
    {
      en: 'florist*',
      hu: 'virágkötő*, virágárus*',
      pl: 'floryst*, kwiaciark*, kwiaciarz*',
    },
    {
      en: 'butcher, butchers',
      hu: 'hentes*, mészáros*',
      pl: 'rzeźnik*, masarz*, wykrawacz*',
    },
    {
      en: 'pharmacist*, pharmacy assistant*',
      hu: 'gyógyszerész*, patikus*',
      pl: 'farmaceut*',
    },
    {
      en: `forecourt attendant*, petrol station attendant*,
        gas station attendant*`,
      hu: 'benzinkutas*, kútkezelő*',
      pl: 'pracownik* stacji',
    },
  ],
  hospitality: [
    {
      en: `waiter*, waitress*, waitstaff, wait staff, waiting staff, server,
        servers, front of house`,
      hu: 'felszolgáló*, pincér*',
      pl: 'kelner*',
    },
    {
      en: 'bartender*, barman, barmaid*, bar staff, bar person',
      hu: 'pultos*, csapos*, bármixer*',
      pl: 'barman*',
    },
    {
      en: 'barista*',
      hu: 'barista*, kávéfőző*',
      pl: 'barist*, bariśc*',
    },
    {
      en: 'receptionist*, front desk',
      hu: 'recepciós*',
      pl: 'recepcjonist*, recepcjoniśc*',
    },
    {
      en: 'host, hosts, hostess*',
      hu: 'hostess*, hosztesz*, vendégfogadó*',
      pl: 'hostess*',
    },
    {
      en: 'busser*, busboy*, food runner*, glass collector*',
      hu: 'leszedő*, ételkihordó*',
      pl: 'pomoc* kelner*',
    },
    {
      en: 'counter staff, counter assistant*, crew member*',
      hu: 'büfés*, éttermi dolgozó*, fagylaltos*',
      pl: 'bufetow*, pracownik* restauracji',
    },
    {
      en: 'concierge*, night porter*, hotel porter*, bellhop*',
      hu: 'londiner*, portás*',
      pl: 'portier*, konsjerż*',
    },
    {
      en: 'restaurant manager*, bar manager*',
      hu: 'étteremvezető*',
      pl: 'kierowni* restauracji, kierowni* sali',
    },
  ],
  kitchen: [
    {
      en: 'cook, cooks, chef, chefs',
      hu: 'szakács*, séf, séfet, konyhafőnök*',
      pl: 'kucharz*, kuchark*, kucharc*, kucharek, szef* kuchni',
    },
    {
      en: `kitchen porter*, kitchen assistant*, kitchen hand*, kitchen help*,
        kitchen staff, catering assistant*`,
      hu: 'konyhai kisegítő*, konyhai dolgozó*, konyhalány*, kézilány*',
      pl: 'pomoc* kuchenn*, pomoc* kuchni, pomoc* do kuchni, pomoc* kucharz*',
    },
    {
      en: 'dishwasher*, pot wash*',
      hu: 'mosogató*',
      pl: 'zmywak*, zmywacz*',
    },
    {
      en: 'baker, bakers',
      hu: 'pék, péket, pékek*, péksegéd*',
      pl: 'piekarz*',
    },
    {
      en: 'pastry chef*, confectioner*, cake decorator*',
      hu: 'cukrász, cukrászt, cukrászok*, cukrászsegéd*',
      pl: 'cukiernik*, cukiernicy',
    },
    {
      en: 'pizza chef*, pizza maker*, pizzaiolo*',
      hu: 'pizzaszakács*, pizzasütő*, pizzakészítő*',
      pl: 'pizzerman*, pizzer, pizzera',
    },
  ],
  cleaning: [
    {
      en: `cleaner*, janitor*, custodian*, cleaning staff, cleaning lady,
        cleaning operative*`,
      hu: 'takarító*',
      pl: 'sprzątacz*, sprzątając*, do sprzątania, przy sprzątaniu',
    },
    {
      en: 'housekeeper*, room attendant*, chambermaid*, maid, maids',
      hu: 'szobaasszony*, szobalány*, házvezető*, bejárónő*',
      pl: 'pokojow*, gosposi*',
    },
    {
      en: 'car washer*, car valet*, valeter*, detailer*',
      hu: 'autómosó*, autókozmetikus*',
      pl: 'pracownik* myjni, myjkow*',
    },
    {
      en: 'laundry assistant*, laundry attendant*, presser*',
      hu: 'mosodai dolgozó*, vasalónő*',
      pl: 'prasowacz*, praczk*',
    },
  ],
};
