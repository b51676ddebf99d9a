export const settings = {
  appearance: 'Appearance',
  numbers: 'Numbers',
  theme: { label: 'Theme', system: 'System', dark: 'Dark', light: 'Light' },
  language: { label: 'Language', system: 'System', en: 'English', it: 'Italiano' },
  accent: {
    label: 'Accent colour',
    hex: 'Hex colour',
    invalid: 'Type six hex digits, such as #FFB534.',
    amber: 'Amber',
    orange: 'Orange',
    red: 'Red',
    pink: 'Pink',
    violet: 'Violet',
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
  },
  groupDigits: 'Group digits',
  angleUnit: { label: 'Angle unit', deg: 'Degrees', rad: 'Radians' },
  decimalPlaces: {
    label: 'Decimal places',
    hint: 'From {{min}} to {{max}}. Exact results are never rounded.',
  },
  maxDigits: {
    label: 'Maximum digits',
    hint: 'From {{min}} to {{max}}. The Calculator asks before it computes a longer result.',
  },
  outOfRange: 'Type a whole number from {{min}} to {{max}}. The setting is still {{value}}.',
  clear: {
    action: 'Clear history',
    title: 'Clear all history?',
    message: 'Every entry and tag will be deleted, starred entries too. This cannot be undone.',
    done: 'History cleared',
    failed:
      'History could not be cleared. If the app is open in another tab, close that one and reload this one.',
  },
};
