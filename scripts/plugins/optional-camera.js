// The camera permission implies that a camera is required, which would hide the app in Google Play
// from devices that have none.
const { withAndroidManifest } = require('expo/config-plugins');

const FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    modded.modResults.manifest['uses-feature'] = FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return modded;
  });
