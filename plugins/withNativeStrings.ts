import {
  AndroidConfig,
  withInfoPlist,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import englishNotifications from '../src/locales/en/notifications.json';
import englishPermissions from '../src/locales/en/permissions.json';
import portugueseNotifications from '../src/locales/pt/notifications.json';
import portuguesePermissions from '../src/locales/pt/permissions.json';

const PUSH_KEY_PATTERN = /_(title|body)$/;
/** In the order of `getPushTextArguments`. Expo cannot load @bora/core's TypeScript from here. */
const PUSH_ARGUMENT_NAMES = ['time', 'terminus', 'station'];

/** Turns each i18next `{{name}}` into a positional format specifier, such as `%1$s`. */
function convertPlaceholders(text: string, conversion: string): string {
  return text.replace(/{{(\w+)}}/g, (placeholder, name: string) => {
    const index = PUSH_ARGUMENT_NAMES.indexOf(name);
    if (index === -1) throw new Error(`Unknown placeholder ${placeholder} in "${text}"`);
    return `%${index + 1}$${conversion}`;
  });
}

function buildPushStrings(notifications: Record<string, string>, conversion: '@' | 's') {
  return Object.fromEntries(
    Object.entries(notifications)
      .filter(([key]) => PUSH_KEY_PATTERN.test(key))
      .map(([key, text]) => [key, convertPlaceholders(text, conversion)]),
  );
}

function buildLocale(notifications: Record<string, string>, permissions: { location: string }) {
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: permissions.location,
      'Localizable.strings': buildPushStrings(notifications, '@'),
    },
    android: buildPushStrings(notifications, 's'),
  };
}

/** Writes the text that the system shows without running the app: pushes and permission prompts. */
const withNativeStrings: ConfigPlugin = (config) => {
  const en = buildLocale(englishNotifications, englishPermissions);
  const pt = buildLocale(portugueseNotifications, portuguesePermissions);
  config.locales = { en, 'pt-PT': pt };

  // `locales` writes only per-language files. A phone in a third language reads these defaults.
  config = withInfoPlist(config, (mod) => {
    mod.modResults.NSLocationWhenInUseUsageDescription = englishPermissions.location;
    return mod;
  });
  return withStringsXml(config, (mod) => {
    const items = Object.entries(en.android).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
};

export default withNativeStrings;
