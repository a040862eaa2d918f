const {
  withAppDelegate,
  withInfoPlist,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

// expo-quick-actions looks for its first action in the launch options, which scenes leave empty.
// It is handed over before React Native starts, since the module reads it once, as it is made.
const SCENE_DELEGATE = `
class SceneDelegate: ExpoAppSceneDelegate {
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let item = connectionOptions.shortcutItem {
      _ = ExpoQuickActionsAppDelegate().application(
        UIApplication.shared, didFinishLaunchingWithOptions: [.shortcutItem: item])
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }
}
`;

const withSceneDelegate = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(SCENE_DELEGATE)) return mod;
    mod.modResults.contents = `internal import ExpoQuickActions\n${contents}${SCENE_DELEGATE}`;
    return mod;
  });

const withSceneDelegateInManifest = (config) =>
  withInfoPlist(config, (mod) => {
    const manifest = mod.modResults.UIApplicationSceneManifest;
    if (!manifest) throw new Error('List withLaunchShortcut before expo-build-properties');
    const [scene] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    scene.UISceneDelegateClassName = '$(PRODUCT_MODULE_NAME).SceneDelegate';
    return mod;
  });

// Back can end the activity and leave JavaScript running. The library would then tell it nothing
// of the shortcut that starts the next activity.
const CREATE_ANCHOR = '    super.onCreate(null)';
const SEND_SHORTCUT = `    if (savedInstanceState == null &&
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) == 0) {
      expo.modules.quickactions.ExpoQuickActionsModule.handleShortcutIntent(intent)
    }
`;

const withShortcutToRunningApp = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(SEND_SHORTCUT)) return mod;
    if (!contents.includes(CREATE_ANCHOR)) {
      throw new Error('withLaunchShortcut cannot find where MainActivity.kt is created');
    }
    mod.modResults.contents = contents.replace(CREATE_ANCHOR, SEND_SHORTCUT + CREATE_ANCHOR);
    return mod;
  });

/** Lets "Log this hour" on the app's icon reach an app that is not on screen yet. */
module.exports = (config) =>
  withPlugins(config, [withSceneDelegate, withSceneDelegateInManifest, withShortcutToRunningApp]);
