import type { Tool } from '@fudemichi/study';
import {
  BookOpenIcon,
  GraduationCapIcon,
  LayersIcon,
  LibraryIcon,
  SproutIcon,
  TableIcon,
  type LucideIcon,
} from '../../components/icons';

/** One way to connect a tool, and how to get what it takes. */
export interface Way {
  via: 'token' | 'file';
  /** What the tool itself calls it. */
  name: string;
  steps: string[];
  /** Where the steps begin. */
  link?: { label: string; url: string };
}

interface ToolGuide {
  icon: LucideIcon;
  summary: string;
  about: string;
  /** Why the connection is experimental. */
  caution?: string;
  ways: Way[];
}

const JPDB_SETTINGS = { label: 'Open jpdb’s settings', url: 'https://jpdb.io/settings' };

export const TOOL_GUIDES: Record<Tool, ToolGuide> = {
  wanikani: {
    icon: GraduationCapIcon,
    summary: 'Kanji and vocabulary',
    about: 'Write the kanji and words from your lessons. What you missed lately comes first.',
    ways: [
      {
        via: 'token',
        name: 'API token',
        steps: [
          'In WaniKani, open Settings, then API Tokens.',
          'Generate a new token. It needs none of the permissions.',
          'Copy it, and paste it here.',
        ],
        link: {
          label: 'Open WaniKani’s settings',
          url: 'https://www.wanikani.com/settings/personal_access_tokens',
        },
      },
    ],
  },
  bunpro: {
    icon: BookOpenIcon,
    summary: 'Grammar and vocabulary',
    about: 'Write the words that you review, and the kanji in your grammar points.',
    caution:
      'Bunpro has no official API, so this may stop working without warning. A word list always works.',
    ways: [
      {
        via: 'token',
        name: 'API token',
        steps: ['In Bunpro, open Settings, then API.', 'Copy the token, and paste it here.'],
        link: { label: 'Open Bunpro', url: 'https://bunpro.jp' },
      },
    ],
  },
  anki: {
    icon: LayersIcon,
    summary: 'A deck or a whole collection',
    about: 'Write the words and kanji on your cards. What you missed lately comes first.',
    ways: [
      {
        via: 'file',
        name: 'Export',
        steps: [
          'In Anki, choose a deck, then Export.',
          'Choose a deck package (.apkg). A .colpkg or a text export works too.',
          'Include scheduling information. Leave media out, and it is sent much sooner.',
        ],
      },
    ],
  },
  jpdb: {
    icon: LibraryIcon,
    summary: 'Vocabulary and kanji',
    about:
      'A key keeps your words up to date. The reviews file is read once, and has your kanji cards too.',
    ways: [
      {
        via: 'token',
        name: 'API key',
        steps: ['In jpdb, open Settings.', 'Copy the API key, and paste it here.'],
        link: JPDB_SETTINGS,
      },
      {
        via: 'file',
        name: 'Reviews file',
        steps: [
          'In jpdb, open Settings.',
          'Choose “Export vocabulary reviews”, and save reviews.json.',
        ],
        link: JPDB_SETTINGS,
      },
    ],
  },
  renshuu: {
    icon: SproutIcon,
    summary: 'Words, kanji and grammar',
    about:
      'Write the words and kanji that you study. renshuu limits its requests, so it syncs about once a day.',
    ways: [
      {
        via: 'token',
        name: 'API key',
        steps: ['In renshuu, find the API key among the settings.', 'Copy it, and paste it here.'],
        link: { label: 'Open renshuu', url: 'https://www.renshuu.org' },
      },
    ],
  },
  list: {
    icon: TableIcon,
    summary: 'From a spreadsheet or another app',
    about:
      'Write the words of any list: a spreadsheet, a textbook’s vocabulary or another app’s export.',
    ways: [
      {
        via: 'file',
        name: 'List',
        steps: [
          'Put one word on each row. Readings and meanings can stand beside it.',
          'Save it as CSV, TSV or plain text. In a spreadsheet, choose “CSV UTF-8”.',
        ],
      },
    ],
  },
};
