export type ColumnRole = 'word' | 'reading' | 'aside' | 'chinese' | 'front' | 'back';

/**
 * The first match decides, so "Vocabulary-English" is an aside and "Word Reading" a reading.
 * A Japanese name is known by how it ends: 新しい単語, 英語の意味.
 */
const NAMES: [ColumnRole, RegExp][] = [
  ['chinese', /hanzi|chinese|simplified|traditional|^(中文|中国語)$/i],
  [
    'aside',
    /meaning|definition|gloss|english|translation|keyword|note|comment|example|extra|hint|source|tag|audio|lesson|speech|type|class|level|category|释义|意思|翻译|例句|词性|^(no\.|#|id|いみ|英語|(.+語|[英和])?訳|例|課|日付)$|(意味|例文|用例|説明|品詞|備考|メモ|ヒント|出典|番号|画数|部首|レベル|タグ)$/i,
  ],
  [
    'reading',
    /reading|kana|hiragana|furigana|yomi|^(よみ(かた)?|かな|ひらがな|ふりがな|フリガナ|発音)$|(読み方?|仮名)$/i,
  ],
  [
    'word',
    /word|vocab|expression|term|kanji|character|japanese|item|(単語|語彙|語句|言葉|ことば|見出し語?|新出語|表現|表記|漢字|日本語|单词|日语|日文)$/i,
  ],
  // Either side of a card may hold the word.
  ['front', /^(front|question|表面?|問題)$/i],
  ['back', /^(back|answer|裏面?|答え|解答)$/i],
];

/** The heading that our notices ask for, when a learner wants another column read. */
export function isChosenByLearner(name: string): boolean {
  return name.trim().toLowerCase() === 'word';
}

/** What a field's name, or a column's heading, says that it holds. */
export function roleOf(name = ''): ColumnRole | undefined {
  return NAMES.find(([, pattern]) => pattern.test(name.trim()))?.[0];
}
