import { completionOf, nextUnit } from '..';
import { progressAmong, progressRow } from '../../test/rows';

const atLevels = levels =>
  progressAmong(levels.map((level, index) => progressRow(`k_${index}`, { level })));
const firstItems = count => Array.from({ length: count }, (_, index) => `k_${index}`);

test.each([
  [[], 0],
  [[1], 16],
  [[3], 50],
  [[3, 2], 83],
  [[3, 3], 100],
])('two items at levels %j make a path %d%% complete', (levels, percent) => {
  expect(completionOf(firstItems(2), atLevels(levels)).percent).toBe(percent);
});

test('the first level gained shows on a long path', () => {
  expect(completionOf(firstItems(1000), atLevels([1])).percent).toBe(1);
});

describe('the unit to go on with', () => {
  const units = firstItems(3).map(id => ({ itemIds: [id] }));

  test('is the first that still has a full outline', () => {
    expect(nextUnit(units, atLevels([1, 0, 0]))).toBe(units[1]);
  });

  test('is then the first that has any guide', () => {
    expect(nextUnit(units, atLevels([3, 3, 2]))).toBe(units[2]);
  });
});
