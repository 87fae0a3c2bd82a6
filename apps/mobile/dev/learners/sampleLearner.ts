import {
  characterId,
  DAY_MS,
  HOUR_MS,
  timestamp,
  type Exposure,
  type ItemProgress,
  type LearnerRows,
  type Level,
} from '@fudemichi/study';
import { madeUpExposure, madeUpProgress } from './madeUpRows';

const WANIKANI = { tool: 'wanikani', source: 'srs_kanji', source_status: 'learning' } as const;

/** A few weeks in: some kana known, some kanji fading, and a few met elsewhere. */
export function sampleLearner(now: number): LearnerRows {
  const written = (literals: string, level: Level, strength: number): ItemProgress[] =>
    [...literals].map(literal => madeUpProgress(characterId(literal), level, strength, now));
  const met = (literals: string, daysAgo: number, fields: Partial<Exposure> = {}): Exposure[] =>
    [...literals].map(literal =>
      madeUpExposure(characterId(literal), now - daysAgo * DAY_MS, fields),
    );

  return {
    progress: [
      ...written('あいうえおかきくけこさしす一二三十人日月山川末', 3, 0.9),
      ...written('せそたちつ木本', 1, 0.8),
      ...written('待', 3, 0.14),
      ...written('曜', 1, 0.31),
      ...written('駅', 2, 0.44),
    ],
    exposures: [
      ...met('持', 1, { ...WANIKANI, source_status: 'wrong_recent' }),
      ...met('待', 9, WANIKANI),
      ...met('族', 2, { ...WANIKANI, due_at: timestamp(now + 5 * HOUR_MS) }),
      ...met('旅館', 3),
    ],
    sessions: [],
  };
}
