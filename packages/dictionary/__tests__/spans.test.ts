import fc from 'fast-check';
import {
  furiganaWithin,
  packFurigana,
  packWordSpans,
  unpackFurigana,
  unpackWordSpans,
} from '../src/spans';

fc.configureGlobal({ seed: 7 });

test('any furigana survive packing', () => {
  const text = fc.string({ unit: fc.constantFrom(...'行𠮟く1,'), minLength: 1, maxLength: 12 });
  const reading = fc.stringMatching(/^[ぁ-んー]{1,5}$/);
  fc.assert(
    fc.property(fc.array(fc.record({ text, reading }, { requiredKeys: ['text'] })), parts => {
      const whole = parts.map(part => part.text).join('');
      expect(unpackFurigana(whole, packFurigana(parts))).toEqual(parts);
    }),
  );
});

test('any word spans survive packing', () => {
  const positive = fc.integer({ min: 1, max: 300_000 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), positive, positive)), stretches => {
      let end = 0;
      const spans = stretches.map(([gap, length, wordNumber]) => {
        const start = end + gap;
        end = start + length;
        return { start, end, wordNumber };
      });
      expect(unpackWordSpans(packWordSpans(spans))).toEqual(spans);
    }),
  );
});

test('half of 今日 gets no share of its reading', () => {
  const parts = [{ text: '今日', reading: 'きょう' }, { text: 'は' }];
  expect(furiganaWithin({ start: 0, end: 1 }, parts)).toEqual([{ text: '今' }]);
});
