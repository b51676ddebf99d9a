export const tools = {
  title: 'Tools',
  rsa: { name: 'RSA', summary: 'Make a key step by step, then try it' },
  collatz: { name: 'Collatz', summary: 'Follow 3n + 1 on its way down to 1' },
};
