/** Entries of the word lists that have an everyday meaning, so never count. */
export const HARMLESS_ENTRIES = [
  // English: names, trades, food, colours and equal-opportunity wording.
  'bareback, big black, butt, cock, cocks, cornhole, cum, cumming, dick',
  'domination, escort, fecal, fingering, girl on, hard core, hardcore, hooker',
  'how to kill, huge fat, jelly donut, kinky, lolita, nipple, nipples, nude',
  'panties, panty, pegging, playboy, s&m, scat, scissoring, sex, sexual',
  'sexuality, sexually, sexy, shrimping, skeet, snatch, snowballing, spunk',
  'strap on, suck, sucks, tainted love, taste my, tied up, tight white',
  'tongue in a, twinkie, undressing, vibrator, xx, xxx, dog style, semen',
  // English entries that are Hungarian or Polish words, names or abbreviations.
  'bbw, guro, mong, negro, nutten, paki, shota, tit, fag',
  // Hungarian: cattle, beef, purse, Boer, franc, dormouse and cheek.
  'marha, marhák, marhákat, marhát, barom, barmok, barmokat, barmot',
  'buksza, bukszák, bukszákat, bukszát, búr, búrok, franc, francok, francokat',
  'francot, pele, pelék, pofa, pofákat, pofát, megdöglik, fing, kúr',
  // Polish: to blow, egg, to season, trifles, female dog and mess.
  'dmuchać, jajco, jajko, pieprzyć, duperele, suka, syf, rzygać',
].flatMap(line => line.split(', '));

/** Spellings of an entry without accents that are harmless words: srác, Pócs. */
export const HARMLESS_UNACCENTED_SPELLINGS = ['srac', 'pocs'];

/** Phrases that make an otherwise offensive word harmless. */
export const HARMLESS_PHRASES = [
  'pina colada',
  'spic and span',
  'spic n span',
  'maine coon',
  'ass manager',
  'rape seed',
  'oilseed rape',
];
