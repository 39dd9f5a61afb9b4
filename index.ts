import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import type { AppDependencies } from '@/contexts/DependenciesContext';
import { phoneDependencies } from '@/phoneDependencies';
import { createDevicePushDependencies } from '@/services/notifications/devicePushDependencies';

const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;
if (!relayUrl) throw new Error('EXPO_PUBLIC_RELAY_URL must be set when the app is built');

const dependencies: AppDependencies = {
  relayUrl,
  ...phoneDependencies,
  ...createDevicePushDependencies(),
};

registerRootComponent(() => createElement(App, { dependencies }));
