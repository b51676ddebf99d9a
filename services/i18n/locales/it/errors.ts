import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  tooLarge: 'Risultato troppo grande per questo dispositivo',
  needsWebAssembly:
    'Numeri così grandi richiedono WebAssembly, che su questo dispositivo è disattivato. La modalità di isolamento lo disattiva.',
  internal: 'Qualcosa è andato storto nella calcolatrice. Riprova.',
  divisionByZero: 'Divisione per zero',
  noInverse: 'Nessun inverso modulare: il numero e il modulo hanno un fattore in comune',
  outOfDomain: 'Operazione non definita per questo valore',
  emptyExpression: 'Inserisci un numero o un’espressione',
  unexpectedToken: 'Simbolo inatteso in posizione {{position}}',
  unexpectedEnd: 'L’espressione è incompleta in posizione {{position}}',
  unmatchedBracket: 'La parentesi in posizione {{position}} non ha corrispondenza',
  missingOperator: 'Manca un operatore in posizione {{position}}',
  unknownName: 'Nome sconosciuto in posizione {{position}}',
  missingArguments: 'La funzione in posizione {{position}} richiede le parentesi, come in sqrt(2)',
  argumentCount:
    'La funzione in posizione {{position}} ha un numero errato di argomenti. Separali con il punto e virgola.',
  percentSign: '«%» è ambiguo. Usa mod per il resto, oppure /100 per una percentuale.',
  decimalComma:
    'La virgola in posizione {{position}} non raggruppa tre cifre. Scrivi i decimali come in 1,9',
  malformedNumber: 'Il numero ha un segno o una cifra fuori posto in posizione {{position}}',
  ambiguousAmount:
    'Potrebbero essere migliaia o decimali. Scrivi le migliaia come 10.000 e i decimali come 10,00 o 10,0000',
  inputTooLong: 'L’espressione supera i 12.000.000 di caratteri',
  nestedTooDeep: 'L’espressione ha più di 1.000 livelli di annidamento',
  answerChainTooLong:
    '«ans» dipende da troppi risultati precedenti. Digita il suo valore per continuare.',
  noAnswer: '«ans» vale solo nella Calcolatrice, dopo un primo risultato',
  startBelowOne: 'Il valore iniziale deve essere almeno 1',
  factorsOfZero: '0 non si può scomporre: è divisibile per ogni numero primo',
  totientBelowOne: 'Il toziente è definito per n da 1 in su',
  roundsOutOfRange: 'Usa da 1 a 1.000 iterazioni',
  hasNoCurve:
    'L’operazione alla posizione {{position}} accetta solo numeri interi, quindi non ha una curva in x',
  beyondPlot:
    'Il numero alla posizione {{position}} è troppo grande o troppo piccolo per il grafico',
  functionTooLong: 'Una funzione può avere al massimo 500 caratteri',
  modulusTooSmall: 'p deve essere un primo da 5 in su, per lasciare spazio a g',
  modulusTooLong: 'p supera gli 8.192 bit, il massimo per questo strumento',
  modulusComposite: 'p non è primo. Digita un numero primo, oppure generane uno.',
  generatorOutOfRange: 'g deve essere maggiore di 1 e minore di p − 1',
  secretOutOfRange: 'Un segreto deve essere maggiore di 1 e minore di p − 1',
  weakPublicValue:
    'Con questo segreto il valore pubblico è 1, g oppure p − 1, e chiunque ricaverebbe la chiave. Scegline un altro.',
  belowAbsoluteZero: 'Il valore è sotto lo zero assoluto: 0 K, −273,15 °C o −459,67 °F',
  otherCurrency:
    'L’importo è in un’altra valuta. Sceglila nel campo «Da», oppure togli il simbolo.',
  valueTooLong: 'Inserisci un valore di al massimo 20.000 cifre',
  notInteger: 'Qui serve un numero intero',
  notExact: 'Qui serve un numero esatto, come 2, 0,5 o 1/3',
  undetermined:
    'Impossibile determinare il risultato: un valore è troppo vicino a zero o a un intero per distinguerlo',
  tooMuchWork: 'Il calcolo richiederebbe troppo tempo. Prova con un numero più piccolo.',
  indexOutOfRange: 'L’indice è fuori dall’intervallo di questa successione',
  dimensionMismatch: 'Le dimensioni non corrispondono',
  singularMatrix: 'La matrice è singolare',
  entryTooLong: 'Un elemento può avere fino a 1.000 cifre al numeratore e al denominatore',
  severalEntries: 'Sembrano più elementi insieme. Mettine uno per cella.',
  amountOutOfRange: 'Inserisci un importo maggiore di 0, fino a 10^18',
  fractionOfCent: 'Inserisci centesimi interi: al massimo due decimali',
  rateOutOfRange: 'Inserisci un tasso da 0 a 100, per esempio 3,875',
  compoundsOutOfRange: 'Inserisci un numero intero da 1 a 1.000.000',
  yearsOutOfRange: 'Inserisci più di 0 anni, fino a 100',
  monthsOutOfRange: 'Inserisci un numero intero di mesi da 1 a 1.200',
  tooManyPlaces: 'Inserisci al massimo 30 decimali',
};
