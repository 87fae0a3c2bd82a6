import { findCharacters } from '@fudemichi/dictionary';
import { modelOf } from '@fudemichi/handwriting';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { dictionary } from './device';

export async function strokesOf(literal) {
  const [character] = await findCharacters(await dictionary(), literal);
  return modelOf(literal, character.strokes).strokes;
}

/** Calls the gesture's touch callbacks, which Gesture Handler's own test tools do not fire. */
export async function draw(...strokes) {
  const { width } = StyleSheet.flatten((await screen.findByTestId('paper')).props.style);
  const touchAt = ([x, y]) => ({
    numberOfTouches: 1,
    changedTouches: [{ id: 0, x: x * width, y: y * width }],
  });
  for (const stroke of strokes) {
    const { onTouchesDown, onTouchesMove, onTouchesUp } = getByGestureTestId('pen').config;
    await act(async () => {
      onTouchesDown(touchAt(stroke[0]));
      stroke.forEach(point => onTouchesMove(touchAt(point)));
      onTouchesUp(touchAt(stroke.at(-1)));
    });
  }
}

export async function write(text) {
  for (const literal of text) await draw(...(await strokesOf(literal)));
}

export const reversed = stroke => [...stroke].reverse();
