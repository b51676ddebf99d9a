import { readDigits } from '@/services/engine';
import type { ShownValue } from '@/types/value';
import { lengthOf, type Piece } from '@/utils/format';

/** Characters `start` to `end` of a written-out value. Only what is not at hand is fetched. */
export async function readPieces(
  { recipe, summary }: ShownValue,
  pieces: readonly Piece[],
  start: number,
  end: number,
  signal?: AbortSignal,
): Promise<string> {
  // Rounding can carry into the whole part, so it is asked for at the places that are shown.
  const places = Math.max(1, summary.kind === 'integer' ? 0 : summary.decimal.fraction.length);
  let text = '';
  let offset = 0;
  for (const piece of pieces) {
    const from = Math.max(0, start - offset);
    const to = Math.min(piece.length, end - offset);
    offset += piece.length;
    if (from >= to) continue;
    text +=
      typeof piece === 'string'
        ? piece.slice(from, to)
        : await readDigits(recipe, piece.part, from, to - from, places, signal);
  }
  return text;
}

export async function* pieceChunks(
  value: ShownValue,
  pieces: readonly Piece[],
  size: number,
  signal?: AbortSignal,
): AsyncGenerator<string> {
  for (let start = 0; start < lengthOf(pieces); start += size) {
    yield await readPieces(value, pieces, start, start + size, signal);
  }
}
