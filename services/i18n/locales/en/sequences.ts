export const sequences = {
  type: 'Sequence',
  fibonacci: {
    name: 'Fibonacci',
    start: '0, 1, 1, 2, 3, 5, 8, …',
    about: 'Each term is the sum of the two before it.',
  },
  catalan: {
    name: 'Catalan',
    start: '1, 1, 2, 5, 14, 42, …',
    about: 'The number of ways to arrange n pairs of brackets so that they all match.',
  },
  bell: {
    name: 'Bell',
    start: '1, 1, 2, 5, 15, 52, …',
    about: 'The number of ways to split n different things into groups.',
  },
  factorial: {
    name: 'Factorial',
    start: '1, 1, 2, 6, 24, 120, …',
    about: 'The product of the numbers from 1 to n: the ways to put n things in order.',
  },
  index: 'Index n',
  hint: 'From 0 to {{most, grouped}}',
  outOfRange: 'The index must be from 0 to {{most, grouped}}',
  example: 'Try index {{n}}',
  send: 'Send to the Calculator',
};
