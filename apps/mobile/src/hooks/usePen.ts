import type { Stroke } from '@fudemichi/handwriting';
import { useEffect, useState } from 'react';
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { penTrail, touchDown, touchMove, touchUp, type Touch, type Trail } from '../lib/pen';
import { inkPath } from '../lib/strokePaths';

interface Pen {
  gesture: PanGesture;
  /** Animated props for the path of the stroke being written. */
  wetInk: Partial<{ d: string }>;
}

function touchesOf(event: GestureTouchEvent, side: number): Touch[] {
  'worklet';
  return event.changedTouches.map(({ id, x, y }) => ({ id, point: [x / side, y / side] }));
}

/** Follows the pen on the UI thread. React hears of a stroke once, when it is finished. */
export function usePen(side: number, enabled: boolean, onStroke: (stroke: Stroke) => void): Pen {
  const trails = useSharedValue<Trail[]>([]);
  // A finished stroke stays wet until React has drawn its verdict, so that the ink never blinks.
  const lifted = useSharedValue<Stroke>([]);
  const [delivered, setDelivered] = useState(0);
  useEffect(() => lifted.set([]), [lifted, delivered]);

  const deliver = (stroke: Stroke): void => {
    onStroke(stroke);
    setDelivered(count => count + 1);
  };

  const gesture = usePanGesture({
    testID: 'pen',
    enabled,
    minDistance: 0,
    onTouchesDown: event => {
      'worklet';
      // A touch whose end was never reported must not hold the canvas for ever.
      const stillDown = event.numberOfTouches > event.changedTouches.length ? trails.get() : [];
      trails.set(touchesOf(event, side).reduce(touchDown, stillDown));
    },
    onTouchesMove: event => {
      'worklet';
      trails.set(touchesOf(event, side).reduce(touchMove, trails.get()));
    },
    onTouchesUp: event => {
      'worklet';
      for (const touch of touchesOf(event, side)) {
        const { trails: remaining, stroke } = touchUp(trails.get(), touch);
        trails.set(remaining);
        if (!stroke) continue;
        lifted.set(stroke);
        scheduleOnRN(deliver, stroke);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      trails.set(
        trails.get().filter(trail => event.changedTouches.every(({ id }) => id !== trail.id)),
      );
    },
  });

  const wetInk = useAnimatedProps(() => ({
    d: `M0 0${inkPath(lifted.get())}${inkPath(penTrail(trails.get())?.points ?? [])}`,
  }));

  return { gesture, wetInk };
}
