export const diffieHellman = {
  intro: 'Alice and Bob agree on a secret key, although anyone can read all that they send.',
  example: 'Show an example with p = 23',
  group: 'Public numbers',
  secrets: 'Secrets',
  field: { p: 'Prime p', g: 'Generator g', a: 'Alice’s secret a', b: 'Bob’s secret b' },
  pHint: 'Write 0x before hexadecimal digits',
  random: 'Random',
  secretsHint: 'A secret left empty is drawn at random. Secrets are never stored.',
  size: 'Bits of a generated p',
  generate: 'Generate p and g',
  tested: 'Candidates tested: {{tested, grouped}}',
  generated: 'A safe prime p of {{bits}} bits and its generator g are filled in',
  run: 'Exchange keys',
  ready: 'Alice and Bob have a shared key. The steps follow.',
  step: {
    group: {
      title: 'Agree on p and g',
      why: 'Alice and Bob choose a prime p and a generator g in the open.',
      proved: 'Trial division proves that this p is prime.',
      tested: 'This p passed {{rounds}} rounds of the Miller-Rabin primality test.',
    },
    a: { title: 'Alice picks a secret', why: 'She tells it to nobody, not even Bob.' },
    b: { title: 'Bob picks a secret', why: 'He keeps his to himself too.' },
    drawn: 'This one was drawn from the device’s secure random source.',
    A: {
      title: 'Alice sends A',
      why: 'She raises g to her secret and keeps the remainder by p. That is quick, but working back from A to a is the discrete logarithm problem, out of reach for a large safe prime.',
    },
    B: {
      title: 'Bob sends B',
      why: 'He does the same with his secret. An eavesdropper now knows p, g, A and B, and nothing more.',
    },
    aliceKey: {
      title: 'Alice computes the key',
      why: 'She raises the number that Bob sent to her own secret.',
    },
    bobKey: {
      title: 'Bob computes the key',
      why: 'He raises the number that Alice sent to his own secret.',
    },
    agree: {
      title: 'Why the keys agree',
      why: 'Each key is g raised to one secret and then to the other, and the order makes no difference.',
      same: 'Both sides have the same K, and it was never sent.',
    },
  },
};
