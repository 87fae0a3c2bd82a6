/** Times the screens for a learner of ten times the usual size, on a CPU slowed four times. */
import { percentile } from '../../../bench/percentile';
import { test } from './support/fixtures';
import { draw, launch, openTab, press, searchFor, strokesOf, tap } from './support/learner';

const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 4);
const QUIET_MS = 400;
const LAUNCH_MS = 3000;

const QUERIES = ['taberareta', 'mountain pass', 'shinkansen', 'to write', 'ame', 'kitchen'];
const SENTENCE = '昨日は図書館で面白い本を三冊借りました';
const PAGES = [...'機議港緑曇'];

/** Runs in the page. Notes when the last input came, and when the last change in view was drawn. */
function installStopwatch() {
  const watch = (window.stopwatch = { inputAt: 0, drawnAt: 0 });
  const isInView = node => {
    const box = (node.tagName ? node : node.parentElement)?.getBoundingClientRect();
    return box?.width > 0 && box.top < innerHeight;
  };
  const noteWhenDrawn = nodes => {
    const afterFrame = new MessageChannel();
    afterFrame.port1.onmessage = () => {
      const now = performance.now();
      if (nodes.some(isInView)) watch.drawnAt = now;
    };
    requestAnimationFrame(() => afterFrame.port2.postMessage(null));
  };
  const onInput = event => {
    watch.inputAt = event.timeStamp;
    noteWhenDrawn([document.body]);
  };
  ['beforeinput', 'pointerup'].forEach(type => addEventListener(type, onInput, true));
  new MutationObserver(changes =>
    noteWhenDrawn(changes.flatMap(change => change.addedNodes[0] ?? change.target)),
  ).observe(document.body, { subtree: true, childList: true, characterData: true });
}

/** From the action's last input to the end of the last frame that changed what is in view. */
async function timed(page, action) {
  await action();
  // Asking the page anything would slow down what is being timed.
  await page.waitForTimeout(QUIET_MS);
  const settled = await page.waitForFunction(
    quietMs => {
      const { inputAt, drawnAt } = window.stopwatch;
      return performance.now() - Math.max(inputAt, drawnAt) > quietMs && [drawnAt - inputAt];
    },
    QUIET_MS,
    { polling: 100 },
  );
  return (await settled.jsonValue())[0];
}

function report(name, times) {
  const at = share => Math.round(percentile(times, share));
  console.log(`${name}: median ${at(0.5)}, p95 ${at(0.95)}, worst ${at(1)} ms of ${times.length}`);
}

test.use({ reducedMotion: 'reduce' });
test.setTimeout(600_000);

test.beforeEach(async ({ page, context }) => {
  await launch(page, 'large');
  await page.waitForTimeout(LAUNCH_MS);
  await page.evaluate(installStopwatch);
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
});

test('keystroke to results', async ({ page }) => {
  const times = [];
  await press(page, 'Search');
  for (const query of [...QUERIES, SENTENCE]) {
    await timed(page, () => page.getByRole('textbox').fill(''));
    for (const key of query) times.push(await timed(page, () => page.keyboard.insertText(key)));
  }
  report('Keystroke to results', times);
});

test('pen-up to verdict', async ({ page }) => {
  const times = [];
  await searchFor(page, '');
  for (const literal of PAGES) {
    await page.getByRole('textbox').fill(literal);
    await press(page, new RegExp(`^${literal},`));
    await timed(page, () => press(page, 'Practice'));
    for (const stroke of await strokesOf(literal)) {
      times.push(await timed(page, () => draw(page, [stroke])));
    }
    for (const button of ['Finish', 'Done', 'Back']) await press(page, button);
  }
  report('Pen-up to verdict', times);
});

test('tabs and pages', async ({ page }) => {
  const times = {};
  const time = async (name, action) => (times[name] ??= []).push(await timed(page, action));
  const leaveBy = button => timed(page, () => press(page, button));

  for (const literal of PAGES) {
    for (const tab of ['Paths', 'Exposed', 'Discover', 'Home']) {
      await time('A tab', () => openTab(page, tab));
    }
    await time('Settings', () => press(page, 'Settings'));
    await leaveBy('Back');

    await time('Session Setup', () => press(page, /Start practice/));
    await time('Practice', () => press(page, 'Start'));
    await draw(page, (await strokesOf('鬱')).slice(-3));
    await leaveBy('Leave the session');
    await time('Home after an answer', () => press(page, 'Leave'));

    await time('Search', () => press(page, 'Search'));
    await timed(page, () => page.getByRole('textbox').fill(literal));
    await time('Kanji Page', () => press(page, new RegExp(`^${literal},`)));
    await time('Word Page', () => tap(page.getByTestId(/^w_/).filter({ visible: true }).first()));
    for (let depth = 0; depth < 3; depth++) await leaveBy('Back');
  }
  for (const [name, each] of Object.entries(times)) report(name, each);
});
