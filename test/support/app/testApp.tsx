import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Linking, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { App } from '@/App';
import { useDeviceStore } from '@/stores/deviceStore';
import { PERSISTED_STORES } from '@/stores/localData';
import { useLocationStore } from '@/stores/locationStore';
import { updateSettings } from '@/stores/settingsStore';
import { useStreetsStore } from '@/stores/streetsStore';
import { useTripStore } from '@/stores/tripStore';
import { createMemoryDatasetStorage } from '../../../dev/app/browser/memoryDatasetStorage';
import { createFakeLocationSource } from '../../fakes/fakeLocationSource';
import { createFakeMap } from '../../fakes/fakeMap';
import { createFakePush } from '../../fakes/fakePush';
import { createFakeRelay } from '../../fakes/fakeRelay';
import { createFakeStreets } from '../../fakes/fakeStreets';
import { FakeTimePicker } from '../../fakes/FakeTimePicker';
import { NOW_MS } from '../builders';

export type TestApp = ReturnType<typeof createTestApp>;

const LAUNCH_DURATION_MS = 1000;

const appStateListeners = new Set<(state: string) => void>();

/** Advances the fake clock and lets the resulting requests, effects and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < 3; passIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns memory to its state at process start, and leaves storage as it is. */
async function clearMemory() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of PERSISTED_STORES) store.resetState();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
  for (const store of [useDeviceStore, useLocationStore, useStreetsStore, useTripStore] as any[]) {
    store.setState(store.getInitialState(), true);
  }
  onlineManager.setOnline(true);
}

/**
 * A fresh, onboarded install with location granted, on a fake clock.
 * Arrange the fakes and stores, then call `launch`, after which the time is `NOW_MS`.
 */
export function createTestApp() {
  jest.useFakeTimers({ now: NOW_MS - LAUNCH_DURATION_MS, doNotFake: ['nextTick', 'setImmediate'] });
  for (const store of PERSISTED_STORES) store.resetState();
  updateSettings({ isOnboarded: true });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener: any) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const useSystemColorScheme = create<'light' | 'dark'>(() => 'light');
  jest.mocked(useColorScheme).mockImplementation(useSystemColorScheme);

  const relay = createFakeRelay();
  const location = createFakeLocationSource();
  const streets = createFakeStreets();
  const map = createFakeMap();
  const push = createFakePush();
  axios.defaults.adapter = relay.adapter;
  const dependencies = {
    relayUrl: 'http://localhost',
    locationSource: location,
    datasetStorage: createMemoryDatasetStorage(),
    createStreetServices: () => streets,
    TimePicker: FakeTimePicker,
    ...map.dependencies,
    ...push.dependencies,
  };

  return {
    relay,
    location,
    streets,
    map,
    push,
    dependencies,

    /** Starts the app from storage, at `url` if given. Call `screen.unmount()` first to restart. */
    async launch(url: string | null = null, renderOptions = {}) {
      await clearMemory();
      jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
      render(<App dependencies={dependencies} />, renderOptions);
      await advanceTime();
      await advanceTime(LAUNCH_DURATION_MS / 2);
      await advanceTime(LAUNCH_DURATION_MS / 2);
    },

    async setOnline(isConnected: boolean) {
      relay.isReachable = isConnected;
      const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
      act(() => listener({ isConnected } as any));
      await advanceTime();
    },

    async openTab(name: string) {
      // React Navigation gives tabs the role `button` on iOS and `tab` on Android.
      const tabs = screen.getAllByRole(/button|tab/, { name: new RegExp(`^${name}(, tab.*)?$`) });
      fireEvent.press(tabs.at(-1));
      await advanceTime();
    },

    async setSystemColorScheme(scheme: 'light' | 'dark') {
      act(() => useSystemColorScheme.setState(scheme));
      await advanceTime();
    },

    async setAppState(state: 'active' | 'background') {
      act(() => appStateListeners.forEach((listener) => listener(state)));
      await advanceTime();
    },
  };
}
