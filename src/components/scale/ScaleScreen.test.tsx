import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { sendPhoto } from '../../../dev/testing/scanSteps';
import { pressControl } from '../../../dev/testing/screenActions';

async function openScaleStep() {
  const { services } = await renderApp();
  await pressControl('Check insect');
  return services;
}

test('no reference is preselected', async () => {
  await openScaleStep();

  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
});

test('choosing US coin preselects the penny', async () => {
  await openScaleStep();

  await pressControl('US coin', 'radio');

  expect(screen.getByRole('radio', { name: 'Penny' })).toBeChecked();
});

test.each([
  { choices: ['US coin', 'Quarter'], expected: { scaleRef: 'coin', coinType: 'quarter' } },
  { choices: ['US coin', 'Dime', 'Ruler'], expected: { scaleRef: 'ruler', coinType: null } },
])('choosing $choices uploads $expected', async ({ choices, expected }) => {
  const { api } = await openScaleStep();
  api.identifyRoute.holdResponse();
  for (const choice of choices) await pressControl(choice, 'radio');
  await pressControl('Continue');
  await pressControl('Take photo');

  await sendPhoto();

  expect(api.identifyRoute.requests).toMatchObject([expected]);
});

test.each([
  ['No coin?', 'A tape measure counts as a ruler'],
  ['Still moving?', 'Don’t squash it'],
])('"%s" explains "%s"', async (question, advice) => {
  await openScaleStep();

  await pressControl(question);

  expect(screen.getByText(advice)).toBeOnTheScreen();
});
