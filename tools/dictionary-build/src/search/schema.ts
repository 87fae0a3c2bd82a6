export const SEARCH_SCHEMA = `
  -- Every spelling and reading, and the stem of each one that conjugates.
  CREATE TABLE word_forms (
    key TEXT NOT NULL,
    place INTEGER NOT NULL, -- Tells apart the rows of one key.
    word INTEGER NOT NULL,
    variant INTEGER NOT NULL,
    sense INTEGER NOT NULL,
    root INTEGER NOT NULL,
    role INTEGER NOT NULL,
    katakana INTEGER NOT NULL,
    spelled_out INTEGER NOT NULL, -- The reading of a word that is written with kanji.
    cost INTEGER NOT NULL,
    sentence_cost INTEGER, -- Null when another word would always be chosen in its place.
    PRIMARY KEY (key, place)
  ) WITHOUT ROWID;

  -- The pairs of spelling and reading that are not a word's main one.
  CREATE TABLE word_variants (
    number INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    reading TEXT NOT NULL,
    furigana TEXT NOT NULL
  );

  -- JMdict's ids, for the words that share a form with another.
  CREATE TABLE word_sequences (
    word INTEGER PRIMARY KEY,
    sequence INTEGER NOT NULL
  );

  CREATE TABLE kanji_keys (
    key TEXT PRIMARY KEY,
    literals TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE VIRTUAL TABLE word_meanings USING fts5 (
    terms, tokenize = 'porter ascii', content = '', detail = none, columnsize = 0
  );
  CREATE VIRTUAL TABLE phrase_terms USING fts5 (
    terms, tokenize = 'porter ascii', content = '', detail = none, columnsize = 0
  );
`;
