import type {ConceptTable} from './conceptTable.js';

/** Jobs in offices, care and personal services. */
export const PROFESSIONAL_ROLES: ConceptTable = {
  office: [
    {
      en: `administrator*, admin, office assistant*,
        administrative assistant*, office manager*, office clerk*,
        data entry`,
      hu: `adminisztrátor*, irodai asszisztens*, irodavezető*, ügyintéző*,
        adatrögzítő*`,
      pl: 'pracownik* biurow*, asystent* biur*, referent*',
    },
    {
      en: 'secretary, secretaries, personal assistant*',
      hu: 'titkár*',
      pl: 'sekretark*, sekretarz*',
    },
    {
      en: 'accountant*, bookkeeper*, payroll',
      hu: 'könyvelő*, bérszámfejtő*',
      pl: 'księgow*, kadrow*',
    },
    {
      en: 'customer service, call centre, call center, telemarketer*',
      hu: 'ügyfélszolgálat*',
      pl: 'obsług* klient*, konsultant*, telemarketer*',
    },
    {
      en: 'sales rep*, sales agent*, estate agent*',
      hu: 'értékesítő*, üzletkötő*, ingatlanközvetítő*',
      pl: 'handlowiec, handlowc*, przedstawiciel* handlow*',
    },
    {
      en: 'dispatcher*',
      hu: 'diszpécser*, fuvarszervező*',
      pl: 'dyspozytor*, spedytor*',
    },
    {
      en: 'programmer*, software developer*, web developer*',
      hu: 'programozó*, informatikus*',
      pl: 'programist*, informatyk*',
    },
  ],
  care: [
    {
      en: `carer, carers, caregiver*, care assistant*, care worker*,
        support worker*, healthcare assistant*`,
      hu: 'gondozó*, idősgondozó*, betegápoló*',
      pl: 'opiekun*',
    },
    {
      en: 'nurse, nurses',
      hu: 'ápoló*, nővér*',
      pl: 'pielęgniar*',
    },
    {
      en: `nanny, nannies, babysitter*, childminder*, au pair,
        nursery assistant*`,
      hu: 'bébiszitter*, dajka*, gyermekfelügyelő*, kisgyermeknevelő*, óvónő*',
      pl: 'niani*, opiekun* do dziec*, przedszkolank*',
    },
    {
      en: 'dental assistant*, dental nurse*',
      hu: 'fogászati asszisztens*',
      pl: 'asystent* stomatolog*, higienist*',
    },
    {
      en: 'physiotherapist*, physical therapist*',
      hu: 'gyógytornász*',
      pl: 'fizjoterapeut*, rehabilitant*',
    },
  ],
  other: [
    {
      en: 'hairdresser*, hair stylist*, stylist*, barber, barbers',
      hu: 'fodrász, fodrászt, fodrászok*, borbély*',
      pl: 'fryzjer, fryzjera, fryzjerów, fryzjerk*, barbera',
    },
    {
      en: `beautician*, beauty therapist*, nail technician*, nail tech,
        manicurist*`,
      hu: 'kozmetikus*, műkörmös*, körmös*, manikűrös*, pedikűrös*',
      pl: 'kosmetyczk*, kosmetolog*, manikiurzyst*, stylist* paznokci',
    },
    {
      en: 'masseur*, masseuse*, massage therapist*',
      hu: 'masszőr*',
      pl: 'masażyst*',
    },
    {
      en: 'security guard*, security officer*, door supervisor*',
      hu: 'biztonsági őr*, vagyonőr*, éjjeliőr*',
      pl: 'ochroniarz*, pracownik* ochrony',
    },
    {
      en: 'teacher*, tutor, tutors, instructor*',
      hu: 'tanár*, oktató*, pedagógus*',
      pl: 'nauczyciel*, korepetytor*, lektor*, instruktor*',
    },
    {
      en: 'farm worker*, farmhand*, fruit picker*',
      hu: 'mezőgazdasági munkás*, szüretelő*',
      pl: 'pracownik* roln*, zbieracz*',
    },
    {
      en: 'leaflet distributor*, promoter*',
      hu: 'szórólapozó*, szórólaposztó*',
      pl: 'ulotkarz*, roznoszeni* ulotek',
    },
  ],
};
