/**
 * A beginner's first kanji are grouped by topic, since 一二三 belong together however their radicals
 * sort. Simple shapes still come first, and no kanji comes before one that it is built from.
 */
type Sections = Record<string, [title: string, kanji: string][]>;

export const FIRST_UNITS: Record<string, Sections | undefined> = {
  'jlpt-n5': {
    'First strokes': [
      ['Straight lines', '一二三十'],
      ['People and sizes', '人入大小中'],
      ['Four to nine', '七八九五六四'],
      ['Up, down, left, right', '上下左右'],
    ],
    'The world around': [
      ['Days of the week', '日月火水木土金'],
      ['Land and sky', '山川天白気雨'],
      ['Counting money', '千万円百'],
      ['Family and friends', '子女父友母男'],
    ],
    'Daily life': [
      ['At school', '本生先名学校'],
      ['Telling the time', '今分午半年毎'],
      ['Coming and going', '出外行休来車'],
      ['On the map', '北西東国南'],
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
      ['Four to nine', '七八九五六四'],
      ['Which way', '上下中左右'],
    ],
    'The world around': [
      ['Days of the week', '日月火水木土金'],
      ['The land', '山川田石林森'],
      ['The sky', '夕天気早雨空'],
      ['Jewels and colours', '王玉白赤青'],
      ['Counting money', '千円百'],
      ['Animals and plants', '犬虫竹貝花草'],
    ],
    'Daily life': [
      ['Coming and going', '入出立休見車'],
      ['Around town', '糸男町村音'],
      ['Reading and writing', '文正本字名'],
      ['At school', '生先年学校'],
    ],
  },
};
