import NetInfo from '@react-native-community/netinfo';

import './queryClient';

test('NetInfo sends no reachability request', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
