import type { Digits, KeyField } from '@/types/rsa';

export interface Example {
  id: 'textbook' | 'paper';
  fields: Record<KeyField, Digits>;
  /** The message that its source encrypts. */
  message: Digits;
}

export const EXAMPLES: readonly Example[] = [
  { id: 'textbook', fields: { p: '61', q: '53', e: '17' }, message: '65' },
  { id: 'paper', fields: { p: '47', q: '59', e: '17' }, message: '920' },
];
