/** What `expo prebuild` writes for the two phones, read from a scratch copy of the project. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

import { expect, test } from '@playwright/test';

import { WIDGET_NAME } from '@/components/widget/name';

const PROJECT = resolve(__dirname, '../..');
const NOT_COPIED = /^(\..*|android|build|dist|ios|node_modules|public|test-results)$/;
const ANDROID_MAIN = 'android/app/src/main';
const IOS_APP = 'ios/ArbitraryPrecisionCalculator';

let scratch: string;

const read = (path: string) => readFileSync(resolve(scratch, path), 'utf8');
const manifest = () => read(`${ANDROID_MAIN}/AndroidManifest.xml`);

function npx(cwd: string, command: string): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', command.split(' '), { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** The manifests of the libraries that are linked into a release build. */
function libraryManifests(): string[] {
  const linked = ['resolve', 'react-native-config'].map((command) =>
    npx(PROJECT, `expo-modules-autolinking ${command} --platform android --json`),
  );
  return [...linked.join().matchAll(/"sourceDir":"(.*?)"/g)]
    .map(([, folder]) => folder)
    .concat(join(PROJECT, 'node_modules/react-native/ReactAndroid'))
    .flatMap((folder) =>
      ['main', 'release'].map((set) => join(folder, 'src', set, 'AndroidManifest.xml')),
    )
    .filter(existsSync);
}

function permissions(xml: string) {
  return [...xml.matchAll(/<uses-permission[^>]*android:name="(.*?)"[^>]*>/g)].map(
    ([element, name]) => ({ name, removed: element.includes('tools:node="remove"') }),
  );
}

test.beforeAll(() => {
  scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
  cpSync(PROJECT, scratch, {
    recursive: true,
    filter: (path) => !NOT_COPIED.test(relative(PROJECT, path)),
  });
  symlinkSync(join(PROJECT, 'node_modules'), join(scratch, 'node_modules'));
  npx(scratch, 'expo prebuild --no-install');
});

test.afterAll(() => rmSync(scratch, { recursive: true, force: true }));

test('Android asks for the camera and the network only, libraries included', () => {
  const libraries = libraryManifests();
  expect(libraries.join()).toMatch(/expo-file-system.*ml-kit/);
  const asked = [manifest(), ...libraries.map(read)].flatMap(permissions);
  const removed = permissions(manifest()).flatMap(({ name, removed }) => (removed ? [name] : []));
  const merged = new Set(asked.map(({ name }) => name).filter((name) => !removed.includes(name)));
  expect([...merged].sort()).toEqual(['android.permission.CAMERA', 'android.permission.INTERNET']);
});

test('Android does not require a camera', () => {
  expect(manifest()).toContain('"android.hardware.camera" android:required="false"');
});

test('Android neither backs up nor transfers any data', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  const [, name] = manifest().match(/android:dataExtractionRules="@(.*?)"/) ?? [];
  const rules = read(`${ANDROID_MAIN}/res/${name}.xml`);
  expect(rules).not.toContain('<include');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const [, body] = rules.split(new RegExp(`</?${section}>`));
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(body).toContain(`<exclude domain="${domain}" path="."/>`);
    }
  }
});

test('iOS asks for the camera only, and says why in English and Italian', () => {
  const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
  expect(read(`${IOS_APP}/Info.plist`).match(/\w+UsageDescription/g)).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  // The second is the development client's, and a build phase takes it out of release builds.
  expect(project).toContain('Strip Local Network Keys for Release');

  for (const [locale, reason] of Object.entries({ en: 'The camera', it: 'La fotocamera' })) {
    const strings = `${locale}.lproj/InfoPlist.strings`;
    expect(project).toContain(strings);
    expect(read(`${IOS_APP}/Supporting/${strings}`)).toMatch(
      new RegExp(`NSCameraUsageDescription"? = "${reason} `),
    );
  }
});

test('iOS has the widget extension, which shares an app group and nothing else', () => {
  expect(read(`${IOS_APP}.xcodeproj/project.pbxproj`)).toMatch(
    /productName = "?ExpoWidgetsTarget"?;[^}]*com\.apple\.product-type\.app-extension/,
  );
  const source = read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
  expect(source).toContain(`let name: String = "${WIDGET_NAME}"`);
  expect(source).toContain('? "Ultimo calcolo" : "Latest calculation"');
  const [app, widget] = [
    `${IOS_APP}/ArbitraryPrecisionCalculator`,
    'ios/ExpoWidgetsTarget/ExpoWidgetsTarget',
  ].map((file) => read(`${file}.entitlements`).match(/(?<=<key>|<string>)[^<]+/g));
  expect(app).toEqual(['com.apple.security.application-groups', expect.stringMatching(/^group/)]);
  expect(widget).toEqual(app);
});

test('Android has the widget receiver, its fonts, and one widget library only', () => {
  expect(manifest()).toContain(`<receiver android:name=".widget.${WIDGET_NAME}"`);
  expect(read(`${ANDROID_MAIN}/res/values-it/widget.xml`)).toContain('Ultimo calcolo');
  for (const font of ['JetBrainsMono-NoLigatures', 'BarlowCondensed_600SemiBold']) {
    expect(existsSync(join(scratch, ANDROID_MAIN, `assets/fonts/${font}.ttf`))).toBe(true);
  }
  // Linked together, the two bring duplicate WorkManager classes and the build fails.
  const libraries = libraryManifests().join();
  expect(libraries).toContain('react-native-android-widget');
  expect(libraries).not.toContain('expo-widgets');
});

test("no other Android app can read the widget's picture", () => {
  const library = 'node_modules/react-native-android-widget/android/src/main/java';
  const drawing = read(`${library}/com/reactnativeandroidwidget/RNWidget.java`);
  expect(drawing).toContain('setImageViewBitmap');
  expect(drawing).not.toMatch(/setImageViewUri|= saveBitmapToDisk/);
  expect(manifest()).toMatch(/<provider [^>]*RNWidgetImageProvider" tools:node="remove"/);
  expect(manifest()).toContain('xmlns:tools=');
});
