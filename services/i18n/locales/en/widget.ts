export const widget = {
  empty: 'No calculation yet',
  cut: 'Shown in part',
  latest: 'Latest calculation: {{expression}}',
  opens: 'Opens the Calculator',
};
