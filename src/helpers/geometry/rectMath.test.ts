import { projectRect } from './rectMath';

test('projectRect converts image pixels to the coordinates of imageRect', () => {
  const imageRect = { x: -100, y: -200, width: 1200, height: 1600 };
  const crop = { x: 200, y: 600, width: 1000, height: 800 };

  const rect = projectRect(crop, { width: 2400, height: 3200 }, imageRect);

  expect(rect).toEqual({ x: 0, y: 100, width: 500, height: 400 });
});
