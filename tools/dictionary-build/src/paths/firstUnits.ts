/**
 * A beginner's first kanji are grouped by topic, since 一二三 belong together however their radicals
 * sort. Simple shapes still come first, and no kanji is in an earlier unit than its parts.
 */
type Sections = Record<string, [title: string, kanji: string][]>;

export const FIRST_UNITS: Record<string, Sections | undefined> = {
  'jlpt-n5': {
    'First strokes': [
      ['Straight lines', '一二三十'],
      ['People and sizes', '人入大小中'],
      ['Four to nine', '四五六七八九'],
      ['Up, down, left, right', '上下左右'],
    ],
    'The world around': [
      ['Days of the week', '日月火水木金土'],
      ['Land and sky', '山川天白気雨'],
      ['Counting money', '百千万円'],
      ['Family and friends', '父母子男女友'],
    ],
    'Daily life': [
      ['At school', '先生学校名本'],
      ['Telling the time', '今分午半年毎'],
      ['Coming and going', '出外行休来車'],
      ['On the map', '東西南北国'],
      ['Time and space', '長前後時高間'],
      ['Everyday verbs', '見食書聞'],
      ['Talking and reading', '何話電語読'],
    ],
  },
  'school-1': {
    'First strokes': [
      ['Straight lines', '一二三十'],
      ['People and sizes', '人大小子女'],
      ['The body', '力口手目耳足'],
      ['Four to nine', '四五六七八九'],
      ['Which way', '上下中左右'],
    ],
    'The world around': [
      ['Days of the week', '日月火水木金土'],
      ['The land', '山川田石林森'],
      ['The sky', '夕天気早雨空'],
      ['Jewels and colours', '王玉白赤青'],
      ['Counting money', '百千円'],
      ['Animals and plants', '犬虫竹貝花草'],
    ],
    'Daily life': [
      ['Coming and going', '入出立休見車'],
      ['Around town', '糸男町村音'],
      ['Reading and writing', '文正本字名'],
      ['At school', '先生学校年'],
    ],
  },
};
