import { getTextStyle } from './typography';

test('getTextStyle doubles body text at a font scale of 2', () => {
  expect(getTextStyle('body', 2)).toMatchObject({ fontSize: 30, lineHeight: 42 });
});

test('getTextStyle grows a heading by the same points as body text', () => {
  expect(getTextStyle('display', 2).fontSize).toBe(45);
});
