import type { Translation } from '../../translation';
import type { grapher as english } from '../en/grapher';

export const grapher: Translation<typeof english> = {
  radians: 'In radianti',
  plot: 'Grafico con x da {{left}} a {{right}} e y da {{bottom}} a {{top}}',
  function: 'Funzione {{name}}',
  show: 'Mostra {{name}}',
  remove: 'Rimuovi {{name}}',
  add: 'Aggiungi una funzione',
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  reset: 'Ripristina la vista',
  zoomAxes: {
    label: 'Assi su cui agisce lo zoom',
    both: 'Zoom su x e y',
    x: 'Zoom solo su x',
    y: 'Zoom solo su y',
  },
  traceHint: 'Tocca il grafico per i valori',
  traceLeft: 'Sposta il cursore di un passo a sinistra',
  traceRight: 'Sposta il cursore di un passo a destra',
  undefined: '{{name}} non è definita',
  overflow: '{{name}} è troppo grande per il grafico',
};
