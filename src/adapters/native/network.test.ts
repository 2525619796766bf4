import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import {createNativeNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(states: (boolean | null)[]): boolean[] {
  const reports: boolean[] = [];
  createNativeNetwork().subscribe(isOnline => reports.push(isOnline));
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  states.forEach(isConnected => listener?.({isConnected} as NetInfoState));
  return reports;
}

it('reports the first state and each change, but no repetition', () => {
  expect(collectReports([false, true, true, false])).toEqual([
    false,
    true,
    false,
  ]);
});

it('treats an unknown state as online', () => {
  expect(collectReports([null])).toEqual([true]);
});

it('turns off the reachability requests to a third party', () => {
  createNativeNetwork();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});
