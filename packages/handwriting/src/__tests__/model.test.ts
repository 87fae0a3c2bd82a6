import { distance, modelOf, packStrokes, resample } from '..';
import { line } from '../../test/canvas';
import { modelFor } from '../../test/models';

test('a path becomes 32 evenly spaced points on a canvas of side 1', () => {
  const [stroke] = modelOf('一', ['M0,54.5c10,0,20,0,109,0']).strokes;
  expect(stroke).toEqual(
    Array.from({ length: 32 }, (_, i) => [expect.closeTo(i / 31, 6), expect.closeTo(0.5, 6)]),
  );
});

test.each(['', 'M1,1', 'M1,1L5,5', 'a stroke'])('the path "%s" is refused', path => {
  expect(() => modelOf('一', [path])).toThrow(/stroke/);
});

test.each([...'一あぱ鬱'])('%s keeps its shape when packed for a watch', literal => {
  const model = modelFor(literal);
  const gaps = packStrokes(model).flatMap((numbers, i) =>
    resample(line(...numbers.map(value => value / 1000)), 32).map((point, j) =>
      distance(point, model.strokes[i][j]),
    ),
  );
  expect(Math.max(...gaps)).toBeLessThan(0.02);
});

test.each([...'鬱驫鸞'])('%s, among the heaviest kanji, packs into 1.5 KB', literal => {
  expect(JSON.stringify(packStrokes(modelFor(literal))).length).toBeLessThan(1500);
});
