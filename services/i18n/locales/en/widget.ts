export const widget = {
  empty: 'No calculation yet',
  cut: 'Shown in part',
  cutFraction: 'Part of a fraction',
  latest: 'Latest calculation: {{expression}}',
  opens: 'Opens the Calculator',
};
