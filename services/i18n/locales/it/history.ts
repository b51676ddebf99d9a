import type { Translation } from '../../translation';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  search: 'Cerca nella cronologia',
  searchShort: 'Cerca',
  clearSearch: 'Cancella la ricerca',
  inside: 'Trovato nelle voci lunghe',
  searching: 'Ricerca nelle voci lunghe…',
  starredEntry: 'Tra i preferiti',
  starred: 'Preferiti',
  tagNamed: 'Etichetta: {{name}}',
  edit: 'Modifica etichette e preferiti',
  done: 'Fine',
  open: 'Apre questo calcolo',
  star: 'Preferito: {{expression}}',
  delete: 'Elimina',
  deleteNamed: 'Elimina {{expression}}',
  deleted: 'Voce eliminata',
  truncated: 'Salvato in parte',
  wholeDigits: '{{count, grouped}} cifre intere',
  empty: {
    title: 'Ancora nessun calcolo',
    message: 'Premi “=” e il risultato viene salvato qui.',
    action: 'Apri la Calcolatrice',
  },
  noMatch: { title: 'Nessuna voce trovata', action: 'Rimuovi i filtri' },
  unavailable: {
    title: 'Impossibile aprire la cronologia',
    browser:
      'Se l’app è aperta in un’altra scheda, chiudila e ricarica questa. La Calcolatrice funziona comunque.',
    phone:
      'Lo spazio potrebbe essere esaurito. Liberane un po’ e riprova. La Calcolatrice funziona comunque.',
    reload: 'Ricarica',
  },
  notOpened: 'Impossibile leggere questa voce. Riprova.',
  notRestored: 'Impossibile ripristinare la voce. Lo spazio potrebbe essere esaurito.',
  kind: {
    calc: 'Calcolo',
    sequence: 'Successione',
    numberTheory: 'Teoria dei numeri',
    matrix: 'Matrice',
    finance: 'Finanza',
    conversion: 'Conversione',
  },
  notChanged:
    'Impossibile salvare la modifica. Lo spazio potrebbe essere esaurito. Le voci sono rimaste com’erano.',
  tag: {
    add: 'Aggiungi etichetta',
    save: 'Aggiungi',
    addTo: 'Aggiungi etichetta a {{expression}}',
    name: 'Nome dell’etichetta',
    remove: 'Rimuovi l’etichetta {{name}}',
    length: 'Un’etichetta ha da 1 a 24 caratteri.',
    separator: 'Un’etichetta non può contenere “;”.',
  },
  export: {
    title: 'Esporta la cronologia',
    message:
      'Il file contiene tutte le voci, a prescindere dai filtri. Il CSV si apre in un foglio di calcolo.',
    failed: 'Impossibile esportare il file. Controlla lo spazio disponibile e riprova.',
  },
};
