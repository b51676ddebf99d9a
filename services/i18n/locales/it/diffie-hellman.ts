import type { Translation } from '../../translation';
import type { diffieHellman as english } from '../en/diffie-hellman';

export const diffieHellman: Translation<typeof english> = {
  intro:
    'Alice e Bob concordano una chiave segreta, anche se chiunque può leggere tutto ciò che si scambiano.',
  example: 'Mostra un esempio con p = 23',
  group: 'Numeri pubblici',
  secrets: 'Segreti',
  field: { p: 'Primo p', g: 'Generatore g', a: 'Segreto a di Alice', b: 'Segreto b di Bob' },
  pHint: 'Scrivi 0x prima delle cifre esadecimali',
  random: 'Casuale',
  secretsHint:
    'Un segreto lasciato vuoto viene estratto a caso. I segreti non vengono mai salvati.',
  size: 'Bit del primo p da generare',
  generate: 'Genera p e g',
  tested: 'Candidati verificati: {{tested, grouped}}',
  generated: 'Sono stati inseriti un primo sicuro p di {{bits}} bit e il suo generatore g',
  run: 'Scambia le chiavi',
  ready: 'Alice e Bob hanno una chiave comune. Seguono i passi.',
  step: {
    group: {
      title: 'Si concordano p e g',
      why: 'Alice e Bob scelgono alla luce del sole un primo p e un generatore g.',
      proved: 'Le divisioni successive dimostrano che questo p è primo.',
      tested: 'Questo p ha superato {{rounds}} iterazioni del test di primalità di Miller-Rabin.',
    },
    a: { title: 'Alice sceglie un segreto', why: 'Non lo dice a nessuno, nemmeno a Bob.' },
    b: { title: 'Bob sceglie un segreto', why: 'Anche lui lo tiene per sé.' },
    drawn: 'Questo è stato estratto dal generatore casuale sicuro del dispositivo.',
    A: {
      title: 'Alice invia A',
      why: 'Eleva g al suo segreto e tiene il resto della divisione per p. Il calcolo è rapido, ma risalire da A ad a è il problema del logaritmo discreto, fuori portata per un primo sicuro abbastanza grande.',
    },
    B: {
      title: 'Bob invia B',
      why: 'Fa lo stesso con il suo segreto. Chi è in ascolto ora conosce p, g, A e B, e nient’altro.',
    },
    aliceKey: {
      title: 'Alice calcola la chiave',
      why: 'Eleva al proprio segreto il numero ricevuto da Bob.',
    },
    bobKey: {
      title: 'Bob calcola la chiave',
      why: 'Eleva al proprio segreto il numero ricevuto da Alice.',
    },
    agree: {
      title: 'Perché le chiavi coincidono',
      why: 'Ogni chiave è g elevato prima a un segreto e poi all’altro, e l’ordine non conta.',
      same: 'Entrambi hanno la stessa K, che non è mai stata inviata.',
    },
  },
};
