import { toHiragana } from './script';

const UNVOICED = 'かきくけこさしすせそたちつてとはひふへほはひふへほちつ';
const VOICED = 'がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽじず';
const VERB_ENDINGS = 'うくぐすつぬぶむる';
const NOUN_ENDINGS = 'いきぎしちにびみり';

/** A compound may leave the okurigana unwritten: う.ける is うけ in 受付, and と.る is とり in 取引. */
function withOkurigana(reading: string): string[] {
  const [stem, okurigana = ''] = toHiragana(reading).replace(/-/g, '').split('.');
  const sounds = [stem, ...[...okurigana].map((_, last) => stem + okurigana.slice(0, last + 1))];
  const nounEnding = okurigana && NOUN_ENDINGS[VERB_ENDINGS.indexOf(okurigana.slice(-1))];
  if (nounEnding) sounds.push(stem + okurigana.slice(0, -1) + nounEnding);
  if (/^[むぶ]$/.test(okurigana)) sounds.push(`${stem}ん`);
  return sounds;
}

/** かみ is がみ in 手紙, and ほん is ぽん in 一本. */
function withVoicing(sound: string): string[] {
  const voiced = [...VOICED].filter((_, index) => UNVOICED[index] === sound[0]);
  return [sound, ...voiced.map(kana => kana + sound.slice(1))];
}

/** がく is がっ in 学校, もん is も in 文字, and ふ is ふう in 夫婦. */
function withChangedEnd(sound: string): string[] {
  const sounds = [sound];
  if (/.[つちくきりう]$/.test(sound)) sounds.push(`${sound.slice(0, -1)}っ`);
  if (/.[つちんう]$/.test(sound)) sounds.push(sound.slice(0, -1));
  if (/^(.?[ゅょ]|[くすずふゆ])$/.test(sound)) sounds.push(`${sound}う`);
  return sounds;
}

/** Every way that a kanji with these readings can sound inside a word, in hiragana. */
export function soundsOf(readings: string[]): string[] {
  return [...new Set(readings.flatMap(withOkurigana).flatMap(withVoicing).flatMap(withChangedEnd))];
}
