export const scan = {
  title: 'Scan',
  open: 'Scan an expression with the camera',
  purpose: 'Scan reads an expression from a photo, which stays on this device and is then deleted.',
  asking: 'Waiting for the camera',
  preview: 'Camera preview',
  aim: 'Hold the expression level, close and in good light.',
  capture: 'Capture',
  reading: 'Reading…',
  found: 'Found {{text}}. Check it, then use it.',
  expression: 'Expression',
  check: 'Check every digit and sign. Powers and ÷ are often misread.',
  beforeTidying: 'Before tidying',
  lines: 'Lines in the photo',
  use: 'Use',
  useSpoken: 'Use in the Calculator',
  rescan: 'Scan again',
  nothing: {
    title: 'No expression found',
    message: 'Move closer, add light and keep the line level. Print reads better than handwriting.',
  },
  failed: {
    title: 'The photo could not be read',
    message: 'Try again, or type the expression in the Calculator.',
  },
  denied: {
    title: 'Camera access is off',
    onPhone: 'Allow the camera in this app’s settings.',
    inBrowser:
      'Open the site settings from the icon beside the address bar, allow the camera, then try again.',
    openSettings: 'Open settings',
    notOpened: 'Settings did not open. Open them from the home screen and find this app.',
  },
  unavailable: {
    title: 'No camera available',
    message: 'Check that this device has a camera and that no other app is using it.',
  },
};
