export const tools = {
  title: 'Tools',
  rsa: { name: 'RSA', summary: 'Make a key step by step, then try it' },
};
