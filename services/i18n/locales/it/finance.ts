import type { Translation } from '../../translation';
import type { finance as english } from '../en/finance';

export const finance: Translation<typeof english> = {
  calculation: 'Calcolo',
  field: {
    principal: 'Capitale',
    rate: 'Tasso annuo (%)',
    compounds: 'Capitalizzazioni all’anno',
    years: 'Anni',
    months: 'Mesi',
  },
  compoundsHint: '1 è annuale, 12 mensile, 365 giornaliera',
  figure: {
    amount: 'Montante',
    interest: 'Interessi totali',
    payment: 'Rata mensile',
    lastPayment: 'Ultima rata',
    total: 'Totale pagato',
  },
  column: {
    year: 'Anno',
    month: 'Mese',
    payment: 'Rata',
    interest: 'Interessi',
    principal: 'Capitale',
    balance: 'Saldo',
  },
  years_one: '{{years}} anno',
  years_other: '{{years}} anni',
  often_one: 'una volta all’anno',
  often_other: '{{count, grouped}} volte all’anno',
  compoundInterest: {
    name: 'Interesse composto',
    example: 'Esempio: 1.000 al 5% per 10 anni',
    terms: '{{principal}} per {{years}}, tasso {{rate}}%, con capitalizzazione {{often}}',
    table: 'Anno per anno',
    partYear: 'L’ultima riga della tabella copre solo una parte dell’anno.',
  },
  loan: {
    name: 'Prestito',
    example: 'Esempio: 10.000 al 6% in 12 mesi',
    terms_one: 'Prestito di {{principal}} in {{count, grouped}} mese, tasso {{rate}}%',
    terms_other: 'Prestito di {{principal}} in {{count, grouped}} mesi, tasso {{rate}}%',
    table: 'Piano di ammortamento',
    early_one: 'Con gli importi arrotondati al centesimo, una sola rata estingue il prestito.',
    early_other:
      'Con gli importi arrotondati al centesimo, {{count, grouped}} rate estinguono il prestito.',
  },
};
