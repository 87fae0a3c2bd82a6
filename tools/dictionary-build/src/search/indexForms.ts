import { formKey, packFurigana, ROLES, rootNumber } from '@fudemichi/dictionary';
import { hasKatakana, type AlignFurigana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst, indexBy } from '../lists';
import type { RankedWord } from '../words/ranking';
import { furiganaOf } from '../words/writeWords';
import { usesOf, type FormUse } from './formUses';
import { formsOf, type WordForm } from './wordForms';

interface Listing {
  form: WordForm;
  use: FormUse;
  /** Search needs it, whether or not a sentence does. */
  isSearched: boolean;
}

/** Of the words that would fill the same place in a sentence, only the cheapest can be chosen. */
function firstChoices(listings: Listing[]): Listing[] {
  const ranked = cheapestFirst(
    listings.filter(({ use }) => use.sentenceCost !== null),
    ({ form, use }) => (use.sentenceCost ?? 0) + form.cost / 1000,
  );
  const rivals = indexBy(ranked, ({ use }) => [`${use.root} ${use.role} ${hasKatakana(use.text)}`]);
  return [...rivals.values()].map(([cheapest]) => cheapest);
}

function* formRows(
  byKey: Map<string, Listing[]>,
  variants: Map<WordForm, number>,
): Iterable<object> {
  for (const [key, listings] of byKey) {
    const chosen = listings.length > 1 ? firstChoices(listings) : listings;
    for (const [place, listing] of listings.entries()) {
      const { form, use, isSearched } = listing;
      const isChosen = chosen.includes(listing);
      if (!isSearched && !isChosen) continue;
      yield {
        key,
        place,
        word: form.word.number,
        variant: variants.get(form) ?? 0,
        sense: form.word.senses.indexOf(use.sense),
        root: use.root ? rootNumber(use.root) : 0,
        role: ROLES.indexOf(use.role),
        katakana: hasKatakana(use.text),
        cost: form.cost,
        sentence_cost: isChosen ? use.sentenceCost : null,
      };
    }
  }
}

export function indexForms(
  connection: Connection,
  words: readonly RankedWord[],
  align: AlignFurigana,
): void {
  const forms = words.flatMap(formsOf);
  const variants = new Map(
    forms
      .filter(({ word, text, reading }) => text !== word.text || reading !== word.reading)
      .map((form, index) => [form, index + 1]),
  );
  const listings = forms.flatMap(form =>
    usesOf(form).map((use, index) => ({ form, use, isSearched: index === 0 || Boolean(use.root) })),
  );
  const byKey = indexBy(listings, ({ use }) => [formKey(use.text)]);

  insertRows(connection, 'word_forms', formRows(byKey, variants));
  insertRows(
    connection,
    'word_variants',
    [...variants].map(([{ text, reading }, number]) => ({
      number,
      text,
      reading,
      furigana: packFurigana(furiganaOf({ text, reading }, align)),
    })),
  );
  insertRows(
    connection,
    'word_sequences',
    wordsSharingAKey(byKey)
      .filter(word => word.sequence)
      .map(({ number, sequence }) => ({ word: number, sequence })),
  );
}

function wordsSharingAKey(byKey: Map<string, Listing[]>): RankedWord[] {
  const groups = [...byKey.values()].map(listings => listings.map(({ form }) => form.word));
  return [...new Set(groups.filter(group => group.some(word => word !== group[0])).flat())];
}
