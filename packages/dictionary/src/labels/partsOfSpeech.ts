const LABELS: Record<string, string | undefined> = {
  'adj-f': 'Used before a noun',
  'adj-i': 'I-adjective',
  'adj-ix': 'I-adjective',
  'adj-na': 'Na-adjective',
  'adj-no': 'No-adjective',
  'adj-pn': 'Used before a noun',
  'adj-t': 'Taru-adjective',
  adv: 'Adverb',
  'adv-to': 'Adverb with と',
  aux: 'Auxiliary',
  'aux-adj': 'Auxiliary adjective',
  'aux-v': 'Auxiliary verb',
  conj: 'Conjunction',
  cop: 'Copula',
  ctr: 'Counter',
  exp: 'Expression',
  int: 'Interjection',
  n: 'Noun',
  'n-adv': 'Noun',
  'n-pr': 'Name',
  'n-pref': 'Prefix',
  'n-suf': 'Suffix',
  'n-t': 'Noun',
  num: 'Number',
  pn: 'Pronoun',
  pref: 'Prefix',
  prt: 'Particle',
  suf: 'Suffix',
  'v-unspec': 'Verb',
  v1: 'Ichidan verb',
  'v1-s': 'Ichidan verb',
  vi: 'Intransitive',
  vk: 'Irregular verb',
  vs: 'Takes する',
  'vs-i': 'Suru verb',
  'vs-s': 'Suru verb',
  vt: 'Transitive',
  vz: 'Zuru verb',
};

/** JMdict has a code for each ending of these, such as `v5k` and `v5s`. */
const FAMILIES: [codes: RegExp, label: string][] = [
  [/^v5/, 'Godan verb'],
  [/^v([24]|[nr]$|s-c)/, 'Classical verb'],
  [/^adj-(kari|ku|nari|shiku)/, 'Classical adjective'],
];

export function partOfSpeechLabels(codes: string[]): string[] {
  const labels = codes.flatMap(
    code => LABELS[code] ?? FAMILIES.find(([family]) => family.test(code))?.[1] ?? [],
  );
  return [...new Set(labels)];
}
