import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { FONT_FAMILIES } from '~/shared/consts/typography';

const readJson = (...command) =>
  JSON.parse(execFileSync(process.execPath, [...command, '--json'], { encoding: 'utf8' }));

const config = readJson('scripts/expo.mjs', 'config', '--type', 'introspect');
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;

/** Gradle merges every native library's own permissions into the app's. */
function librariesPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

test('Android asks only for the network and what the background task needs', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const all = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...librariesPermissions(),
  ]);
  const asked = [...all]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks for background fetch and no permission or entitlement', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['fetch']);
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(entitlements).toEqual({});
});

test('phones stay upright, and an iPad turns', () => {
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

test('iOS has a scene, without which version 27 stops the app at launch', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test("Android's navigation bar is left clear, so the app's theme shows through it", () => {
  const { style } = config._internal.modResults.android.styles.resources;
  const items = style.flatMap(({ item }) => item);
  const contrast = items.find(({ $ }) => $.name === 'android:enforceNavigationBarContrast');
  expect(contrast._).toBe('false');
});

test('both phones carry every font under the name that the app asks for', () => {
  const [, { ios, android }] = config.plugins.find(([name]) => name === 'expo-font');
  const families = Object.values(FONT_FAMILIES);
  // iOS knows a font by the PostScript name inside it, and Android a loose file by the file's name.
  const holdsName = (file, name) =>
    readFileSync(file).includes(Buffer.from(name, 'utf16le').swap16());
  expect(families.map((name, index) => holdsName(ios.fonts[index], name))).not.toContain(false);
  expect(infoPlist.UIAppFonts).toHaveLength(families.length);
  expect(android.fonts.map((font) => font.fontFamily ?? font.match(/(\w+)\.ttf$/)[1])).toEqual(
    families
  );
});

test("both phones declare English and Arabic, and leave direction to the app's own language", () => {
  const strings = config._internal.modResults.android.strings.resources.string;
  expect(infoPlist).toMatchObject({
    CFBundleLocalizations: ['en', 'ar'],
    ExpoLocalization_supportsRTL: false,
  });
  expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  expect(manifest.application[0].$).toMatchObject({
    'android:localeConfig': '@xml/locales_config',
    // Without it Android's views ignore the direction that the app gives them.
    'android:supportsRtl': 'true',
  });
  expect(config.locales.ar).toEqual({
    ios: { CFBundleDisplayName: 'محوّل الخليج' },
    android: { app_name: 'محوّل الخليج' },
  });
});
