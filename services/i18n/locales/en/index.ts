import { common } from './common';
import { errors } from './errors';
import { number } from './number';
import { rsa } from './rsa';
import { steps } from './steps';
import { tools } from './tools';

export const en = {
  common,
  errors,
  number,
  rsa,
  steps,
  tools,
};
