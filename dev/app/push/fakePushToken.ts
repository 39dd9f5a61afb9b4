import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

export function createFakePushToken(): string {
  return `${Platform.OS === 'android' ? 'fcm' : 'apns'}:${randomUUID()}`;
}
