import { isKana } from '@fudemichi/japanese';
import type { Connection } from '@fudemichi/sqlite';
import { insertRows } from '@fudemichi/sqlite/node';

const LARGEST_GROUP = 6;

/** Each character in turn gathers the look-alikes that are still free and that name it in return. */
export function groupLookAlikes(
  literals: readonly string[],
  lookAlikes: ReadonlyMap<string, string>,
): string[][] {
  const free = new Set(literals);
  const groups: string[][] = [];
  for (const literal of free) {
    const mutual = [...(lookAlikes.get(literal) ?? '')].filter(
      other =>
        free.has(other) &&
        isKana(other) === isKana(literal) &&
        lookAlikes.get(other)?.includes(literal),
    );
    if (mutual.length === 0) continue;
    const group = [literal, ...mutual].slice(0, LARGEST_GROUP);
    groups.push(group);
    for (const member of group) free.delete(member);
  }
  return groups;
}

export function writeSimilarGroups(connection: Connection, groups: readonly string[][]): void {
  const rows = groups.map(group => ({
    kind: isKana(group[0]) ? 'kana' : 'kanji',
    literals: group.join(''),
  }));
  insertRows(connection, 'similar_groups', rows);
}
