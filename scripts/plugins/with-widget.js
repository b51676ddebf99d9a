/** The config plugin of the home screen widget: both libraries' plugins, and what they leave out. */
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const NAME = 'LatestCalculation';

/** What the system's widget picker says. */
const PICKER = {
  en: { title: 'Latest calculation', about: 'Your latest expression and its result.' },
  it: { title: 'Ultimo calcolo', about: 'L’ultima espressione e il suo risultato.' },
};

/** expo-widgets declares push notifications and Live Activities whether or not they are used. */
function withoutUnusedCapabilities(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
}

/** It would serve the widget's picture to any app. scripts/patches hands it to the launcher. */
function withoutPictureProvider(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
    const others = (application.provider ?? []).filter(({ $ }) => $['android:name'] !== name);
    application.provider = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    return mod;
  });
}

/** The extension has no string tables, so its source chooses the language. */
function withIosPickerTexts(config) {
  return withDangerousMod(config, [
    'ios',
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'ExpoWidgetsTarget', `${NAME}.swift`);
      const italian = 'Locale.preferredLanguages.first?.hasPrefix("it") == true';
      let source = readFileSync(file, 'utf8');
      for (const [key, english] of Object.entries(PICKER.en)) {
        source = source.replace(`"${english}"`, `${italian} ? "${PICKER.it[key]}" : "${english}"`);
      }
      writeFileSync(file, source);
      return mod;
    },
  ]);
}

function withAndroidPickerTexts(config) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [folder, texts] of Object.entries({ values: PICKER.en, 'values-it': PICKER.it })) {
        const strings = Object.entries(texts).map(
          ([key, text]) => `  <string name="widget_${key}">${text}</string>\n`,
        );
        mkdirSync(join(resources, folder), { recursive: true });
        writeFileSync(
          join(resources, folder, 'widget.xml'),
          `<resources>\n${strings.join('')}</resources>\n`,
        );
      }
      return mod;
    },
  ]);
}

module.exports = (config) =>
  // A mod runs after those that are listed below it.
  withPlugins(config, [
    withoutUnusedCapabilities,
    withoutPictureProvider,
    withIosPickerTexts,
    withAndroidPickerTexts,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widget`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: [
          {
            name: NAME,
            displayName: PICKER.en.title,
            description: PICKER.en.about,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          './assets/fonts/JetBrainsMono-NoLigatures.ttf',
          require.resolve('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf'),
        ],
        widgets: [
          {
            name: NAME,
            label: '@string/widget_title',
            description: '@string/widget_about',
            minWidth: '180dp',
            minHeight: '110dp',
            // Android limits the memory of a widget's pictures to that of one and a half screens.
            maxResizeHeight: '240dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
  ]);
