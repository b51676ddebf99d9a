export const rsa = {
  title: 'RSA',
  learningOnly: 'For learning only',
  intro: {
    title: 'A lock anyone can close',
    message:
      'Multiplying two primes is easy; getting them back from the product is not. RSA turns that into a public key that locks and a private key that unlocks. Make a key to see every step.',
  },
  source: {
    title: 'Make a key',
    choice: 'Where the key comes from',
    random: 'Random',
    own: 'My own numbers',
    size: 'Size of n in bits',
    generate: 'Generate a key',
    generating: 'Searching for primes',
    p: 'First prime, p',
    q: 'Second prime, q',
    e: 'Public exponent, e',
    ownHint: 'Numbers or expressions, such as 2^61-1 or nextprime(10^9), up to {{bits}} bits each.',
    build: 'Build the key',
    checking: 'Checking the numbers',
    use: 'Use {{name}} = {{value}}',
    examples: 'Worked examples',
    textbook: 'Textbook',
    paper: 'RSA paper, 1978',
    neverSaved: 'Keys are never saved. Do not use them for real secrets.',
    ready: 'The key is ready. n has {{bits}} bits.',
  },
  problem: {
    tooLong: 'This has more than {{bits}} bits, the most that this tool takes.',
    belowTwo: 'Not prime: the smallest prime is 2.',
    hasFactor: 'Not prime: it is divisible by {{factor}}.',
    hasWitness:
      'Not prime: it fails the Miller-Rabin test with the witness {{witness}}, and a prime passes with every base.',
    samePrime: 'q must differ from p. If they were equal, the square root of n would give p away.',
    noExponent:
      'With the primes 2 and 3, φ(n) is 2, and no e lies between 1 and 2. Use a larger prime.',
    exponentTooSmall: 'e must be greater than 1 and less than φ(n).',
    exponentTooLarge: 'e must be less than φ(n) = {{phi}}.',
    sharedFactor:
      'gcd(e, φ(n)) = {{gcd}}, not 1: e shares a factor with φ(n) = {{phi}}, so no d can undo it. The nearest e that works is {{suggestion}}.',
    empty: 'Type something first.',
    negative: 'RSA works on the numbers from 0 to n − 1, so this cannot be negative.',
    notBelowN:
      'Too large: every number here must be less than n = {{n}}. Working mod n keeps only the remainder, so a larger one could never come back. Use a smaller number or a larger key.',
    textTooLong:
      'Keep the text to {{bytes}} bytes. A plain letter takes one, an emoji four or more.',
    tooManyBlocks: 'That is more than {{blocks, grouped}} numbers.',
  },
  step: {
    skip: 'Skip to “Try the key”',
    p: {
      title: 'Choose a prime p',
      why: 'The whole key grows from two primes that only its owner knows. This is the first.',
    },
    q: {
      title: 'Choose another prime q',
      why: 'It must differ from p. In a real key both are random and hundreds of digits long, so nobody can guess them.',
    },
    n: {
      title: 'Multiply them: the modulus n',
      why: 'Everyone may see n. Multiplying took an instant, but nobody knows a quick way back from a large n to p and q.',
      working: 'The size of the key',
      size: 'A key’s size is the number of bits in n. A product has as many bits as its two factors together, or one fewer: here {{p}} and {{q}} bits give {{n}}.',
    },
    phi: {
      title: 'Compute φ(n)',
      why: 'Euler’s φ(n) counts the numbers from 1 to n that share no factor with n. Powers mod n repeat every φ(n) steps, and finding φ(n) is as hard as finding p and q.',
      working: 'Why this formula',
      count:
        'From 1 to n there are q multiples of p, and p multiples of q. Only these share a factor with n. Take both lots away, then add back 1, because n itself was taken twice.',
    },
    e: {
      title: 'Choose the public exponent e',
      why: 'Encrypting raises a message to the power e. Any e between 1 and φ(n) will do if it shares no factor with φ(n); otherwise it could not be undone.',
      working: 'Why 65537 is the usual choice',
      usual:
        '65537 is prime, so it rarely shares a factor with φ(n). In binary it is 10000000000000001, so raising to it takes only 16 squarings and one multiplication.',
      redrawn_one:
        'The first pair of primes gave gcd(e, φ(n)) ≠ 1, so it was thrown away and new primes were drawn.',
      redrawn_other:
        'The first {{count}} pairs of primes gave gcd(e, φ(n)) ≠ 1, so they were thrown away and new primes were drawn.',
    },
    d: {
      title: 'Find the private exponent d',
      why: 'd undoes e: it is the number that, multiplied by e, leaves remainder 1 on division by φ(n). The extended Euclidean algorithm finds it, but only for someone who knows φ(n).',
    },
    check: {
      title: 'Check: e·d mod φ = {{remainder}}',
      why: 'So e × d is one more than a multiple of φ(n). Powers repeat every φ(n) steps, so raising to e and then to d is the same as raising to 1: the message comes back.',
      working: 'The division in full',
      division: 'Call the product z. φ(n) goes into it k times, with 1 left over.',
    },
    keys: {
      title: 'The key pair',
      why: 'Hand the public key to anyone: it encrypts, and it verifies signatures. Keep the private key: it decrypts and signs. p, q and φ(n) stay secret too, since any one of them gives d.',
      public: 'Public key',
      private: 'Private key',
    },
  },
  search: {
    working: 'How {{name}} was found',
    checked: 'How {{name}} was checked',
    live: 'Search for {{name}}',
    method:
      'The start, a, is a random odd number of {{bits}} bits, with its top two bits set so that n comes out at full size. From there, each odd number was tried in turn.',
    candidates: 'Candidates tried',
    sieved: 'Divisible by a prime below {{limit, grouped}}',
    failed: 'Failed Miller-Rabin',
    passed: 'Passed all {{rounds}} rounds',
    bound:
      'Each round of Miller-Rabin picks a random base and checks a property that every prime has. A composite slips through one round at most one time in four, so the chance that it passes all {{rounds}} is under one in a trillion:',
    proved: 'No smaller prime divides {{name}}, so it is certainly prime.',
    tested: '{{name}} has no small factor and passed {{rounds}} rounds of Miller-Rabin.',
    table: 'Every candidate',
    ending: 'Ends in',
    outcome: 'Outcome',
    factor: 'factor',
    witness: 'witness',
    prime: 'prime',
  },
  table: {
    row: 'Row',
    block: 'Block',
    rowOf: 'Row to work out, of {{total, grouped}}',
    blockOf: 'Block to follow, of {{total, grouped}}',
    previous: 'Previous: {{what}}',
    next: 'Next: {{what}}',
    range: 'Enter a number from 1 to {{total, grouped}}.',
  },
  euclid: {
    working: 'The extended Euclid table',
    method:
      'Start with φ(n) and e. Each new row is the row two above, minus k times the row above, with k as large as fits. Stop when r is 1. In every row:',
    given: 'The first two rows only write φ(n) and e in that form.',
    quotient: 'k is how many whole times the r of row {{newer}} goes into the r of row {{older}}.',
    last: 'The last row says that y × e is 1 more than a multiple of φ(n).',
    negative: 'This y is negative. Adding φ(n) changes nothing mod φ(n), and gives d.',
    positive: 'This y is already between 0 and φ(n), so it is d.',
  },
  lambda: {
    working: 'Does your book get another d?',
    note: 'Standards such as PKCS #1, and some books, use Carmichael’s λ(n) in place of φ(n). It divides φ(n), and powers already repeat every λ(n) steps.',
    smaller: 'That gives a smaller exponent. Both are right: they decrypt every message alike.',
    same: 'For this key both ways give the same d.',
  },
  trace: {
    working: 'Square and multiply',
    method:
      'The full power is never built. Start from 1 and read {{exponent}} in binary from the left. At each bit, square; if the bit is 1, also multiply by {{base}}. Reduce mod n every time.',
    bit: 'Bit',
    squared: 'Squared',
    multiplied: 'Times {{base}}',
    zero: 'r is the result so far. This bit is 0, so r is only squared.',
    one: 'r is the result so far. This bit is 1, so its square, u, is then multiplied.',
  },
  crt: {
    working: 'Faster: the Chinese remainder theorem',
    prepare:
      'The owner knows p and q, and can work mod each of them on numbers half as long, three to four times faster. Three values are prepared once for the key:',
    two: 'For the prime 2 the reduced exponent would be 0, which fails on even numbers, so 1 is used.',
    halves: 'Decrypt mod p and mod q:',
    join: 'Join the two into the only number below n with both remainders:',
  },
  try: {
    title: 'Try the key',
    action: 'What to try',
    encrypt: 'Encrypt',
    decrypt: 'Decrypt',
    sign: 'Sign',
    break: 'Break',
    form: 'Kind of message',
    number: 'Number',
    text: 'Text',
    message: { number: 'Message, m', text: 'Message' },
    cipher: { number: 'Ciphertext, c', text: 'Ciphertext blocks' },
    range: 'A whole number from 0 to n − 1.',
    sample: 'Hi!',
    padding: {
      title: 'Real RSA adds padding',
      message:
        'Here the same message always gives the same ciphertext, so anyone can test a guess, and 0 and 1 do not change at all. Real systems first mix in random bytes (OAEP), and sign a padded hash (PSS).',
    },
  },
  encode: {
    title: 'Turn the text into numbers',
    bytes_one:
      'The text is written as UTF-8 bytes, shown in hexadecimal. To stay below n, each block holds one byte, read as a number.',
    bytes_other:
      'The text is written as UTF-8 bytes, shown in hexadecimal. To stay below n, each block holds up to {{count}} bytes, read as one number in base 256.',
    pieces:
      'The text is written as UTF-8 bytes. This n is too small to hold a byte, so each is cut into blocks of {{bits}} bits.',
    table: 'Blocks of the message',
    utf8: 'UTF-8',
    bits: 'Bits',
  },
  encrypt: {
    action: 'Encrypt and decrypt',
    title: 'Encrypt with the public key',
    why: 'Anyone can do this, since it needs only n and e. The result c is the ciphertext.',
    quoted: '“{{text}}”',
    copyAll: 'Copy the whole ciphertext',
    same: 'Decryption gave back {{message}}, the message you started with.',
    unchanged:
      'This m encrypts to itself. Every key leaves a few numbers unchanged, 0, 1 and n − 1 among them.',
  },
  decrypt: {
    action: 'Decrypt',
    listHint: 'One number for each block, separated by spaces.',
    title: 'Decrypt with the private key',
    why: 'Only the holder of d can do this. Raising to d undoes raising to e.',
    decode: 'Turn the numbers into text',
    decodeWhy: 'Each number is written as bytes again, and the bytes are read as UTF-8.',
    spells: 'The text is “{{text}}”.',
    notText:
      'These numbers do not spell UTF-8 text. The ciphertext may be incomplete, or made with another key.',
  },
  sign: {
    title: 'Sign with the private key',
    why: 'Only the holder of d can make the signature s. It hides nothing: it travels beside the message and shows who sent it.',
    verify: 'Verify with the public key',
    verifyWhy:
      'The receiver raises s to e and compares the result v with the message that arrived. Change either one and see.',
    action: 'Sign',
    received: { message: 'Message received, m', signature: 'Signature received, s' },
    check: 'Verify',
    tamper: 'Change the message',
    valid: 'Valid: the signature gives exactly this message.',
    differs: 'Not valid: the signature belongs to a different message.',
    wrongLength: 'Not valid: the message and the signature have different numbers of blocks.',
    block: 'Block {{block}} of {{total}}:',
  },
  break: {
    intro:
      'An attacker sees only n and e. Factoring n is all it takes to rebuild the private key, and this n is weak enough to try.',
    action: 'Break this key',
    running: 'Factoring n',
    factor: 'Factor n',
    trialDivision: 'Dividing n by each prime in turn found a factor, in {{time}}.',
    rho: 'No prime below one million divides n, so Pollard’s rho took over. It walks through numbers mod n until two agree mod a hidden prime, which a gcd then reveals. It took {{time}}.',
    phiWhy: 'With both primes known, φ(n) is no longer a secret.',
    dWhy: 'The attacker now does just what the owner did.',
    done: 'Broken: this is the private exponent d, found from the public key alone.',
    tooLarge: 'This key is too large to break here',
    reason:
      'Trial division and Pollard’s rho finish in a moment up to an n of about 80 bits. Rho needs about as many steps as the square root of the smaller prime, which here is roughly:',
    steps: 'steps',
    rate: 'At a billion steps a second, that would take roughly:',
    years: 'years',
    others:
      'Out of reach here does not mean safe. Better methods break 256 bits in minutes and 512 bits in hours, and 829 bits fell in 2020. Real keys have 2048 bits or more.',
    weak: 'Make an 80-bit key to break',
  },
};
