import { computeSensorRect } from './sampleGeometry';

test('computeSensorRect centers the sample on 87% of the sensor width at zoom 2', () => {
  const rect = computeSensorRect({ width: 1044, height: 1044 }, 2);

  expect(rect).toEqual({ x: -78, y: -278, width: 1200, height: 1600 });
});

test('computeSensorRect shows twice the width at zoom 1', () => {
  expect(computeSensorRect({ width: 1044, height: 1044 }, 1).width).toBe(2400);
});
