import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { Root } from '@/app/Root';
import type { Change } from '@/domain/data/change';
import { commit, flushData, openData } from '@/stores/data';
import { updateSettings } from '@/stores/settings';

/** Wednesday 2027-01-13, 09:40 in New York. */
export const NOW = '2027-01-13T09:40:00-05:00';

let running: ReturnType<typeof render> | null = null;
const appStateListeners = new Set<(state: string) => void>();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = ((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  }) as typeof AppState.addEventListener;
});

afterEach(() => killApp());

/** Lets time pass with the app open. */
export async function wait(ms = 50) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
  });
}

/** Stores records before a launch, with the guide already done. */
export async function seed(change: Change = {}, documents: Record<string, string> = {}) {
  const seeding = openData().then(() => {
    updateSettings({ guideDone: true });
    commit(change, documents);
    return flushData();
  });
  await jest.advanceTimersByTimeAsync(1000);
  await seeding;
}

/** Starts the whole app, at a deep link if a path is given, and waits until it has finished launching. */
export async function launchApp(path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `focusplanner:/${path}` : null);
  running = render(<Root />);
  for (let turn = 0; turn < 4; turn++) await wait(100);
}

/** Ends the app with no warning. Only what is stored survives; `jest.setSystemTime` then moves the clock. */
export function killApp() {
  running?.unmount();
  running = null;
  jest.clearAllTimers();
  appStateListeners.clear();
  jest.requireMock('zustand').resetStores();
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await wait(0);
}

/** Presses the first visible control with that test id. */
export async function tap(testId: string) {
  fireEvent.press(screen.getAllByTestId(testId)[0]);
  await wait();
}

export async function tapText(text: string | RegExp) {
  fireEvent.press(screen.getAllByText(text)[0]);
  await wait();
}

export async function typeInto(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await wait();
}
