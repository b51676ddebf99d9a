import type { en } from '../en';
import type { Translation } from '../../translation';
import { common } from './common';
import { errors } from './errors';
import { number } from './number';

export const it: Translation<typeof en> = {
  common,
  errors,
  number,
};
