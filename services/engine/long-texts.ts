/**
 * An expression can be twelve million characters long, and it comes back in the recipe of every
 * digit window and every use of `ans`. So both ends of a channel remember the last few long
 * expressions, in the same order, and a message names a remembered one by its place in that list.
 */
const LONG = 4096;
const REMEMBERED = 4;
const EXPRESSION_KEYS = ['text', 'expression'];

export interface Packed<T> {
  /** The message with its long expressions emptied. */
  body: T;
  /** Where each one belongs, and the text itself or its place in the list. */
  texts: { path: string[]; text: string | number }[];
}

type Node = Record<string, unknown>;

function moveToFront(recent: string[], text: string | number): string {
  const front = typeof text === 'string' ? text : recent.splice(text, 1)[0];
  if (recent.unshift(front) > REMEMBERED) recent.pop();
  return front;
}

/** Messages must reach the one matching unpacker, all of them and in order. */
export function createPacker<T>(): (message: T) => Packed<T> {
  const recent: string[] = [];
  return (message) => {
    const texts: Packed<T>['texts'] = [];
    const path: string[] = [];

    function strip(node: unknown): unknown {
      if (typeof node === 'string') {
        if (node.length < LONG || !EXPRESSION_KEYS.includes(path[path.length - 1])) return node;
        const place = recent.indexOf(node);
        const text = place < 0 ? node : place;
        moveToFront(recent, text);
        texts.push({ path: [...path], text });
        return '';
      }
      // Arrays hold bulk data, which is not worth searching.
      if (typeof node !== 'object' || node === null || Array.isArray(node)) return node;
      const copy: Node = {};
      for (const [key, child] of Object.entries(node)) {
        path.push(key);
        copy[key] = strip(child);
        path.pop();
      }
      return copy;
    }
    return { body: strip(message) as T, texts };
  };
}

export function createUnpacker<T>(): (packed: Packed<T>) => T {
  const recent: string[] = [];
  return ({ body, texts }) => {
    for (const { path, text } of texts) {
      const parent = path.slice(0, -1).reduce((node, key) => node[key] as Node, body as Node);
      parent[path[path.length - 1]] = moveToFront(recent, text);
    }
    return body;
  };
}
