import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { stubApi } from './stub-api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => jest.requireActual('./fake-audio'));
// The real icon loads its font after the first render, which updates state outside act().
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
// The real one can pass a fake timer's handle to Node's clearImmediate, which stalls the event loop.
jest.mock('expo-status-bar', () => ({ StatusBar: 'StatusBar' }));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// TanStack Query notifies components from a timer, which is outside any act() of the test.
notifyManager.setNotifyFunction((notify) => act(notify));
// Its garbage-collection and retry timers would keep the Jest process alive.
timeoutManager.setTimeoutProvider<number>({
  setTimeout: (callback, delayMs) => Number(setTimeout(callback, delayMs).unref()),
  setInterval: (callback, delayMs) => Number(setInterval(callback, delayMs).unref()),
  clearTimeout: (timerId) => clearTimeout(timerId),
  clearInterval: (timerId) => clearInterval(timerId),
});

beforeEach(() => {
  stubApi({});
});
