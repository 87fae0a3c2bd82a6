import { FIELDS } from './fields';

const FORMS = {
  ateji: 'Kanji used for their sound',
  gikun: 'Read by meaning',
  ik: 'Irregular',
  iK: 'Irregular',
  io: 'Irregular okurigana',
  ok: 'Outdated',
  oK: 'Outdated',
  rk: 'Rare',
  rK: 'Rare',
};

const USAGE = {
  abbr: 'Abbreviation',
  arch: 'Archaic',
  chn: 'Children’s word',
  col: 'Colloquial',
  dated: 'Dated',
  derog: 'Insulting',
  euph: 'Euphemism',
  fam: 'Familiar',
  fem: 'Feminine',
  form: 'Formal or literary',
  hist: 'Historical',
  hon: 'Honorific',
  hum: 'Humble',
  id: 'Idiom',
  joc: 'Humorous',
  'm-sl': 'Manga slang',
  male: 'Masculine',
  'net-sl': 'Internet slang',
  obs: 'Obsolete',
  'on-mim': 'Sound or mimetic word',
  poet: 'Poetic',
  pol: 'Polite',
  proverb: 'Proverb',
  quote: 'Quotation',
  rare: 'Rare',
  sens: 'May offend',
  sl: 'Slang',
  uk: 'Usually in kana',
  vulg: 'Vulgar',
  X: 'Vulgar',
  yoji: 'Four-character idiom',
};

const NAMES = {
  char: 'Fictional character',
  company: 'Company',
  creat: 'Creature',
  dei: 'Deity',
  doc: 'Document',
  ev: 'Event',
  fict: 'Fiction',
  given: 'Given name',
  group: 'Group',
  leg: 'Legend',
  myth: 'Mythology',
  obj: 'Named object',
  organization: 'Organisation',
  oth: 'Name',
  person: 'Person',
  place: 'Place',
  product: 'Product',
  relig: 'Religion',
  serv: 'Service',
  ship: 'Ship',
  station: 'Station',
  surname: 'Surname',
  unclass: 'Name',
  work: 'Title of a work',
};

const DIALECTS = {
  bra: 'Brazilian Japanese',
  hob: 'Hokkaido dialect',
  ksb: 'Kansai dialect',
  ktb: 'Kanto dialect',
  kyb: 'Kyoto dialect',
  kyu: 'Kyushu dialect',
  nab: 'Nagano dialect',
  osb: 'Osaka dialect',
  rkb: 'Ryukyu dialect',
  thb: 'Tohoku dialect',
  tsb: 'Tosa dialect',
  tsug: 'Tsugaru dialect',
};

const LABELS: Record<string, string | undefined> = {
  ...FORMS,
  ...USAGE,
  ...NAMES,
  ...DIALECTS,
  ...FIELDS,
};

/** A code that a later JMdict adds is left out, since it would mean nothing to a learner. */
export function tagLabels(codes: string[]): string[] {
  return [...new Set(codes.flatMap(code => LABELS[code] ?? []))];
}

export function isNameTag(code: string): boolean {
  return code in NAMES;
}
