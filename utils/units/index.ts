export { convertCurrency, convertUnit } from './convert';
export { canMean } from './currency-signs';
export { CATEGORIES, UNITS, type Category, type UnitId } from './definitions';
export { measureFigure, moneyFigure } from './figures';
export { measureText } from './symbols';
