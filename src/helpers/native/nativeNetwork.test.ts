import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps the library state isConnected %s to %s', async (isConnected, expected) => {
  (NetInfo.refresh as jest.Mock).mockResolvedValue({ isConnected });

  expect(await createNativeNetwork().isConnected()).toBe(expected);
});

test('disables the reachability requests to a third party', () => {
  createNativeNetwork();

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(reachabilityShouldRun!()).toBe(false);
});
