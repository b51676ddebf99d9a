import type { scan as english } from '../en/scan';

export const scan: typeof english = {
  title: 'Scansione',
  open: 'Scansiona un’espressione con la fotocamera',
  purpose:
    'La scansione legge un’espressione da una foto, che resta su questo dispositivo e viene poi eliminata.',
  asking: 'In attesa della fotocamera',
  preview: 'Anteprima della fotocamera',
  aim: 'Inquadra l’espressione dritta, da vicino e con una buona luce.',
  capture: 'Scatta',
  reading: 'Lettura…',
  found: 'Espressione trovata: {{text}}. Controllala prima di usarla.',
  expression: 'Espressione',
  check: 'Controlla ogni cifra e ogni segno. Le potenze e il ÷ vengono spesso letti male.',
  beforeTidying: 'Prima delle correzioni',
  lines: 'Righe nella foto',
  use: 'Usa',
  useSpoken: 'Usa nella Calcolatrice',
  rescan: 'Nuova foto',
  nothing: {
    title: 'Nessuna espressione trovata',
    message:
      'Avvicinati, fai più luce e tieni la riga dritta. Il testo stampato si legge meglio di quello scritto a mano.',
  },
  failed: {
    title: 'Impossibile leggere la foto',
    message: 'Riprova, oppure digita l’espressione nella Calcolatrice.',
  },
  denied: {
    title: 'Accesso alla fotocamera disattivato',
    onPhone: 'Consenti l’uso della fotocamera nelle impostazioni dell’app.',
    inBrowser:
      'Apri le impostazioni del sito dall’icona accanto alla barra degli indirizzi, consenti la fotocamera e riprova.',
    openSettings: 'Apri le impostazioni',
    notOpened:
      'Impossibile aprire le impostazioni. Aprile dalla schermata Home e cerca questa app.',
  },
  unavailable: {
    title: 'Nessuna fotocamera disponibile',
    message:
      'Controlla che il dispositivo abbia una fotocamera e che nessun’altra app la stia usando.',
  },
};
