import { buildWingFeatures } from '../../../dev/testing/resultBuilders';
import { compareWings, summarizeWings } from './wingComparison';

function buildMeasurements(lengthsMm: number[]) {
  return buildWingFeatures(lengthsMm).wingMeasurements!;
}

test('a wing is short only below the equal-wing ratio', () => {
  const wings = compareWings(buildMeasurements([10, 8.5, 8.4]));

  expect(wings.map(({ isShort }) => isShort)).toEqual([false, false, true]);
});

test('without a reference, lengths are percentages of the longest wing', () => {
  const measurements = buildMeasurements([10, 7]).map((wing) => ({ ...wing, lengthMm: null }));

  expect(compareWings(measurements).map(({ lengthText }) => lengthText)).toEqual(['100%', '70%']);
});

test.each([
  [[8], 'Only one wing was found.'],
  [[8, 8.2], 'Both wings are about the same length.'],
  [[8, 8.2, 8], 'All 3 wings are about the same length.'],
  [[8, 6, 8], 'Wing 2 is 25% shorter than the longest.'],
  [[0, 0], 'Not every wing could be measured.'],
])('wings of %j mm are summarized as "%s"', (lengthsMm, expectedFinding) => {
  expect(summarizeWings(compareWings(buildMeasurements(lengthsMm))).finding).toBe(expectedFinding);
});
