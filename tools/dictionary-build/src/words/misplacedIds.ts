/**
 * The snapshot took its ids and word lists from an older edition, by spelling and reading. Where two
 * entries share those, the rarer one often got them: アルバイト "albite", and not "part-time job".
 * The entry that lost out has no id, but is marked as common. JMdict itself has no such entries.
 */
import { indexBy } from '../lists';
import type { Entry, Form } from '../sources/jmdict';

const COMMON_MARK = 'spec1';

/** Here the entry with the id is an everyday word too: ライター is a lighter as well as a writer. */
const RIGHTLY_PLACED =
  `オール キャッシュ キャリア クラブ コード コーン サンデー シート ダイヤ ピース
  ピン フード ベスト ホーム ホール ポーチ モード ライター レバー ロード ロス 才`.split(/\s+/);

const formsOf = (entry: Entry): Form[] => [...entry.spellings, ...entry.readings];
const isMarked = (form: Form): boolean => form.priorities.includes(COMMON_MARK);

/** Hands each such id back, with its word lists. The entries are changed in place. */
export function mendMisplacedIds(entries: readonly Entry[]): void {
  const listedUnder = indexBy(entries, entry =>
    formsOf(entry).flatMap(form =>
      form.priorities.length > 0 && !isMarked(form) ? form.text : [],
    ),
  );

  for (const entry of entries.filter(each => each.sequence === null)) {
    const [form] = formsOf(entry);
    if (!isMarked(form) || RIGHTLY_PLACED.includes(form.text)) continue;
    const holder = listedUnder.get(form.text)?.find(other => areWrittenAlike(other, entry));
    if (holder) handOver(holder, entry);
  }
}

function areWrittenAlike(holder: Entry, entry: Entry): boolean {
  return (
    holder.spellings.length > 0 === entry.spellings.length > 0 &&
    holder.readings.some(reading => reading.text === entry.readings[0].text)
  );
}

function handOver(holder: Entry, entry: Entry): void {
  [entry.sequence, holder.sequence] = [holder.sequence, null];
  for (const held of formsOf(holder)) {
    const form = formsOf(entry).find(each => each.text === held.text);
    if (!form) continue;
    form.priorities = [...form.priorities, ...held.priorities];
    held.priorities = [];
  }
}
