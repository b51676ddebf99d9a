import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  empty: 'Ancora nessun calcolo',
  cut: 'Mostrato in parte',
  latest: 'Ultimo calcolo: {{expression}}',
  opens: 'Apre la Calcolatrice',
};
