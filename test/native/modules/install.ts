import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { loaded } from '../AppRun';
import { replaceViews } from './views';

const replace = (path, module) =>
  jest.doMock(`react-native/Libraries/${path}`, () => ({ __esModule: true, default: module }));

/** Gives a new run of the app this phone's native side. The libraries' JavaScript stays real. */
export function installNativeSide(run, phone) {
  const { disk, system, notifications, server } = phone;
  system.attach(run);
  replaceViews(run, phone);
  replace('AppState/AppState', system.appStateModule());
  replace('Linking/Linking', system.linkingModule());
  Intl.DateTimeFormat = system.dateTimeFormat();

  const { window } = system;
  const reactNativeModules = {
    DeviceInfo: { getConstants: () => ({ Dimensions: { window, screen: window } }) },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => system.setAppState('background') },
    NotifeeApiModule: notifications.module(run),
    RNCNetInfo: system.netInfoModule(),
  };
  Object.defineProperties(
    loaded('react-native').NativeModules,
    Object.getOwnPropertyDescriptors(reactNativeModules),
  );

  const expoModules = {
    ExpoCrypto: {
      randomUUID,
      getRandomValues: randomFillSync,
      digestStringAsync: run.async((algorithm, text, { encoding }) =>
        createHash(algorithm).update(text).digest(encoding),
      ),
    },
    ExpoHaptics: system.hapticsModule(),
    ExpoLinking: system.expoLinkingModule(),
    ExpoSecureStore: disk.secureStoreModule(run),
    ExpoSQLite: disk.sqliteModule(run),
    ExpoWebBrowser: system.webBrowserModule(),
  };
  const core = loaded('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const fromPreset = core[lookUp];
    core[lookUp] = (name) => expoModules[name] ?? fromPreset(name);
  }
  globalThis.expo.modules.ExpoQuickActions = system.quickActionsModule();

  // The body is read at once, so that nothing is left to arrive outside `wait`.
  const fetch = run.async(async (url, init) => {
    if (!system.isConnected) throw new TypeError('Network request failed');
    run.log.requests.push(new URL(url).pathname);
    const response = await server.fetch(url, init);
    const { ok, status, headers } = response;
    const body = await response.text();
    return { ok, status, headers, text: async () => body, json: async () => JSON.parse(body) };
  }, 'network');
  jest.doMock('expo/src/winter/fetch', () => ({ fetch }));
  globalThis.fetch = fetch;

  const idle = { didTimeout: false, timeRemaining: () => 50 };
  globalThis.requestIdleCallback = (work) => setTimeout(work, 1, idle);
  globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);
  process.env.EXPO_PUBLIC_API_URL = server.url;
}
