/** Walks of a few screens that many tests begin with. */
import { screen } from '@testing-library/react-native';
import { press, tap, type } from './app';

export async function searchFor(query) {
  await press('Search');
  await type('Search the dictionary', query);
}

export async function openCharacter(literal) {
  await searchFor(literal);
  await press(new RegExp(`^${literal},`));
}

export async function startPractice() {
  await press(/Start practice/);
  await press('Start');
}

export async function finishSession() {
  await press('Finish');
  await press('Done');
}

export async function leaveSession() {
  await press('Leave the session');
  await press('Leave');
}

/** The rows of the search results, below the kanji. */
export const resultRows = () => screen.findAllByTestId(/^[wp]_/);

export async function openWord(query) {
  await searchFor(query);
  const [first] = await resultRows();
  await tap(first);
}
