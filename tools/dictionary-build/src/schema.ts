/** Lists are JSON, except that a list of characters is plain text. */
export const SCHEMA = `
  -- Kana come first, then kanji, common first.
  CREATE TABLE characters (
    number INTEGER PRIMARY KEY,
    literal TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    meanings TEXT NOT NULL,
    on_readings TEXT NOT NULL,
    kun_readings TEXT NOT NULL,
    romaji TEXT,
    look_alikes TEXT NOT NULL,
    stroke_count INTEGER NOT NULL,
    jlpt INTEGER,
    grade INTEGER,
    radical INTEGER,
    strokes TEXT NOT NULL,
    number_positions TEXT NOT NULL,
    summary TEXT
  );
  CREATE TABLE character_words (
    literal TEXT PRIMARY KEY,
    prompt INTEGER,
    prompt_text TEXT, -- The word spelt with this kanji, which need not be its main form.
    prompt_furigana TEXT,
    examples TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE radicals (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    literal TEXT NOT NULL,
    meaning TEXT NOT NULL,
    strokes TEXT NOT NULL,
    kanji TEXT NOT NULL
  );
  CREATE TABLE components (
    literal TEXT PRIMARY KEY,
    meaning TEXT,
    browsable INTEGER NOT NULL,
    strokes TEXT NOT NULL,
    kanji TEXT NOT NULL
  );
  CREATE TABLE kanji_parts (
    literal TEXT PRIMARY KEY,
    all_parts TEXT NOT NULL,
    main_parts TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE similar_groups (
    number INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    literals TEXT NOT NULL
  );

  -- The most everyday word is number 1. Numbers differ between editions, so only ids are stored elsewhere.
  CREATE TABLE words (
    number INTEGER PRIMARY KEY,
    id TEXT, -- Null when it is made of just the text and the reading.
    text TEXT NOT NULL,
    reading TEXT NOT NULL,
    furigana TEXT NOT NULL,
    common INTEGER NOT NULL,
    senses TEXT NOT NULL,
    spellings TEXT NOT NULL,
    readings TEXT NOT NULL,
    compounds TEXT,
    related TEXT,
    summary TEXT
  );
  CREATE TABLE word_ids (
    id TEXT PRIMARY KEY,
    word INTEGER NOT NULL
  ) WITHOUT ROWID;
  CREATE TABLE word_examples (
    word INTEGER PRIMARY KEY,
    rank INTEGER NOT NULL,
    phrases TEXT NOT NULL
  );

  -- Our own come first, then Tatoeba's checked ones, each short first.
  CREATE TABLE phrases (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL,
    translation TEXT NOT NULL,
    furigana TEXT NOT NULL,
    written_by_ai INTEGER NOT NULL,
    word_spans TEXT NOT NULL
  );

  CREATE TABLE paths (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    series TEXT NOT NULL,
    title TEXT NOT NULL
  );
  CREATE TABLE units (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    path TEXT NOT NULL,
    title TEXT NOT NULL,
    section TEXT NOT NULL,
    literals TEXT NOT NULL,
    words TEXT NOT NULL,
    phrases TEXT NOT NULL
  );
`;
