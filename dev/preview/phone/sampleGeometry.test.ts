import { computeCroppedRect, computeSensorRect } from './sampleGeometry';

test('computeSensorRect centers the sample on 87% of the sensor width at zoom 2', () => {
  const rect = computeSensorRect({ width: 1044, height: 1044 }, 2);

  expect(rect).toEqual({ x: -78, y: -278, width: 1200, height: 1600 });
});

test('computeSensorRect shows twice the width at zoom 1', () => {
  expect(computeSensorRect({ width: 1044, height: 1044 }, 1).width).toBe(2400);
});

test('computeCroppedRect converts a crop of a scaled image to sample pixels', () => {
  const imageRect = { x: -100, y: -200, width: 1200, height: 1600 };
  const crop = { x: 200, y: 600, width: 1000, height: 800 };

  const rect = computeCroppedRect(imageRect, { width: 2400, height: 3200 }, crop);

  expect(rect).toEqual({ x: 0, y: 100, width: 500, height: 400 });
});
