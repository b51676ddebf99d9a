export const common = {
  appName: 'Arbitrary Precision Calculator',
  tabs: {
    label: 'Sections',
    calculator: 'Calculator',
    history: 'History',
    tools: 'Tools',
    settings: 'Settings',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  undo: 'Undo',
  working: 'Working…',
  cancelled: 'Cancelled before it finished.',
  timeTaken: 'Took {{time}}',
  sideways: 'Scroll sideways for more',
  settingsNotSaved: 'Settings could not be saved. Your change holds until you close the app.',
  notFound: {
    title: 'Page not found',
    message: 'There is nothing at this address.',
    action: 'Open the Calculator',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen stopped working. Your history and settings are safe.',
  },
};
