import { moraeOf, pitchPattern } from '../pitch';

function picture(reading: string, drop: number) {
  const { morae, particleHigh } = pitchPattern(reading, drop);
  return `${morae.map(({ high }) => (high ? 'H' : 'L')).join('')} ${particleHigh ? 'H' : 'L'}`;
}

test('っ, ん and ー are morae, and a small ょ is not', () => {
  expect(moraeOf('ショッピングカー')).toEqual(['ショ', 'ッ', 'ピ', 'ン', 'グ', 'カ', 'ー']);
});

test('the drop is counted in morae', () => {
  expect(picture('たんじょうび', 3)).toBe('LHHLL L');
});

test('the particle tells a flat word from one that drops at its end', () => {
  expect([picture('かき', 0), picture('かき', 2)]).toEqual(['LH H', 'LH L']);
});

test('a word starts high only when it drops after its first mora', () => {
  expect([picture('ひ', 0), picture('ひ', 1), picture('かき', 1)]).toEqual(['L H', 'H L', 'HL L']);
});
