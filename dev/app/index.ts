import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// The native map throws on import in a browser, so each platform loads only its own module.
const DevelopmentApp = lazy(async () =>
  Platform.OS === 'web'
    ? { default: (await import('./BrowserApp')).BrowserApp }
    : { default: (await import('./PhoneApp')).PhoneApp },
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevelopmentApp)));
