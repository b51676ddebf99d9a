import { common } from './common';
import { errors } from './errors';
import { number } from './number';

export const en = {
  common,
  errors,
  number,
};
