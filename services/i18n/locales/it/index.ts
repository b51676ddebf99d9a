import type { en } from '../en';
import type { Translation } from '../../translation';
import { calculator } from './calculator';
import { common } from './common';
import { errors } from './errors';
import { history } from './history';
import { number } from './number';
import { rsa } from './rsa';
import { settings } from './settings';
import { steps } from './steps';
import { tools } from './tools';
import { widget } from './widget';

export const it: Translation<typeof en> = {
  calculator,
  common,
  errors,
  history,
  number,
  rsa,
  settings,
  steps,
  tools,
  widget,
};
