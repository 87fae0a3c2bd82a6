export type ColumnRole = 'word' | 'reading' | 'aside' | 'chinese';

/** The first match decides, so "Vocabulary-English" is an aside and "Word Reading" a reading. */
const NAMES: [ColumnRole, RegExp][] = [
  ['chinese', /hanzi|chinese|simplified|traditional|^(中文|中国語)$/i],
  [
    'aside',
    /meaning|definition|gloss|english|translation|keyword|note|comment|example|tag|audio|lesson|speech|type|class|level|category|释义|意思|翻译|例句|词性|^(意味|英語|英訳|訳|例文|品詞|備考|メモ|課|番号)$/i,
  ],
  [
    'reading',
    /reading|kana|hiragana|furigana|yomi|^(読み方?|よみ(かた)?|かな|仮名|ひらがな|ふりがな|フリガナ)$/i,
  ],
  [
    'word',
    /word|vocab|expression|term|kanji|character|japanese|item|^(単語|語彙|語句|言葉|表現|表記|漢字|日本語|单词|日语|日文)$/i,
  ],
];

/** What a field's name, or a column's heading, says that it holds. */
export function roleOf(name = ''): ColumnRole | undefined {
  return NAMES.find(([, pattern]) => pattern.test(name.trim()))?.[0];
}
