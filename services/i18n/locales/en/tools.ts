export const tools = {
  title: 'Tools',
  rsa: { name: 'RSA', summary: 'Make a key step by step, then try it' },
  collatz: { name: 'Collatz', summary: 'Follow 3n + 1 on its way down to 1' },
  matrix: { name: 'Matrix', summary: 'Exact linear algebra, up to 8 × 8' },
  converter: { name: 'Converter', summary: 'Units by exact factors, and currencies' },
  finance: { name: 'Finance', summary: 'Compound interest and loans, to the cent' },
  numberTheory: { name: 'Number Theory', summary: 'Prime factors, totient and primality' },
  grapher: { name: 'Grapher', summary: 'Plot up to four functions of x' },
  sequences: { name: 'Sequences', summary: 'Fibonacci, Catalan, Bell and factorials' },
  diffieHellman: { name: 'Diffie-Hellman', summary: 'Agree on a secret key in public' },
};
