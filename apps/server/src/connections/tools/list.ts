import { readTextList } from '../files/textList';
import { readTables } from '../files/wordTable';
import type { StudyTool } from './studyTool';

/** A CSV, TSV or text list from any other app, or from the learner's own spreadsheet. */
export const list: StudyTool = {
  source: 'other_tool',
  readFile: async path => readTables(await readTextList(path)),
};
