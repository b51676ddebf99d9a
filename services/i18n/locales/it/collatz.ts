import type { Translation } from '../../translation';
import type { collatz as english } from '../en/collatz';

export const collatz: Translation<typeof english> = {
  start: 'Valore iniziale',
  hint: 'Un intero da 1 in su, o un’espressione',
  run: 'Segui il percorso',
  intro: {
    title: 'Si arriva sempre a 1?',
    message:
      'Se il numero è pari dimezzalo; se è dispari triplicalo e aggiungi 1. Poi ripeti. Nessuno ha mai trovato un numero che non arrivi a\u00A01.',
  },
  path: 'Percorso',
  logScale: 'Scala logaritmica',
  stepAxis: 'passo',
  valueAxis: 'valore',
  chart:
    'Grafico del valore dal passo 0 al passo {{steps, grouped}}, con il picco al passo {{peakStep, grouped}}',
  position: 'Passo {{step, grouped}} di {{steps, grouped}}',
  play: 'Riproduci',
  pause: 'Pausa',
  speed: 'Velocità',
  steps: 'Passi',
  peak: 'Picco',
  peakAt: 'Picco, al passo {{step, grouped}}',
  peakSoFarAt: 'Picco prima dell’arresto, al passo {{step, grouped}}',
  reached_one: 'Arriva a 1 in {{count, grouped}} passo',
  reached_other: 'Arriva a 1 in {{count, grouped}} passi',
  stopped: 'Il calcolo si è fermato al limite di {{count, grouped}} passi, prima di arrivare a 1.',
};
