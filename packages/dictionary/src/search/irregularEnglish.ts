/** Each group is a word and then its irregular forms. */
function baseByForm(groups: string): Map<string, string> {
  return new Map(
    groups.split(',').flatMap(group => {
      const [base, ...forms] = group.trim().split(' ');
      return forms.map(form => [form, base] as const);
    }),
  );
}

export const IRREGULAR_VERBS = baseByForm(`
  be am is are was were been, beat beaten, become became, begin began begun, bend bent,
  bite bit bitten, blow blew blown, break broke broken, bring brought, build built, burn burnt,
  buy bought, catch caught, choose chose chosen, come came, dig dug, do did done, draw drew drawn,
  dream dreamt, drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen, feed fed,
  feel felt, fight fought, find found, flee fled, fly flew flown, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given, go went gone,
  grow grew grown, hang hung, have has had, hear heard, hide hid hidden, hold held, keep kept,
  know knew known, lay laid, lead led, learn learnt, leave left, lend lent, light lit, lose lost,
  make made, mean meant, meet met, pay paid, ride rode ridden, ring rang rung, rise rose risen,
  run ran, say said, see saw seen, seek sought, sell sold, send sent, shake shook shaken,
  shine shone, shoot shot, show shown, sing sang sung, sink sank sunk, sit sat, sleep slept,
  slide slid, speak spoke spoken, spend spent, stand stood, steal stole stolen, stick stuck,
  strike struck, swear swore sworn, sweep swept, swim swam swum, take took taken, teach taught,
  tear tore torn, tell told, think thought, throw threw thrown, understand understood,
  wake woke woken, wear wore worn, weep wept, win won, write wrote written`);

export const IRREGULAR_NOUNS = baseByForm(`
  child children, foot feet, goose geese, man men, mouse mice, ox oxen, person people, tooth teeth,
  woman women`);
