import type { Translation } from '../../translation';
import type { converter as english } from '../en/converter';

export const converter: Translation<typeof english> = {
  kind: 'Cosa convertire',
  tabs: { units: 'Unità', currency: 'Valute' },
  category: 'Categoria',
  categories: {
    length: 'Lunghezza',
    mass: 'Massa',
    temperature: 'Temperatura',
    area: 'Superficie',
    volume: 'Volume',
    speed: 'Velocità',
    time: 'Tempo',
    data: 'Dati',
    energy: 'Energia',
    pressure: 'Pressione',
  },
  from: 'Da',
  to: 'A',
  swap: 'Inverti la conversione',
  value: 'Valore',
  amount: 'Importo',
  noResult: 'Ancora nessun risultato',
  save: 'Salva nella cronologia',
  saved: 'Salvato nella cronologia',
  rates: {
    from: 'Cambi del giorno {{date}}',
    loading: 'Caricamento dei cambi…',
    connect: 'Connettiti una volta per scaricare i cambi',
    afterwards:
      'Non è stato possibile scaricare i cambi. Una volta scaricati, funzionano anche offline.',
    stale: 'Non è stato possibile aggiornare i cambi: vengono usati gli ultimi scaricati.',
    unsaved: 'Non è stato possibile salvare questi cambi. Restano validi finché non chiudi l’app.',
  },
};
