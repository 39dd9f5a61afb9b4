import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { getPushTextKeys, pushKindSchema } from '@bora/core';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../../../dev/stack/metro';

const PREBUILD_TIMEOUT_MS = 180_000;
const CONFIG_PATHS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/locales'];
const PUSH_TEXT_KEYS = pushKindSchema.options.map(getPushTextKeys);

let projectDirectory: string;

function runExpo(commandArguments: string[], environment: Record<string, string> = {}): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_RELAY_URL: '', ...environment },
  });
}

const getAndroidPath = (filePath: string) =>
  path.join(projectDirectory, 'android/app/src/main', filePath);
const readAndroidFile = (filePath: string) => readFileSync(getAndroidPath(filePath), 'utf8');
const readIosFile = (filePath: string) =>
  readFileSync(path.join(projectDirectory, 'ios/Bora', filePath), 'utf8');

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'bora-prebuild-'));
  for (const configPath of CONFIG_PATHS) {
    cpSync(configPath, path.join(projectDirectory, configPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  it.each(['dark', 'tinted'])('has a %s icon', (appearance) => {
    expect(readIosFile('Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
      `"value": "${appearance}"`,
    );
  });

  it('has a dark splash screen', () => {
    expect(readIosFile('Images.xcassets/SplashScreenBackground.colorset/Contents.json')).toContain(
      '"value": "dark"',
    );
  });

  it('may send time-sensitive notifications', () => {
    expect(readIosFile('Bora.entitlements')).toMatch(/time-sensitive<\/key>\s*<true\/>/);
  });

  it('asks for location while in use, and for the local network in development builds', () => {
    expect(readIosFile('Info.plist').match(/\w+(?=UsageDescription)/g)).toEqual([
      'NSLocalNetwork',
      'NSLocationWhenInUse',
    ]);
  });

  it('has no background mode', () => {
    expect(readIosFile('Info.plist')).not.toContain('UIBackgroundModes');
  });

  it('moves debug information out of the release bytecode', () => {
    expect(readIosFile('../Bora.xcodeproj/project.pbxproj')).toMatch(
      /SOURCEMAP_FILE = [^}]+};\s*name = Release;/,
    );
  });

  it('declares no tracking', () => {
    expect(readIosFile('PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it.each([
    ['Info.plist', 'Bora uses your location'],
    ['Supporting/en.lproj/InfoPlist.strings', 'Bora uses your location'],
    ['Supporting/pt-PT.lproj/InfoPlist.strings', 'A Bora usa a sua localização'],
  ])('explains the location prompt in %s', (filePath, expectedText) => {
    expect(readIosFile(filePath)).toContain(expectedText);
  });

  describe.each(['en', 'pt-PT'])('in %s', (language) => {
    it.each(PUSH_TEXT_KEYS)(
      'has $titleKey, and $bodyKey with three arguments',
      ({ titleKey, bodyKey }) => {
        expect(readIosFile(`Supporting/${language}.lproj/Localizable.strings`)).toMatch(
          new RegExp(`${titleKey} = ".+";\n${bodyKey} = ".*%1\\$@.*%2\\$@.*%3\\$@.*";`),
        );
      },
    );
  });
});

describe('the Android project', () => {
  it('requests only location, network and vibration', () => {
    const permissions = readAndroidFile('AndroidManifest.xml').match(
      /(?<=permission\.)\w+(?="\/>)/g,
    );
    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('removes the storage permission that a library merges in', () => {
    expect(readAndroidFile('AndroidManifest.xml')).toContain(
      'READ_EXTERNAL_STORAGE" tools:node="remove"',
    );
  });

  it('keeps the default Hermes flags, which move debug information out of the bytecode', () => {
    expect(readAndroidFile('../../build.gradle')).not.toMatch(/^\s*hermesFlags/m);
  });

  it('allows no backup', () => {
    expect(readAndroidFile('AndroidManifest.xml')).toContain('android:allowBackup="false"');
  });

  it('does not register with Firebase at launch', () => {
    expect(readAndroidFile('AndroidManifest.xml')).toContain(
      'auto_init_enabled" android:value="false"',
    );
  });

  it.each(['foreground', 'monochrome'])('has an adaptive icon with a %s layer', (layer) => {
    expect(readAndroidFile('res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(`<${layer} `);
  });

  it.each(['drawable-mdpi/notification_icon.png', 'drawable-night-mdpi/splashscreen_logo.png'])(
    'has %s',
    (imagePath) => {
      expect(existsSync(getAndroidPath(`res/${imagePath}`))).toBe(true);
    },
  );

  it('gives native controls the accent colour', () => {
    expect(readAndroidFile('res/values/styles.xml')).toContain('"colorAccent">@color/colorPrimary');
  });

  describe.each(['values', 'values-b+en', 'values-b+pt+PT'])('in %s', (directory) => {
    it.each(PUSH_TEXT_KEYS)(
      'has $titleKey, and $bodyKey with three arguments',
      ({ titleKey, bodyKey }) => {
        expect(readAndroidFile(`res/${directory}/strings.xml`)).toMatch(
          new RegExp(`"${titleKey}">.+\n.*"${bodyKey}">.*%1\\$s.*%2\\$s.*%3\\$s`),
        );
      },
    );
  });
});

describe('a production build with no relay URL', () => {
  const expectedMessage = 'A production build needs EXPO_PUBLIC_RELAY_URL';

  it('fails in expo export', () => {
    expect(() => runExpo(['export'], { NODE_ENV: '' })).toThrow(expectedMessage);
  });

  it('fails on EAS Build', () => {
    expect(() => runExpo(['config'], { EAS_BUILD_PROFILE: 'production' })).toThrow(expectedMessage);
  });
});
