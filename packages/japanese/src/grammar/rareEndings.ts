import type { Ending, EndingTable } from './stages';
import { godan } from './verbStems';

/** 書けば is 書きゃ in quick speech. */
const casualIf = (kana: string): Ending => [`${kana}ゃ`, 'end', 'casual if'];

const rough = (kana: string): Ending => [kana, 'end', 'rough'];

function suru([sa, shi, su, se]: string): Ending[] {
  return [
    casualIf(`${su}り`),
    [`${su}ん`, 'slurred-ru'],
    [`${su}まい`, 'end', 'will not'],
    [`${shi}まい`, 'end', 'will not'],
    [sa, 'godan-su', 'short causative'],
    [`${se}られ`, 'ichidan', 'literary passive'],
    [`${se}えへん`, 'end', 'Kansai negative'],
  ];
}

function kuru(ku: string, ko: string): Ending[] {
  return [
    casualIf(`${ku}り`),
    [`${ku}ん`, 'slurred-ru'],
    [`${ko}れ`, 'ichidan', 'casual potential'],
    [`${ko}さ`, 'godan-su', 'short causative'],
    [`${ko}まい`, 'end', 'will not'],
  ];
}

/**
 * Slang, literary forms, pre-war spelling and Kansai speech. Many look like the start of the next
 * word (見|れ, 書く|な), so a sentence is split with them only when nothing else fits.
 */
export const RARE_ENDINGS: EndingTable = {
  ichidan: [...kuru('', ''), ['よ', 'end', 'command']],
  'godan-u': [
    ['や', 'end', 'casual if'],
    casualIf('い'),
    ['う', 'ta-stem', 'Kansai'],
    ['', 'godan-fu', 'old spelling'],
  ],
  'godan-fu': godan('はひふへほ', ['つ', 'ta-stem']),
  'godan-ku': [casualIf('き')],
  'godan-gu': [casualIf('ぎ')],
  'godan-su': [casualIf('し')],
  'godan-tsu': [casualIf('ち')],
  'godan-nu': [casualIf('に')],
  'godan-bu': [casualIf('び')],
  'godan-mu': [casualIf('み')],
  'godan-ru': [
    casualIf('り'),
    ['ん', 'slurred-ru'],
    ['んな', 'i-adjective', 'casual negative'],
    ['んなさい', 'end', 'gentle command'],
  ],
  iku: [casualIf('き')],
  suru: [...suru('さしすせ'), ['いた', 'godan-su', 'humble'], ['致', 'godan-su', 'humble']],
  'suru-in-kanji': suru('為為為為'),
  aisuru: suru('さしすせ'),
  zuru: [casualIf('ずり'), ['ぜ', 'ichidan']],
  kuru: kuru('く', 'こ'),
  'kuru-in-kanji': kuru('', ''),
  dictionary: [['な', 'end', 'negative command']],
  'slurred-ru': [
    ['な', 'end', 'negative command'],
    ['の', 'end', 'casual question'],
  ],
  'masu-stem': [
    ['な', 'end', 'casual command'],
    ['たまえ', 'end', 'gentle command'],
    ['やが', 'godan-ru', 'rude'],
    ['やし', 'ichidan', 'emphatic'],
    ['得', 'ichidan', 'possible'],
    ['え', 'ichidan', 'possible'],
    ['うる', 'end', 'possible'],
    ['さう', 'end', 'seems'],
    ['は', 'godan-ru', 'Kansai respectful'],
    ['ひん', 'end', 'Kansai negative'],
  ],
  masu: [
    ['すれば', 'end', 'if'],
    ['すまい', 'end', 'will not'],
    ['したり', 'end', 'among other things'],
    ['したらば', 'end', 'when'],
    ['へん', 'end', 'Kansai negative'],
  ],
  'nai-stem': [
    ['ねえ', 'end', 'rough negative'],
    ['ねぇ', 'end', 'rough negative'],
    ['ねー', 'end', 'rough negative'],
    ['ないど', 'godan-ku', 'leave undone'],
    ['やう', 'end', 'old volitional'],
  ],
  'zu-stem': [
    ['んかった', 'end', 'casual past negative'],
    ['んで', 'end', 'without doing'],
    ['にゃ', 'end', 'unless'],
    ['む', 'end', 'literary volitional'],
    ['う', 'end', 'old volitional'],
    ['んばかり', 'end', 'as if about to'],
    ['んと', 'suru', 'about to'],
    ['しめ', 'ichidan', 'literary causative'],
    ['へん', 'end', 'Kansai negative'],
    ['へんかった', 'end', 'Kansai past negative'],
  ],
  'ta-stem': [
    ['と', 'godan-ru', 'progressive'],
    ['たらば', 'end', 'when'],
    ['たろう', 'end', 'probably did'],
  ],
  'da-stem': [
    ['ど', 'godan-ru', 'progressive'],
    ['だらば', 'end', 'when'],
    ['だろう', 'end', 'probably did'],
  ],
  te: [['', 'iku', 'going on']],
  volitional: [
    ['っか', 'end', 'shall we'],
    ['', 'end', 'volitional'],
  ],
  'i-adjective': [
    casualIf('けり'),
    casualIf('き'),
    ['かろう', 'end', 'probably'],
    ['さそう', 'end', 'seems'],
    ['げ', 'end', 'seems'],
    ['くって', 'end', 'te-form'],
    ['き', 'end', 'literary'],
    ['からず', 'end', 'literary negative'],
    ['からぬ', 'end', 'literary negative'],
    ['っ', 'end', 'exclamation'],
    ['う', 'kansai-adverb', 'Kansai'],
    ['ゅう', 'kansai-adverb', 'Kansai'],
    rough('ぇ'),
  ],
  'kansai-adverb': [
    ['', 'end', 'adverb'],
    ['て', 'end', 'te-form'],
    ['な', 'i-adjective', 'negative'],
  ],
  'rough-adjective': [...'えぇいぃー'].map(rough),
};
