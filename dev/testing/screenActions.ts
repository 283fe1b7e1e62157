import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Presses the control once it exists, and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Call it before `renderApp`. The returned function presses Android's back button. */
export function connectBackButton(): () => Promise<void> {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  addListener.mockClear();
  return () =>
    act(async () => {
      addListener.mock.calls[0]?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    });
}

/** A screen stays mounted, with its files, until its exit transition has ended. */
export async function waitUntilUnmounted(text: string): Promise<void> {
  // Comparing counts avoids formatting an element for each failed poll, which takes seconds.
  await waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}
