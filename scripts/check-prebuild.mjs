// Generates both native projects in a scratch folder, which needs no SDK, and checks what a phone
// build would be given.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { test } from 'node:test';
import { run } from './run.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'hourly-diary-prebuild-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));
for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'scripts']) {
  cpSync(name, join(scratch, name), { recursive: true });
}
symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
process.chdir(scratch);
const manifestBefore = readFileSync('package.json', 'utf8');
run('npm run --silent native');

const read = (path) => readFileSync(path, 'utf8');
const has = (path, text) => assert.ok(read(path).includes(text), `${path} lacks ${text}`);
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const IOS_APP = 'ios/HourlyDiary';
const APP_DELEGATE = `${IOS_APP}/AppDelegate.swift`;

test('package.json is left as it was', () => assert.equal(read('package.json'), manifestBefore));

test('both apps have their id, and the scheme that sign-in returns to', () => {
  has('android/app/build.gradle', "applicationId 'app.hourlydiary'");
  has(MANIFEST, 'android:scheme="app.hourlydiary"');
  has(`${IOS_APP}.xcodeproj/project.pbxproj`, 'PRODUCT_BUNDLE_IDENTIFIER = "app.hourlydiary"');
  assert.match(
    read(`${IOS_APP}/Info.plist`),
    /URLSchemes<\/key>\s*<array>\s*<string>app.hourlydiary</,
  );
});

test('the iPhone app starts from a scene, and only from there', () => {
  assert.match(
    read(`${IOS_APP}/Info.plist`),
    /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</s,
  );
  has(APP_DELEGATE, 'class SceneDelegate: ExpoAppSceneDelegate');
  has(APP_DELEGATE, 'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  assert.doesNotMatch(read(APP_DELEGATE), /startReactNative/);
});

test('a shortcut that opens the app is passed to entry points that the library still has', () => {
  const library = 'node_modules/expo-quick-actions';
  has(APP_DELEGATE, 'didFinishLaunchingWithOptions: [.shortcutItem: item]');
  has(`${library}/ios/AppDelegate.swift`, 'launchOptions?[.shortcutItem]');
  has('android/app/src/main/java/app/hourlydiary/MainActivity.kt', 'handleShortcutIntent(intent)');
  has(
    `${library}/android/src/main/java/expo/modules.quickactions/ExpoQuickActionsModule.kt`,
    'fun handleShortcutIntent(intent: Intent)',
  );
});

test('Android is asked for only the permissions in use', () => {
  const asked = [...read(MANIFEST).matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(asked.sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('iOS is asked for no protected resource and no push entitlement', () => {
  assert.doesNotMatch(read(`${IOS_APP}/Info.plist`), /UsageDescription|UIFileSharingEnabled/);
  assert.doesNotMatch(read(`${IOS_APP}/HourlyDiary.entitlements`), /<key>/);
});

test('the diary stays out of backups', () => {
  has(MANIFEST, 'android:allowBackup="false"');
  has(MANIFEST, 'android:dataExtractionRules="@xml/no_backup"');
  has(`${RESOURCES}/xml/no_backup.xml`, '<exclude domain="file" path="." />');
  has(APP_DELEGATE, 'isExcludedFromBackup = true');
  // The folder that is marked must still be the one that expo-sqlite uses.
  has(
    'node_modules/expo-sqlite/ios/SQLiteModule.swift',
    'documentDirectory?.appendingPathComponent("SQLite")',
  );
});

test('Gradle can find the core of notifee', () => {
  const [, repositories] = read('android/gradle.properties').match(/extraMavenRepos=(.*)/);
  const [{ url }] = JSON.parse(repositories);
  assert.ok(existsSync(resolve('android/app', url, 'app/notifee/core')));
});

test('Android draws edge to edge, and resizes for the keyboard', () => {
  has('android/gradle.properties', 'edgeToEdgeEnabled=true');
  has(MANIFEST, 'android:windowSoftInputMode="adjustResize"');
});

test('the icons and the splash are in place', () => {
  has(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`, '@mipmap/ic_launcher_monochrome');
  has(`${RESOURCES}/values/styles.xml`, '@drawable/splashscreen_logo');
  has(`${IOS_APP}/Images.xcassets/AppIcon.appiconset/Contents.json`, '.png');
  has(`${IOS_APP}/SplashScreen.storyboard`, 'SplashScreenLogo');
});

for (const platform of ['android', 'ios']) {
  test(`autolinking finds every package with ${platform} code`, () => {
    const found = (command) =>
      JSON.parse(execSync(`npx expo-modules-autolinking ${command} -p ${platform} --json`));
    const linked = [
      ...found('resolve').modules.map((module) => module.packageName),
      ...Object.keys(found('react-native-config').dependencies),
    ];
    const { dependencies, devDependencies } = JSON.parse(read('package.json'));
    const native = Object.keys({ ...dependencies, ...devDependencies }).filter((name) =>
      ['android/build.gradle', platform].every((path) =>
        existsSync(join('node_modules', name, path)),
      ),
    );
    assert.ok(native.includes('expo-sqlite'));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });
}
