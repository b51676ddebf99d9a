import type { TypedExpression } from '@/types/calculator-jobs';
import type { JobInput, JobOutput, JobType } from '@/types/jobs';
import type { Exchange, MessageForm, MessageProblem } from '@/types/rsa';
import {
  blockBits,
  blockDigits,
  blocksToText,
  bytesToBlocks,
  crtPower,
  MAX_BLOCKS,
  MAX_TEXT_BYTES,
  splitBlockList,
  utf8,
} from '@/utils/crypto';
import { CalcError } from '@/utils/errors';
import * as Z from '@/utils/integer';

import type { Handlers, JobContext } from './context';
import { toDigits, toIntegers } from './rsa-digits';

type Field = MessageProblem['field'];
type Reader = Pick<JobContext<JobType>, 'integer'>;

/** One number of a list, failing at its position in the whole text. */
function readListed(
  reader: Reader,
  typed: TypedExpression,
  offset: number,
  field: Field,
): Z.Integer {
  try {
    return reader.integer(typed, field);
  } catch (error) {
    if (!(error instanceof CalcError)) throw error;
    throw new CalcError(error.failure.code, {
      field,
      position: offset + (error.failure.position ?? 0),
    });
  }
}

/** A field's blocks, each in 0 ≤ x < n. Nothing is reduced to fit. */
function readBlocks(
  reader: Reader,
  field: Field,
  typed: TypedExpression,
  form: MessageForm,
  n: Z.Integer,
): Z.Integer[] | MessageProblem {
  let blocks: Z.Integer[];
  if (form === 'number') {
    blocks = [reader.integer(typed, field)];
  } else if (field === 'message') {
    const bytes = utf8(typed.text);
    if (bytes.length > MAX_TEXT_BYTES) return { field, kind: 'textTooLong' };
    blocks = bytesToBlocks(bytes, n);
  } else {
    const listed = splitBlockList(typed.text);
    if (listed.length > MAX_BLOCKS) return { field, kind: 'tooManyBlocks' };
    blocks = listed.map(({ text, offset }) =>
      readListed(reader, { ...typed, text }, offset, field),
    );
  }
  if (!blocks.length) return { field, kind: 'empty' };
  if (blocks.some((block) => Z.sign(block) < 0)) return { field, kind: 'negative' };
  if (blocks.some((block) => Z.compare(block, n) >= 0)) return { field, kind: 'notBelowN' };
  return blocks;
}

function exchange(
  blocks: Record<'m' | 'image' | 'back', Z.Integer>[],
  form: MessageForm,
  n: Z.Integer,
): { result: Exchange } {
  const bits = blockBits(n);
  const returned = blocks.map(({ back }) => back);
  return {
    result: {
      form,
      blocks: blocks.map((block) => ({ ...toDigits(block), digits: blockDigits(block.m, bits) })),
      blockBits: bits,
      text: form === 'text' ? blocksToText(returned, n) : undefined,
    },
  };
}

/** Raises each block of a message to one exponent of the key, and then to the other. */
const roundTrip =
  (there: 'e' | 'd', home: 'e' | 'd') =>
  ({ key, form, message }: JobInput<'rsaEncrypt'>, context: Reader): JobOutput<'rsaEncrypt'> => {
    const { n, ...exponents } = toIntegers(key);
    const read = readBlocks(context, 'message', message, form, n);
    if (!Array.isArray(read)) return { problem: read };
    const blocks = read.map((m) => {
      const image = Z.powMod(m, exponents[there], n);
      return { m, image, back: Z.powMod(image, exponents[home], n) };
    });
    return exchange(blocks, form, n);
  };

export const messageHandlers: Handlers<
  'rsaEncrypt' | 'rsaDecrypt' | 'rsaSign' | 'rsaVerify' | 'rsaCrt'
> = {
  rsaEncrypt: roundTrip('e', 'd'),
  rsaSign: roundTrip('d', 'e'),

  rsaDecrypt({ key, form, cipher }, context) {
    const { n, d } = toIntegers(key);
    const read = readBlocks(context, 'cipher', cipher, form, n);
    if (!Array.isArray(read)) return { problem: read };
    const blocks = read.map((image) => {
      const m = Z.powMod(image, d, n);
      return { m, image, back: m };
    });
    return exchange(blocks, form, n);
  },

  rsaVerify({ key, form, message, signature }, context) {
    const { n, e } = toIntegers(key);
    const received = readBlocks(context, 'message', message, form, n);
    if (!Array.isArray(received)) return { problem: received };
    const signatures = readBlocks(context, 'signature', signature, form, n);
    if (!Array.isArray(signatures)) return { problem: signatures };

    const pairs = signatures
      .slice(0, received.length)
      .map((s, i) => toDigits({ m: received[i], s, v: Z.powMod(s, e, n) }));
    const mismatch = pairs.findIndex(({ m, v }) => m !== v);
    const block = Math.max(mismatch, 0);
    const sameLength = signatures.length === received.length;
    const verdict = mismatch >= 0 ? 'differs' : sameLength ? 'valid' : 'wrongLength';
    return { result: { verdict, block, blockCount: pairs.length, ...pairs[block] } };
  },

  rsaCrt: ({ key, c }) => toDigits(crtPower(Z.parse(c), toIntegers(key))),
};
