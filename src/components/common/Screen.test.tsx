import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/screenActions';

afterEach(() => jest.restoreAllMocks());

/** Jest has neither focus nor layout, so this supplies both for the only input on screen. */
function focusInput({ y }: { y: number }) {
  const input = screen.UNSAFE_getByType(TextInput).instance as TextInput;
  input.measureLayout = (_parent, onSuccess) => onSuccess(0, y, 280, 54);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
}

test('scrolls the focused input and its label to the top when the keyboard opens', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Add a ZIP code');
  focusInput({ y: 300 });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 308 } }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 252 });
});
