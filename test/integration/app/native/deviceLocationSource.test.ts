import * as Location from 'expo-location';
import { deviceLocationSource } from '@/services/location/deviceLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeLocation: any = Location;
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

describe('deviceLocationSource', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, true, 'granted'],
    [{ granted: true, canAskAgain: true }, false, 'servicesOff'],
    [{ granted: false, canAskAgain: true }, true, 'undetermined'],
    [{ granted: false, canAskAgain: false }, true, 'denied'],
  ])('maps %j with services enabled %s to %s', async (permission, isEnabled, expectedAccess) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
    nativeLocation.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    expect(await deviceLocationSource.getAccess()).toBe(expectedAccess);
  });

  it('removes a watch that is stopped before it has started', async () => {
    const subscription = { remove: jest.fn() };
    nativeLocation.watchPositionAsync.mockResolvedValue(subscription);

    const stopWatch = deviceLocationSource.watchPosition(jest.fn());
    stopWatch();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('reports the magnetic heading until the true heading is known', () => {
    const onHeading = jest.fn();
    nativeLocation.watchHeadingAsync.mockImplementation(async (listener) =>
      listener({ trueHeading: -1, magHeading: 92 }),
    );
    deviceLocationSource.watchHeading(onHeading);
    expect(onHeading).toHaveBeenCalledWith(92);
  });
});
