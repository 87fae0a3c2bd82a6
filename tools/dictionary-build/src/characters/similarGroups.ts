import { isKana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';
import { cheapestFirst } from '../lists';

const LARGEST_GROUP = 6;

/** The kana that beginners mix up are few and well known, so they are listed and not worked out. */
const KANA_GROUPS = `あおめぬ ねれわ さきち はほけ るろそ いりこ たなに まもよ うらつ
  シツソン クケタ ウワフ スヌヲ コユヨロ チテナ アマム ノメ ルレ`.split(/\s+/);

/**
 * Joins the closest pairs first, so that 土 stays with 士 whatever else resembles either. A group
 * grows only while each of its kanji resembles all the others. Groups come in the order of `kanji`.
 */
export function groupLookAlikes(
  kanji: readonly string[],
  lookAlikes: ReadonlyMap<string, string>,
): string[][] {
  const listOf = (literal: string): string[] => [...(lookAlikes.get(literal) ?? '')];
  const resemble = (a: string, b: string): boolean =>
    listOf(a).includes(b) || listOf(b).includes(a);
  const mutualPairs = kanji.flatMap(a =>
    listOf(a).flatMap(b => (listOf(b).includes(a) ? [[a, b]] : [])),
  );
  const distance = ([a, b]: string[]): number => listOf(a).indexOf(b) + listOf(b).indexOf(a);

  const groupOf = new Map(kanji.map(literal => [literal, [literal]]));
  for (const pair of cheapestFirst(mutualPairs, distance)) {
    const [one, other] = pair.map(literal => groupOf.get(literal));
    if (!one || !other || one === other || one.length + other.length > LARGEST_GROUP) continue;
    if (!one.every(a => other.every(b => resemble(a, b)))) continue;
    const joined = [...one, ...other];
    for (const literal of joined) groupOf.set(literal, joined);
  }
  return [...new Set(groupOf.values())].filter(group => group.length > 1);
}

export function writeSimilarGroups(connection: Connection, kanjiGroups: readonly string[][]): void {
  const rows = [...KANA_GROUPS, ...kanjiGroups.map(group => group.join(''))].map(literals => ({
    kind: isKana(literals) ? 'kana' : 'kanji',
    literals,
  }));
  insertRows(connection, 'similar_groups', rows);
}
