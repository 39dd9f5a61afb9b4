import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useFavoritesStore } from '@/stores/favoritesStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { createTestApp } from '../../support/app/testApp';

describe('launch', () => {
  it('keeps the installId across restarts', async () => {
    const app = createTestApp();
    await app.launch();
    const { installId } = useSettingsStore.getState();

    screen.unmount();
    await app.launch();

    expect(useSettingsStore.getState().installId).toBe(installId);
  });

  it.each([
    ['truncated JSON', '{"state":{"favor'],
    ['a wrong shape', '{"state":{"favorites":7},"version":1}'],
  ])('resets only the stored value that has %s', async (_fault, storedValue) => {
    const app = createTestApp();
    updateSettings({ walkingPace: 'fast' });
    await AsyncStorage.setItem('bora.favorites', storedValue);

    await app.launch();

    expect(useFavoritesStore.getState().favorites).toEqual([]);
    expect(useSettingsStore.getState().walkingPace).toBe('fast');
  });
});
