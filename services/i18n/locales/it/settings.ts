import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  appearance: 'Aspetto',
  numbers: 'Numeri',
  theme: { label: 'Tema', system: 'Sistema', dark: 'Scuro', light: 'Chiaro' },
  language: { label: 'Lingua', system: 'Sistema', en: 'English', it: 'Italiano' },
  accent: {
    label: 'Colore in risalto',
    hex: 'Colore esadecimale',
    invalid: 'Scrivi sei cifre esadecimali, ad esempio #FFB534.',
    amber: 'Ambra',
    orange: 'Arancione',
    red: 'Rosso',
    pink: 'Rosa',
    violet: 'Viola',
    blue: 'Blu',
    teal: 'Verde acqua',
    green: 'Verde',
  },
  groupDigits: 'Raggruppa le cifre',
  angleUnit: { label: 'Unità degli angoli', deg: 'Gradi', rad: 'Radianti' },
  decimalPlaces: {
    label: 'Cifre decimali',
    hint: 'Da {{min}} a {{max}}. I risultati esatti non vengono mai arrotondati.',
  },
  maxDigits: {
    label: 'Numero massimo di cifre',
    hint: 'Da {{min}} a {{max}}. Per un risultato più lungo la Calcolatrice chiede conferma.',
  },
  outOfRange: 'Scrivi un numero intero da {{min}} a {{max}}. Il valore resta {{value}}.',
  data: 'I tuoi dati',
  crash: {
    label: 'Segnalazione degli arresti anomali',
    hint: 'Conserva su questo dispositivo il rapporto dell’ultimo arresto anomalo, che puoi condividere se vuoi. Non contiene espressioni, risultati o chiavi e non viene inviato nulla.',
    none: 'Nessun arresto anomalo registrato.',
    last: 'Ultimo arresto anomalo: {{time}}',
    share: 'Condividi il rapporto',
    shareFailed: 'Impossibile condividere il rapporto. Libera un po’ di spazio e riprova.',
    notDeleted: 'Impossibile eliminare il rapporto. Per riprovare, attiva e disattiva l’opzione.',
  },
  clear: {
    action: 'Cancella la cronologia',
    title: 'Cancellare tutta la cronologia?',
    message:
      'Verranno eliminate tutte le voci e le etichette, anche i preferiti. Non si può annullare.',
    confirm: 'Cancella',
    done: 'Cronologia cancellata',
    failed:
      'Impossibile cancellare la cronologia. Se l’app è aperta in un’altra scheda, chiudila e ricarica questa.',
  },
};
