export const CREDITS = [
  {
    title: 'JMdict, EDICT and KANJIDIC2',
    detail:
      'Words and kanji. The property of the Electronic Dictionary Research and Development Group, and used under its licence: CC BY-SA 4.0.',
    url: 'https://www.edrdg.org/edrdg/licence.html',
  },
  {
    title: 'FreeDict',
    detail: 'Word priorities and cross-references. CC BY-SA 3.0.',
    url: 'https://freedict.org',
  },
  {
    title: 'KanjiVG',
    detail: 'Strokes and components. © Ulrich Apel, CC BY-SA 3.0.',
    url: 'https://kanjivg.tagaini.net',
  },
  {
    title: 'Tatoeba',
    detail: 'Example sentences, by its contributors. CC BY 2.0 FR.',
    url: 'https://tatoeba.org',
  },
  {
    title: 'JLPT lists',
    detail: 'Unofficial kanji levels, by Jonathan Waller. CC BY.',
    url: 'https://www.tanos.co.uk/jlpt/',
  },
  {
    title: 'UniDic',
    detail: 'Pitch accent. © The UniDic Consortium, BSD licence.',
    url: 'https://clrd.ninjal.ac.jp/unidic/',
  },
  {
    title: 'NAIST Japanese Dictionary',
    detail:
      'Pitch accent. © Nara Institute of Science and Technology and Nagoya Institute of Technology, BSD licence.',
    url: 'https://open-jtalk.sourceforge.net',
  },
  {
    title: 'Pretendard JP',
    detail: 'The typeface. © Kil Hyung-jin, SIL Open Font License 1.1.',
    url: 'https://github.com/orioncactus/pretendard',
  },
  {
    title: 'Lucide',
    detail: 'The icons. © Lucide contributors, ISC licence.',
    url: 'https://lucide.dev/license',
  },
];
