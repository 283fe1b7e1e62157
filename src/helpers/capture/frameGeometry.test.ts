import { getFrameCrop, getFrameRect } from './frameGeometry';

const photoSize = { width: 3000, height: 4000 };

test('the frame spans the width of a tall view, less its margins', () => {
  expect(getFrameRect({ width: 324, height: 800 })).toEqual({
    x: 12,
    y: 250,
    width: 300,
    height: 300,
  });
});

test('the frame shrinks in a short view to leave room for the instruction', () => {
  expect(getFrameRect({ width: 320, height: 324 })).toEqual({
    x: 60,
    y: 62,
    width: 200,
    height: 200,
  });
});

test('the crop accounts for the sides that a view narrower than the photo hides', () => {
  const crop = getFrameCrop({ width: 324, height: 800 }, photoSize);

  expect(crop).toEqual({ x: 750, y: 1250, width: 1500, height: 1500 });
});

test('the crop accounts for the top and bottom that a view wider than the photo hides', () => {
  const crop = getFrameCrop({ width: 375, height: 374 }, photoSize);

  expect(crop).toEqual({ x: 500, y: 1000, width: 2000, height: 2000 });
});
