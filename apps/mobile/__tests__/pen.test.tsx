import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { InkPad } from '../src/components/drawing/InkPad';
import { touchDown, touchMove, touchUp } from '../src/lib/pen';

const pen = x => ({ id: 1, point: [x, 0.5] });
const palm = x => ({ id: 2, point: [x, 0.9] });

/** Plays touches in order, and gives the strokes that came of them. */
function strokesFrom(...events) {
  let trails = [];
  return events.flatMap(([phase, touch]) => {
    if (phase !== touchUp) {
      trails = phase(trails, touch);
      return [];
    }
    const lifted = touchUp(trails, touch);
    trails = lifted.trails;
    return lifted.stroke ? [lifted.stroke] : [];
  });
}

const PEN_STROKE = [0.1, 0.4, 0.8].map(x => pen(x).point);
const [down, move, up] = [
  [touchDown, pen(0.1)],
  [touchMove, pen(0.4)],
  [touchUp, pen(0.8)],
];

test('a touch that travels is a stroke', () => {
  expect(strokesFrom(down, move, up)).toEqual([PEN_STROKE]);
});

test('a tap is not a try', () => {
  expect(strokesFrom(down, [touchUp, pen(0.1)])).toEqual([]);
});

test('a palm that lands first does not hold the canvas', () => {
  expect(strokesFrom([touchDown, palm(0.9)], down, move, up, [touchUp, palm(0.91)])).toEqual([
    PEN_STROKE,
  ]);
});

test('a second finger during a stroke is not a try, however far it goes', () => {
  expect(strokesFrom(down, move, [touchDown, palm(0)], [touchUp, palm(1)], up)).toEqual([
    PEN_STROKE,
  ]);
});

test('ink follows the finger with no render', () => {
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="pad" onRender={onRender}>
        <InkPad side={300} label="Canvas" onStroke={() => {}} />
      </Profiler>
    </GestureHandlerRootView>,
  );
  const { onTouchesDown, onTouchesMove } = getByGestureTestId('pen').config;
  const touchAt = x => ({ numberOfTouches: 1, changedTouches: [{ id: 0, x, y: 150 }] });
  onRender.mockClear();
  act(() => {
    onTouchesDown(touchAt(0));
    [50, 100, 150].forEach(x => onTouchesMove(touchAt(x)));
  });
  expect(onRender).not.toHaveBeenCalled();
});
