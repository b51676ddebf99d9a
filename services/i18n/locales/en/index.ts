import { calculator } from './calculator';
import { collatz } from './collatz';
import { common } from './common';
import { diffieHellman } from './diffie-hellman';
import { converter } from './converter';
import { currencies } from './currencies';
import { errors } from './errors';
import { finance } from './finance';
import { grapher } from './grapher';
import { history } from './history';
import { matrix } from './matrix';
import { number } from './number';
import { numberTheory } from './number-theory';
import { rsa } from './rsa';
import { scan } from './scan';
import { sequences } from './sequences';
import { settings } from './settings';
import { steps } from './steps';
import { tools } from './tools';
import { units } from './units';
import { widget } from './widget';

export const en = {
  calculator,
  collatz,
  common,
  converter,
  currencies,
  errors,
  finance,
  grapher,
  history,
  matrix,
  number,
  rsa,
  scan,
  settings,
  steps,
  tools,
  units,
  widget,
  numberTheory,
  sequences,
  diffieHellman,
};
