/** Walks through every screen. `visit` is called at each, with a name for it. */
import {
  draw,
  launch,
  openTab,
  press,
  searchFor,
  setControls,
  shown,
  strokesOf,
  write,
} from './learner';

const goBack = page => press(page, 'Back');

async function firstLaunch(page, visit) {
  await launch(page);
  await visit('onboarding');
  await press(page, 'Sign in to sync');
  await visit('sign-in');
  await goBack(page);
  await press(page, /A kanji path/);
  await visit('first-path');
  await press(page, /JLPT N5/);
  await visit('home-empty');
  await openTab(page, 'Exposed');
  await visit('exposed-empty');
  await press(page, 'Add exposure');
  await visit('add-exposure-empty');
  await page.getByRole('textbox').fill('京都の旅館に泊まりました');
  await visit('add-exposure');
  await press(page, /^Add \d/);
  await visit('exposed-added');
}

async function tabs(page, visit) {
  await launch(page, 'sample');
  await visit('home');
  await openTab(page, 'Paths');
  await visit('paths');
  await press(page, /Kana Path/);
  await visit('path');
  await goBack(page);
  await press(page, /Kana chart/);
  await visit('kana-chart');
  await press(page, 'あ, a');
  await visit('kana');
  await goBack(page);
  await goBack(page);
  await openTab(page, 'Exposed');
  await visit('exposed');
  await openTab(page, 'Discover');
  await visit('radicals');
  await press(page, /^一,/);
  await visit('radical');
  await goBack(page);
  await press(page, 'Components', 'radio');
  await visit('components');
  await press(page, '一', 'checkbox');
  await visit('component-chosen');
  await press(page, 'Similar', 'radio');
  await visit('similar');
}

async function practice(page, visit) {
  await launch(page, 'sample');
  await press(page, /Start practice/);
  await press(page, '5', 'radio');
  await visit('setup');
  await press(page, 'Start');
  const strokes = await strokesOf('待');
  await draw(page, strokes.slice(0, 4));
  await press(page, 'Show me');
  await visit('practice-recall');
  await draw(page, strokes.slice(4));
  await press(page, 'Leave the session');
  await visit('leave');
  await press(page, 'Keep writing');
  for (const literal of '曜駅曜駅') {
    await press(page, 'Next');
    await write(page, literal);
  }
  await press(page, 'Finish');
  await visit('summary');
}

async function practiceFromPages(page, visit) {
  await launch(page, 'sample');
  await searchFor(page, '末');
  await press(page, /^末,/);
  await press(page, 'Practice');
  await write(page, '未');
  await visit('look-alike');
  await press(page, 'Finish');
  await visit('summary-look-alike');
  await press(page, 'Done');
  await goBack(page);
  await page.getByRole('textbox').fill('山道');
  await press(page, /^山道/);
  await press(page, 'Practice');
  await write(page, '山');
  await draw(page, (await strokesOf('道')).slice(0, 6));
  await visit('practice');
}

async function dictionary(page, visit) {
  await launch(page, 'sample');
  await press(page, 'Search');
  await visit('search-empty');
  await press(page, 'Search by drawing');
  await write(page, '水');
  await visit('search-drawing');
  await page.getByRole('textbox').fill('iku');
  await visit('search');
  await page.getByRole('textbox').fill('駅で友達を待っています');
  await visit('search-sentence');
  await press(page, '待っています');
  await visit('word');
  await shown(page, 'Compounds and expressions').scrollIntoViewIfNeeded();
  await visit('word-lower');
  await page.getByTestId(/^p_/).filter({ visible: true }).first().click();
  await visit('phrase');
  await press(page, 'Practice');
  await visit('practice-phrase');
  await press(page, 'Leave the session');
  await press(page, 'Leave');
  await goBack(page);
  await press(page, /^待,/);
  await visit('kanji');
}

async function settings(page, visit) {
  await launch(page, 'sample');
  await setControls(page, { notificationsDenied: true, storeOutcome: 'pending' });
  await press(page, 'Settings');
  await press(page, /Daily reminder/, 'switch');
  await visit('settings');
  await press(page, /Unlimited practice/);
  await visit('upgrade');
  await press(page, /Buy for/);
  await visit('upgrade-pending');
  await goBack(page);
  await press(page, /^Connections/);
  await visit('connections');
  await press(page, /^WaniKani/);
  await visit('connection');
  await goBack(page);
  await goBack(page);
  await press(page, 'Credits');
  await visit('credits');
  await goBack(page);
  await press(page, 'Privacy');
  await visit('privacy');
  await goBack(page);
  await visit('settings-lower');
}

async function troubles(page, visit) {
  await page.route('**/*.sqlite', route => route.abort());
  await launch(page, 'sample');
  await visit('no-dictionary');
  await page.unrouteAll();
  await press(page, 'Try again');
  await setControls(page, { offline: true, storeOutcome: 'unavailable' });
  await searchFor(page, 'qqqq');
  await visit('nothing-found');
  await goBack(page);
  await press(page, 'Settings');
  await press(page, /Sign in to sync/);
  await page.getByRole('textbox').fill('no address');
  await press(page, 'Email me a code');
  await visit('sign-in-error');
  await goBack(page);
  await press(page, /Unlimited practice/);
  await visit('no-store');
  await goBack(page);
  await press(page, 'Delete all data');
  await visit('delete');
}

export const TOURS = [
  firstLaunch,
  tabs,
  practice,
  practiceFromPages,
  dictionary,
  settings,
  troubles,
];
