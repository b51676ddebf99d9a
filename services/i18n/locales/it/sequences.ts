import type { Translation } from '../../translation';
import type { sequences as english } from '../en/sequences';

export const sequences: Translation<typeof english> = {
  type: 'Successione',
  fibonacci: {
    name: 'Fibonacci',
    start: '0, 1, 1, 2, 3, 5, 8, …',
    about: 'Ogni termine è la somma dei due che lo precedono.',
  },
  catalan: {
    name: 'Catalan',
    start: '1, 1, 2, 5, 14, 42, …',
    about: 'In quanti modi si possono disporre n coppie di parentesi ben bilanciate.',
  },
  bell: {
    name: 'Bell',
    start: '1, 1, 2, 5, 15, 52, …',
    about: 'In quanti modi si possono dividere in gruppi n oggetti distinti.',
  },
  factorial: {
    name: 'Fattoriale',
    start: '1, 1, 2, 6, 24, 120, …',
    about: 'Il prodotto dei numeri da 1 a n: in quanti modi si possono ordinare n oggetti.',
  },
  index: 'Indice n',
  hint: 'Da 0 a {{most, grouped}}',
  outOfRange: 'L’indice deve essere compreso tra 0 e {{most, grouped}}',
  example: 'Prova l’indice {{n}}',
  send: 'Invia alla Calcolatrice',
};
