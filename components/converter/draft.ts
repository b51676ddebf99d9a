import type { Locale } from '@/types/value';
import type { Category, UnitId } from '@/utils/units';

/** What a tab holds: the two choices, and the value with the language it was typed in. */
export interface Draft {
  from: string;
  to: string;
  text: string;
  typedIn: Locale;
}

/** The pair that each category opens with. */
export const FIRST_PAIRS: { [C in Category]: { from: UnitId<C>; to: UnitId<C> } } = {
  length: { from: 'inch', to: 'centimetre' },
  mass: { from: 'pound', to: 'kilogram' },
  temperature: { from: 'celsius', to: 'fahrenheit' },
  area: { from: 'squareMetre', to: 'squareFoot' },
  volume: { from: 'usGallon', to: 'litre' },
  speed: { from: 'milePerHour', to: 'kilometrePerHour' },
  time: { from: 'hour', to: 'minute' },
  data: { from: 'gibibyte', to: 'gigabyte' },
  energy: { from: 'kilocalorie', to: 'kilojoule' },
  pressure: { from: 'bar', to: 'poundPerSquareInch' },
};

/** A unit or a currency. */
export interface Choice {
  id: string;
  symbol: string;
  name: string;
}
