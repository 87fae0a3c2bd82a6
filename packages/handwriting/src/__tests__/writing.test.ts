import { drawStroke, revealStroke, triesLeft } from '..';
import { strokesOf, write } from '../../test/canvas';
import { reversed } from '../../test/hand';

const [across, down] = strokesOf('十');
const wrong = reversed(across);

test('accepted ink is kept as it was drawn', () => {
  const stroke = [across[0], across[31]];
  expect(write('十', [stroke]).ink).toEqual([stroke]);
});

test('a refused stroke is kept apart, with its reason', () => {
  expect(write('十', [wrong])).toMatchObject({
    ink: [],
    refusal: { reason: 'backwards', stroke: wrong },
  });
});

test('two failed tries do not miss the stroke', () => {
  expect(write('十', [wrong, wrong, across, down]).missedStrokes).toEqual([]);
});

test('a third failed try reveals the stroke and counts it as missed', () => {
  expect(write('十', [wrong, wrong, wrong])).toMatchObject({ revealed: true, missedStrokes: [0] });
});

test('a stroke is missed once, however many more tries fail', () => {
  expect(write('十', Array(7).fill(wrong)).missedStrokes).toEqual([0]);
});

test('each stroke has three tries of its own', () => {
  expect(triesLeft(write('十', [wrong, wrong, across]))).toBe(3);
});

test('asking to be shown misses the stroke at once', () => {
  expect(revealStroke(write('十', [across]))).toMatchObject({ revealed: true, missedStrokes: [1] });
});

test('a revealed stroke still has to be traced', () => {
  const shown = revealStroke(write('十', []));
  expect(shown.ink).toEqual([]);
  expect(drawStroke(shown, across)).toMatchObject({ ink: [across], revealed: false });
});

test('a touch with no points is not a try', () => {
  expect(triesLeft(write('十', [[]]))).toBe(3);
});

test('a finished character takes no more strokes', () => {
  const finished = write('十', [across, down]);
  expect(drawStroke(finished, across)).toBe(finished);
});
