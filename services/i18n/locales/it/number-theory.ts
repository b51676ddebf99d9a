import type { Translation } from '../../translation';
import type { numberTheory as english } from '../en/number-theory';

export const numberTheory: Translation<typeof english> = {
  action: 'Che cosa calcolare',
  factorizeAction: {
    name: 'Fattori',
    run: 'Scomponi',
    title: 'Scomponi un numero',
    message: 'Ogni intero maggiore di 1 è un prodotto di numeri primi, in un solo modo.',
  },
  totientAction: {
    name: 'Toziente',
    run: 'Calcola il toziente',
    title: 'Conta i coprimi',
    message:
      'La funzione di Eulero conta i numeri da 1 a n che non hanno fattori primi in comune con n.',
  },
  millerRabinAction: {
    name: 'Miller-Rabin',
    run: 'Verifica la primalità',
    title: 'È primo?',
    message:
      'Il test di Miller-Rabin risponde in fretta, anche per numeri troppo grandi da scomporre.',
  },
  n: 'Intero n',
  nHint: 'Un intero, o un’espressione come 2^64+1',
  rounds: 'Iterazioni',
  roundsHint: 'Da 1 a {{most, grouped}}. Ognuna divide per 4 l’errore massimo.',
  seeking: 'Ricerca: fattori di {{digits}} cifre',
  factors: 'Fattori primi',
  noFactors: '1 e −1 non hanno fattori primi.',
  copyFactors: 'Copia i fattori',
  prime: 'Primo',
  exponent: 'Esponente',
  primeCount: '{{primes, grouped}} primi distinti',
  longPrime: 'Il primo {{prime}}',
  soFar: 'Fattori trovati finora',
  noneYet: 'Ancora nessuno.',
  composite: 'Parte restante, composta',
  untested: 'Parte restante, non ancora verificata',
  totient: 'Toziente di Eulero',
  totientMeaning: 'Tanti sono i numeri da 1 a n senza fattori primi in comune con n.',
  primality: 'Primalità',
  witness: 'Testimone',
  verdict: {
    belowTwo: 'Non primo',
    prime: 'Primo',
    probablePrime: 'Probabilmente primo',
    hasFactor: 'Composto',
    hasWitness: 'Composto',
  },
  reason: {
    belowTwo: 'Il più piccolo numero primo è 2.',
    prime: 'È certo: nessun primo fino alla sua radice quadrata lo divide.',
    probablePrime_one:
      'Ha superato {{count}} iterazione con una base casuale. La probabilità che un numero composto ci riesca è al massimo:',
    probablePrime_other:
      'Ha superato {{count, grouped}} iterazioni con basi casuali. La probabilità che un numero composto ci riesca è al massimo:',
    hasFactor: 'È divisibile per {{factor}}.',
    hasWitness:
      'È certo: non ha superato il test con una base, il testimone, mentre un primo lo supera con ogni base.',
  },
  saved: {
    factorize: 'Fattori primi di {{n}}',
    millerRabin: 'Test di Miller-Rabin su {{n}}',
    withBound: '{{answer}}, errore massimo {{bound}}',
  },
};
