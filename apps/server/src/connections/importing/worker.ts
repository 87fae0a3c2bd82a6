/** The tasks of the importer's threads. */
import type { Database } from '@fudemichi/dictionary';
import { openDictionary } from '@fudemichi/sqlite/node';
import type { Tool } from '@fudemichi/study';
import { UnreadableFile } from '../files/fileContents';
import type { Report } from '../studied';
import { TOOLS } from '../tools';
import { type Matched, matchReport } from './sightings';

export interface FileTask {
  tool: Tool;
  path: string;
  now: number;
}

/** An error's class is lost on the way between threads, so a refusal is a result. */
export interface Refusal {
  refusal: string;
}

const MOSTLY_UNKNOWN =
  'Most of what was read is not in the dictionary, so it may be names, or meanings in Chinese. If your words are in another column or field, name it “Word” and import the file again.';

let dictionary: Database | undefined;

export async function match(report: Report): Promise<Matched> {
  dictionary ??= await openDictionary();
  return matchReport(dictionary, report);
}

export async function read({ tool, path, now }: FileTask): Promise<Matched | Refusal> {
  try {
    const report = await TOOLS[tool].readFile?.(path, now);
    if (!report?.studied.length)
      return { refusal: 'This file has no Japanese words or kanji to import.' };
    const matched = await match(report);
    if (matched.sightings.length === 0)
      return { refusal: 'None of the Japanese in this file is in the dictionary.' };
    const unknown = matched.skipped - report.unfamiliar;
    return unknown > report.studied.length / 2 ? { ...matched, notice: MOSTLY_UNKNOWN } : matched;
  } catch (error) {
    if (error instanceof UnreadableFile) return { refusal: error.message };
    throw error;
  }
}
