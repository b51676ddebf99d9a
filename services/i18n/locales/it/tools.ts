import type { Translation } from '../../translation';
import type { tools as english } from '../en/tools';

export const tools: Translation<typeof english> = {
  title: 'Strumenti',
  rsa: { name: 'RSA', summary: 'Crea una chiave passo per passo e provala' },
  collatz: { name: 'Collatz', summary: 'Segui 3n + 1 nella sua discesa verso 1' },
  matrix: { name: 'Matrici', summary: 'Algebra lineare esatta, fino a 8 × 8' },
  converter: { name: 'Convertitore', summary: 'Unità di misura con fattori esatti, e valute' },
  finance: { name: 'Finanza', summary: 'Interesse composto e prestiti, al centesimo' },
  numberTheory: { name: 'Teoria dei numeri', summary: 'Fattori primi, toziente e primalità' },
  grapher: { name: 'Grafici', summary: 'Disegna fino a quattro funzioni di x' },
  sequences: { name: 'Successioni', summary: 'Fibonacci, Catalan, Bell e fattoriali' },
  diffieHellman: { name: 'Diffie-Hellman', summary: 'Concorda in pubblico una chiave segreta' },
};
