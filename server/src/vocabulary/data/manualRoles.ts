import type {ConceptTable} from './conceptTable.js';

/** Jobs in logistics, industry and construction. */
export const MANUAL_ROLES: ConceptTable = {
  warehouse: [
    {
      en: `warehouse worker*, warehouse operative*, warehouse assistant*,
        warehouse associate*, warehouse staff, storeman, storekeeper*`,
      hu: 'raktáros*, raktári dolgozó*, raktári munkás*, raktári munkatárs*',
      pl: 'magazynier*, pracownik* magazyn*',
    },
    {
      en: 'packer*, picker*',
      hu: 'csomagoló*, komissiózó*, áruösszekészítő*',
      pl: 'pakowacz*, kompletacj*',
    },
    {
      en: 'forklift*, fork lift*',
      hu: 'targonc*',
      pl: 'wózk* widłow*, wózkow*',
    },
    {
      en: 'loader, loaders, material handler*, mover, movers',
      hu: 'rakodó*, anyagmozgató*, költöztető*',
      pl: 'ładowacz*, tragarz*',
    },
    {
      en: `production worker*, production operative*, factory worker*,
        assembler*`,
      hu: 'gyári munkás*, betanított munkás*, összeszerelő*',
      pl: 'pracownik* produkc*',
    },
  ],
  driving: [
    {
      en: 'driver, drivers, chauffeur*',
      hu: 'sofőr*, gépkocsivezető*, gépjárművezető*',
      pl: 'kierowc*',
    },
    {
      en: `courier*, delivery driver*, delivery rider*, delivery person,
        rider, riders`,
      hu: 'futár*, pizzafutár*, ételfutár*, kiszállító*, kézbesítő*',
      pl: 'kurier*, dostawc*, doręczyciel*',
    },
    {
      en: 'truck driver*, lorry driver*, trucker*, hgv, lgv, cdl',
      hu: 'kamionsofőr*, kamionos*, tehergépkocsi*',
      pl: 'kierowc* ciężarów*, kierowc* tir*',
    },
    {
      en: 'taxi driver*, cab driver*',
      hu: 'taxisofőr*, taxis, taxist',
      pl: 'taksówkar*',
    },
    {
      en: 'bus driver*, coach driver*',
      hu: 'buszsofőr*, buszvezető*, autóbuszvezető*',
      pl: 'kierowc* autobus*',
    },
  ],
  trades: [
    {
      en: 'electrician*',
      hu: 'villanyszerelő*',
      pl: 'elektryk*, elektromonter*',
    },
    {
      en: 'plumber*, gas engineer*, pipefitter*',
      hu: 'vízvezetékszerelő*, vízszerelő*, gázszerelő*, fűtésszerelő*',
      pl: 'hydraulik*',
    },
    {
      en: 'carpenter*, joiner*, cabinet maker*',
      hu: 'asztalos*, ács, ácsot, ácsok*',
      pl: 'stolarz*, cieśl*',
    },
    {
      en: 'welder*',
      hu: 'hegesztő*',
      pl: 'spawacz*',
    },
    {
      en: 'mechanic, mechanics, tyre fitter*',
      hu: 'autószerelő*, gumiszerelő*, műszerész*',
      pl: 'mechanik*, wulkanizator*',
    },
    {
      en: 'painter*, decorator*',
      hu: 'festő*, szobafestő*, mázoló*, fényező*, autófényező*',
      pl: 'malarz*, lakiernik*',
    },
    {
      en: 'bricklayer*, mason, masons, plasterer*',
      hu: 'kőműves*, gipszkartonos*',
      pl: 'murarz*, tynkarz*',
    },
    {
      en: 'tiler*, floor layer*',
      hu: 'burkoló*, hidegburkoló*',
      pl: 'glazurnik*, płytkarz*, brukarz*',
    },
    {
      en: 'roofer*',
      hu: 'tetőfedő*, bádogos*',
      pl: 'dekarz*, blacharz*',
    },
    {
      en: 'labourer*, laborer*, builder, builders, construction worker*',
      hu: 'segédmunkás*, építőmunkás*',
      pl: `budowlaniec, budowlańc*, pracownik* budowlan*, pomocnik* budowlan*,
        pracownik* fizyczn*`,
    },
    {
      en: 'locksmith*, metalworker*, fabricator*',
      hu: 'lakatos*, géplakatos*, karosszérialakatos*',
      pl: 'ślusarz*, szlifierz*',
    },
    {
      en: 'machinist*, machine operator*, cnc',
      hu: 'gépkezelő*, esztergályos*, forgácsoló*',
      pl: 'operator* maszyn*, operator* kopark*, tokarz*, frezer*',
    },
    {
      en: 'fitter*, installer*, technician*',
      hu: 'szerelő*, technikus*',
      pl: 'monter*, instalator*, serwisant*',
    },
    {
      en: 'handyman, handyperson, caretaker*, maintenance worker*',
      hu: 'karbantartó*, gondnok*, ezermester*',
      pl: 'konserwator*, złot* rączk*, dozorc*',
    },
    {
      en: 'gardener*, landscaper*, groundskeeper*',
      hu: 'kertész, kertészt, kertészek*, parkgondozó*',
      pl: 'ogrodnik*',
    },
    {
      en: 'tailor, tailors, seamstress*, sewing machinist*',
      hu: 'varrónő*, szabó, szabót',
      pl: 'krawiec, krawc*, szwacz*',
    },
  ],
};
