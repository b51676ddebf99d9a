import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Calcolatrice a precisione arbitraria',
  tabs: {
    label: 'Sezioni',
    calculator: 'Calcolatrice',
    history: 'Cronologia',
    tools: 'Strumenti',
    settings: 'Impostazioni',
  },
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  compute: 'Calcola',
  retry: 'Riprova',
  undo: 'Ripristina',
  working: 'Calcolo in corso…',
  cancelled: 'Calcolo annullato prima della fine.',
  timeTaken: 'Tempo impiegato: {{time}}',
  sideways: 'Scorri di lato per vedere tutto',
  settingsNotSaved:
    'Impossibile salvare le impostazioni. La modifica vale fino alla chiusura dell’app.',
  notFound: {
    title: 'Pagina non trovata',
    message: 'A questo indirizzo non c’è nulla.',
    action: 'Apri la calcolatrice',
  },
  crashed: {
    title: 'Qualcosa è andato storto',
    message: 'Questa schermata si è bloccata. Cronologia e impostazioni sono al sicuro.',
  },
};
