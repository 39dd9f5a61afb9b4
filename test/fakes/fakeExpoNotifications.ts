// Replaces expo-notifications, whose Android native modules jest-expo does not provide.
export { PermissionStatus } from 'expo';
export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getExpoPushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
